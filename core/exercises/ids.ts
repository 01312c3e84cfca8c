/** In the library's order. Ids are stored, so they are never renamed or removed. */
export const EXERCISE_IDS = [
  'squat',
  'push-up',
  'pull-up',
  'row',
  'lunge',
  'plank',
  'dip',
  'wall-sit',
  'step-up',
  'glute-bridge',
  'calf-raise',
  'split-squat',
  'hip-thrust',
  'box-jump',
  'jump-squat',
  'bulgarian-split-squat',
  'cossack-squat',
  'one-leg-deadlift',
  'pistol-squat',
  'nordic-curl',
  'leg-press',
  'deadlift',
  'support-hold',
  'pike-push-up',
  'pike-hold',
  'crow',
  'planche-lean',
  'handstand',
  'handstand-push-up',
  'tuck-planche',
  'overhead-press',
  'chest-press',
  'dead-hang',
  'scapular-pull',
  'flexed-hang',
  'monkey-bars',
  'german-hang',
  'muscle-up',
  'front-lever',
  'back-lever',
  'pull-down',
  'sit-up',
  'crunch',
  'back-extension',
  'superman',
  'side-plank',
  'dead-bug',
  'bird-dog',
  'leg-raise',
  'hollow-hold',
  'l-sit',
  'jumping-jack',
  'slalom-run',
  'cardio-machine',
  'mountain-climber',
  'high-knees',
  'burpee',
  'hurdle-hop',
  'battle-ropes',
  'balance-walk',
  'shoulder-wheel',
  'stretch',
  'arm-circles',
  'leg-swings',
  'cat-cow',
  'wrist-rocks',
  'deep-squat-hold',
  'hip-flexor-stretch',
] as const;

/** Exercises that the camera counts or times. The athlete counts the others. */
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
  'row',
  'step-up',
  'glute-bridge',
  'mountain-climber',
  'high-knees',
  'jump-squat',
  'box-jump',
  'pike-push-up',
  'bulgarian-split-squat',
  'pistol-squat',
  'calf-raise',
  'back-extension',
  'superman',
  'muscle-up',
  'side-plank',
  'l-sit',
  'hollow-hold',
  'handstand',
] as const satisfies readonly LibraryExerciseId[];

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
  'wall',
  'negative',
  'wide',
  'diamond',
  'decline',
  'archer',
  'assisted',
  'high',
  'straight-bar',
  'toes-to-bar',
  'tuck',
  'one-leg',
  'free',
] as const;
export type VariantId = (typeof VARIANT_IDS)[number];

const OTHER_VARIANTS = {
  squat: ['bench'],
  'push-up': ['wall', 'incline', 'knee', 'negative', 'wide', 'diamond', 'decline', 'archer'],
  lunge: ['reverse', 'walking'],
  'pull-up': ['chin-up', 'assisted', 'negative', 'wide', 'high', 'archer'],
  dip: ['bench', 'negative', 'straight-bar'],
  'leg-raise': ['knee', 'hanging', 'toes-to-bar'],
  row: ['incline', 'knee', 'decline', 'archer'],
  'l-sit': ['tuck', 'one-leg'],
  'pistol-squat': ['bench', 'assisted'],
  handstand: ['free'],
  'glute-bridge': ['one-leg'],
  'calf-raise': ['one-leg'],
  'pike-push-up': ['decline'],
  'hollow-hold': ['tuck'],
  'front-lever': ['tuck', 'one-leg'],
  'back-lever': ['tuck', 'one-leg'],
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
  'side-plank',
  'hollow-hold',
  'flexed-hang',
  'support-hold',
  'pike-hold',
  'crow',
  'planche-lean',
  'tuck-planche',
  'front-lever',
  'back-lever',
  'german-hang',
  'arm-circles',
  'leg-swings',
  'wrist-rocks',
  'deep-squat-hold',
  'hip-flexor-stretch',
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

/** Variants that their exercise's profile cannot count. */
const HAND_COUNTED: readonly string[] = [
  'push-up/wall',
  'push-up/archer',
  'pull-up/assisted',
  'pull-up/archer',
  'dip/straight-bar',
  'leg-raise/toes-to-bar',
  'row/archer',
  'l-sit/tuck',
  'l-sit/one-leg',
  'hollow-hold/tuck',
  'pistol-squat/assisted',
] satisfies LibraryKey[];

export function cameraVariantsOf(exerciseId: CameraExerciseId): VariantId[] {
  return variantsOf(exerciseId).filter((variant) => !HAND_COUNTED.includes(`${exerciseId}/${variant}`));
}

export function isCameraMovement<Movement extends { exerciseId: ExerciseId; variant?: VariantId }>(
  movement: Movement,
): movement is Movement & { exerciseId: CameraExerciseId } {
  const { exerciseId, variant = 'standard' } = movement;
  return isCameraExercise(exerciseId) && cameraVariantsOf(exerciseId).includes(variant);
}
