import type { Guess } from '../coach/free/types';
import type { ExerciseSet } from '../contract/workout';
import { exerciseOf } from '../exercises/catalogue';
import { CAMERA_EXERCISE_IDS, modeOf, type CameraExerciseId } from '../exercises/ids';
import { amountOf } from './records';
import { emptySet, withManualAmount } from './sets';

/** A set whose exercise the coach recognised, and what the athlete says that it was. */
export interface GuessedSet extends Pick<ExerciseSet, 'id' | 'workoutId' | 'workEndedAt'> {
  readonly recognised: Guess;
  readonly runnersUp: readonly Guess[];
  /** Null for no set at all. */
  readonly choice: CameraExerciseId | null;
}

/** A counter that saw less than this share of the work missed it, and the count that was called stands. */
const SAW_THE_WORK_FROM = 0.5;

/** The set as `exerciseId`: what that exercise's own counter saw, or else the same amount with no form. */
export function takenAs(guessed: GuessedSet, exerciseId: CameraExerciseId): ExerciseSet {
  const { id, workoutId, workEndedAt, recognised, runnersUp } = guessed;
  const blank = { ...emptySet(id, { workoutId, exerciseId }), ...(workEndedAt && { workEndedAt }) };
  const called = amountOf({ ...blank, ...recognised });
  const guess = [recognised, ...runnersUp].find((one) => one.exerciseId === exerciseId);
  const seen = guess && { ...blank, ...guess };
  const comparable = modeOf(exerciseId) === modeOf(recognised.exerciseId);
  if (seen && (!comparable || amountOf(seen) >= SAW_THE_WORK_FROM * called)) return seen;
  return withManualAmount(blank, called);
}

/** The sets to save. */
export function chosenSets(sets: readonly GuessedSet[]): ExerciseSet[] {
  return sets.flatMap((guessed) => (guessed.choice ? [takenAs(guessed, guessed.choice)] : []));
}

/**
 * What a set may have been, the likeliest first: the coach's guesses, what the athlete did `before` it, the same
 * muscle group, and the rest. Reps become a hold, or a hold reps, only where a counter measured them.
 */
export function choicesFor(
  { recognised, runnersUp }: GuessedSet,
  before: readonly GuessedSet[],
): CameraExerciseId[] {
  const { mode, group } = exerciseOf(recognised.exerciseId);
  const others = [
    ...before.flatMap(({ choice }) => choice ?? []).reverse(),
    ...CAMERA_EXERCISE_IDS.filter((id) => exerciseOf(id).group === group),
    ...CAMERA_EXERCISE_IDS,
  ];
  const guesses = [recognised, ...runnersUp].map(({ exerciseId }) => exerciseId);
  return [...new Set([...guesses, ...others.filter((id) => modeOf(id) === mode)])];
}
