import type { ExerciseSet, Workout } from '../contract/workout';
import { isSameMovement, keyOf, type Movement } from '../exercises/catalogue';
import { modeOf } from '../exercises/ids';

/** What records need of a stored set and workout. */
export type LoggedSet = Pick<
  ExerciseSet,
  'id' | 'exerciseId' | 'variant' | 'reps' | 'holdSeconds' | 'weightKg' | 'formScore' | 'target' | 'warmUp'
>;
export interface LoggedWorkout extends Pick<Workout, 'id' | 'startedAt' | 'utcOffsetMinutes'> {
  readonly sets: readonly LoggedSet[];
}

/** Reps, or seconds for a hold. */
export function amountOf(set: Pick<LoggedSet, 'exerciseId' | 'reps' | 'holdSeconds'>): number {
  return modeOf(set.exerciseId) === 'hold' ? set.holdSeconds : set.reps;
}

/** The heaviest set, and of those the longest. */
export function bestSetOf<T extends LoggedSet>(sets: readonly T[]): T | null {
  return [...sets].sort((a, b) => b.weightKg - a.weightKg || amountOf(b) - amountOf(a))[0] ?? null;
}

const countsAsWork = (set: LoggedSet): boolean => amountOf(set) > 0 && !set.warmUp;

/** The sets in which something was done, warm-ups apart, by movement key. */
export function setsByMovement<T extends LoggedSet>(sets: readonly T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const set of sets)
    if (countsAsWork(set)) groups.set(keyOf(set), [...(groups.get(keyOf(set)) ?? []), set]);
  return groups;
}

export interface PersonalRecord extends Movement {
  readonly weightKg: number;
  readonly amount: number;
  readonly at: string;
  readonly utcOffsetMinutes?: number | null;
  readonly workoutId: string;
}

/** What a set has to beat. */
export type Mark = Pick<PersonalRecord, 'exerciseId' | 'variant' | 'weightKg' | 'amount'>;

export const recordKeyOf = (mark: Mark): string => `${keyOf(mark)}@${mark.weightKg}`;

/** The best of each movement at each weight, lightest first. A tie belongs to the first to reach it. */
export function bestRecords(candidates: readonly PersonalRecord[]): PersonalRecord[] {
  const best = new Map<string, PersonalRecord>();
  for (const record of candidates) {
    const key = recordKeyOf(record);
    const held = best.get(key);
    const ahead = record.amount - (held?.amount ?? 0);
    if (ahead > 0 || (held && ahead === 0 && Date.parse(record.at) < Date.parse(held.at)))
      best.set(key, record);
  }
  return [...best.values()].sort((a, b) => a.weightKg - b.weightKg || (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function personalRecords(workouts: readonly LoggedWorkout[]): PersonalRecord[] {
  return bestRecords(
    workouts.flatMap(({ id: workoutId, startedAt: at, utcOffsetMinutes, sets }) =>
      sets.filter(countsAsWork).map((set) => {
        const { exerciseId, variant, weightKg } = set;
        return { exerciseId, variant, weightKg, amount: amountOf(set), at, utcOffsetMinutes, workoutId };
      }),
    ),
  );
}

export interface NewRecord {
  readonly setId: string;
  readonly amount: number;
  /** The best before it at this weight or more. Null for the first such set. */
  readonly previous: number | null;
}

/** The sets of `workout` that beat the `earlier` records. A set must also beat those with more weight. */
export function newRecordsOver(workout: LoggedWorkout, earlier: readonly Mark[]): NewRecord[] {
  const sets = workout.sets.filter(countsAsWork);
  return sets.flatMap((set, index) => {
    const amount = amountOf(set);
    const rivals = (other: Movement & { weightKg: number }): boolean =>
      isSameMovement(other, set) && other.weightKg >= set.weightKg;
    const previous = Math.max(0, ...earlier.filter(rivals).map((record) => record.amount));
    const outdone = sets.some(
      (other, at) =>
        rivals(other) && (amountOf(other) > amount || (amountOf(other) === amount && at < index)),
    );
    return amount > previous && !outdone ? [{ setId: set.id, amount, previous: previous || null }] : [];
  });
}
