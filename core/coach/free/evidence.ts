import { type CameraExerciseId, modeOf } from '../../exercises/ids';

/** One squat is also how a bottle is picked up, but nobody does one pull-up by the way. */
const LEAST: Partial<Record<CameraExerciseId, number>> = {
  'pull-up': 1,
  'muscle-up': 1,
  'calf-raise': 3,
  'high-knees': 5,
  'mountain-climber': 4,
  'dead-hang': 10,
  'l-sit': 8,
  'wall-sit': 15,
};
const USUAL_LEAST = { reps: 2, hold: 5 };

/** The reps, or seconds, that make a set of an exercise that nobody chose. */
export function leastOf(exerciseId: CameraExerciseId): number {
  return LEAST[exerciseId] ?? USUAL_LEAST[modeOf(exerciseId)];
}

/** Exercises whose counters also count the key, or a part of it. */
const CONTAINS: Partial<Record<CameraExerciseId, readonly CameraExerciseId[]>> = {
  burpee: [
    'squat',
    'jump-squat',
    'push-up',
    'lunge',
    'jumping-jack',
    'superman',
    'box-jump',
    'back-extension',
  ],
  'jump-squat': ['squat'],
  'box-jump': ['squat', 'jump-squat', 'high-knees'],
  row: ['pull-up', 'crunch'],
  'step-up': ['high-knees', 'lunge'],
  'bulgarian-split-squat': ['squat', 'lunge'],
  'pistol-squat': ['squat', 'lunge'],
  'pike-push-up': ['push-up'],
  'muscle-up': ['pull-up', 'dip', 'dead-hang'],
  'push-up': ['plank'],
  'pull-up': ['dead-hang'],
  'mountain-climber': ['plank'],
  'leg-raise': ['dead-hang', 'hollow-hold'],
  'sit-up': ['crunch'],
  lunge: ['squat'],
};

export function contains(whole: CameraExerciseId, part: CameraExerciseId): boolean {
  return CONTAINS[whole]?.includes(part) ?? false;
}
