import { SET_LIMITS, type ExerciseSet } from '../contract/workout';
import { modeOf, type ExerciseId } from '../exercises/ids';
import { amountOf } from './records';

type SetHeading = Pick<ExerciseSet, 'workoutId' | 'exerciseId'> &
  Partial<Pick<ExerciseSet, 'variant' | 'weightKg' | 'target'>>;

export function emptySet(id: string, heading: SetHeading): ExerciseSet {
  const { workoutId, exerciseId, variant = 'standard', weightKg = 0, target } = heading;
  return {
    id,
    workoutId,
    exerciseId,
    variant,
    weightKg,
    ...(target ? { target } : {}),
    reps: 0,
    holdSeconds: 0,
    formScore: null,
    manual: false,
    repLog: [],
    holdFaults: [],
    notJudged: [],
  };
}

export function largestAmount(exerciseId: ExerciseId): number {
  return modeOf(exerciseId) === 'hold' ? SET_LIMITS.holdSeconds : SET_LIMITS.reps;
}

/** The set with the athlete's own count. What the camera saw of each rep stays, but no score is claimed. */
export function withManualAmount(set: ExerciseSet, amount: number): ExerciseSet {
  const counted = modeOf(set.exerciseId) === 'hold' ? { holdSeconds: amount } : { reps: amount };
  return { ...set, ...counted, manual: true, formScore: null };
}

export function hasWork(set: ExerciseSet): boolean {
  return amountOf(set) > 0 || set.repLog.length > 0;
}

/** What was typed as a count, or null unless it is a whole number that a set can hold. */
export function parseAmount(text: string, exerciseId: ExerciseId): number | null {
  const amount = /^\s*\d+\s*$/.test(text) ? Number(text) : Infinity;
  return amount <= largestAmount(exerciseId) ? amount : null;
}
