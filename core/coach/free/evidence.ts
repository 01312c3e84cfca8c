import { type CameraExerciseId, modeOf } from '../../exercises/ids';

/** One squat is also how a bottle is picked up, but nobody does one pull-up by the way. */
const LEAST: Partial<Record<CameraExerciseId, number>> = { 'pull-up': 1, 'dead-hang': 10 };
const USUAL_LEAST = { reps: 2, hold: 5 };

/** The reps, or seconds, that make a set of an exercise that nobody chose. */
export function leastOf(exerciseId: CameraExerciseId): number {
  return LEAST[exerciseId] ?? USUAL_LEAST[modeOf(exerciseId)];
}

/** Exercises whose counters also count the key, or a part of it. */
const CONTAINS: Partial<Record<CameraExerciseId, readonly CameraExerciseId[]>> = {
  burpee: ['squat', 'push-up', 'lunge', 'jumping-jack'],
  'sit-up': ['crunch'],
  lunge: ['squat'],
};

export function contains(whole: CameraExerciseId, part: CameraExerciseId): boolean {
  return CONTAINS[whole]?.includes(part) ?? false;
}
