/** Exercises that the camera counts or times. Ids are stored, so they are never renamed or removed. */
export const CAMERA_EXERCISE_IDS = [
  'squat',
  'push-up',
  'lunge',
  'pull-up',
  'plank',
  'dip',
  'sit-up',
  'crunch',
  'leg-raise',
  'jumping-jack',
  'burpee',
  'wall-sit',
  'dead-hang',
] as const;

/** Exercises that the athlete counts. */
export const MANUAL_EXERCISE_IDS = [
  'row',
  'step-up',
  'back-extension',
  'muscle-up',
  'l-sit',
  'pistol-squat',
  'handstand',
  'box-jump',
  'glute-bridge',
  'calf-raise',
  'monkey-bars',
  'balance-walk',
  'deadlift',
  'overhead-press',
  'chest-press',
  'pull-down',
  'leg-press',
  'hurdle-hop',
  'slalom-run',
  'battle-ropes',
  'cardio-machine',
  'shoulder-wheel',
  'stretch',
] as const;

export const EXERCISE_IDS = [...CAMERA_EXERCISE_IDS, ...MANUAL_EXERCISE_IDS] as const;

export type CameraExerciseId = (typeof CAMERA_EXERCISE_IDS)[number];
export type LibraryExerciseId = (typeof EXERCISE_IDS)[number];
/** An athlete's own exercise. The id holds its name, so that a set of it reads on any device, for ever. */
export type OwnExerciseId = `own:${ExerciseMode}:${string}`;
export type ExerciseId = LibraryExerciseId | OwnExerciseId;

export const VARIANT_IDS = [
  'standard',
  'knee',
  'incline',
  'chin-up',
  'bench',
  'reverse',
  'walking',
  'hanging',
] as const;
export type VariantId = (typeof VARIANT_IDS)[number];

const OTHER_VARIANTS = {
  'push-up': ['knee', 'incline'],
  'pull-up': ['chin-up'],
  dip: ['bench'],
  lunge: ['reverse', 'walking'],
  'leg-raise': ['hanging'],
} as const;
const otherVariants: Partial<Record<ExerciseId, readonly VariantId[]>> = OTHER_VARIANTS;

type WithVariants = keyof typeof OTHER_VARIANTS;
/** An exercise, with its variant after a slash unless that is the standard one. */
export type LibraryKey =
  LibraryExerciseId | { [Id in WithVariants]: `${Id}/${(typeof OTHER_VARIANTS)[Id][number]}` }[WithVariants];
export type MovementKey = LibraryKey | OwnExerciseId;

/** The ways an exercise can be done, the standard one first. */
export function variantsOf(exerciseId: ExerciseId): readonly VariantId[] {
  return ['standard', ...(otherVariants[exerciseId] ?? [])];
}

const HOLDS: readonly ExerciseId[] = [
  'plank',
  'wall-sit',
  'dead-hang',
  'l-sit',
  'handstand',
  'balance-walk',
  'slalom-run',
  'battle-ropes',
  'cardio-machine',
  'shoulder-wheel',
  'stretch',
];

export type ExerciseMode = 'reps' | 'hold';

export function modeOf(exerciseId: ExerciseId): ExerciseMode {
  return HOLDS.includes(exerciseId) || exerciseId.startsWith('own:hold:') ? 'hold' : 'reps';
}

const OWN_ID = /^own:(?:reps|hold):(?! )[^\p{Cc}\p{Cs}]{2,40}$/u;

export function isOwnExercise(id: unknown): id is OwnExerciseId {
  return typeof id === 'string' && OWN_ID.test(id);
}

export function ownNameOf(id: OwnExerciseId): string {
  return id.slice(`own:${modeOf(id)}:`.length);
}

export function isExerciseId(id: unknown): id is ExerciseId {
  return EXERCISE_IDS.some((known) => known === id) || isOwnExercise(id);
}

export function isCameraExercise(id: unknown): id is CameraExerciseId {
  return CAMERA_EXERCISE_IDS.some((known) => known === id);
}

/** Variants of a camera exercise that its profile cannot count. */
const HAND_COUNTED: readonly string[] = [] satisfies LibraryKey[];

export function cameraVariantsOf(exerciseId: CameraExerciseId): VariantId[] {
  return variantsOf(exerciseId).filter((variant) => !HAND_COUNTED.includes(`${exerciseId}/${variant}`));
}

export function isCameraMovement<Movement extends { exerciseId: ExerciseId; variant?: VariantId }>(
  movement: Movement,
): movement is Movement & { exerciseId: CameraExerciseId } {
  const { exerciseId, variant = 'standard' } = movement;
  return isCameraExercise(exerciseId) && cameraVariantsOf(exerciseId).includes(variant);
}
