import type { Workout } from '../contract/workout';
import type { LoggedSet } from '../workouts/records';
import { inWeeks, type Dated } from './days';

type Countable = Dated & Pick<Workout, 'endedAt' | 'distanceM'> & { readonly sets: readonly LoggedSet[] };

const NOTHING = {
  workouts: 0,
  sets: 0,
  reps: 0,
  holdSeconds: 0,
  distanceM: 0,
  activeMs: 0,
  /** Manual and empty sets have no score and stay out of the mean. */
  scoredSets: 0,
  scorePoints: 0,
};

/** Figures that add up from workout to workout. */
export type Sums = typeof NOTHING;

export interface Totals extends Sums {
  formScore: number | null;
}

export function sum<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

export function sumsOf({ startedAt, endedAt, distanceM, sets }: Countable): Sums {
  return {
    workouts: 1,
    sets: sets.length,
    reps: sum(sets, (set) => set.reps),
    holdSeconds: sum(sets, (set) => set.holdSeconds),
    distanceM,
    activeMs: Math.max(0, Date.parse(endedAt) - Date.parse(startedAt)),
    scoredSets: sum(sets, (set) => Number(set.formScore !== null)),
    scorePoints: sum(sets, (set) => set.formScore ?? 0),
  };
}

export function addUp(parts: readonly Sums[]): Totals {
  const sums = { ...NOTHING };
  for (const name of Object.keys(sums) as (keyof Sums)[]) sums[name] = sum(parts, (part) => part[name]);
  return { ...sums, formScore: sums.scoredSets > 0 ? Math.round(sums.scorePoints / sums.scoredSets) : null };
}

export function totalsOf(workouts: readonly Countable[]): Totals {
  return addUp(workouts.map(sumsOf));
}

export interface WeekTotals extends Totals {
  /** YYYY-MM-DD. */
  monday: string;
}

/** The last `count` weeks, oldest first, empty ones included. */
export function weeklyTotals(workouts: readonly Countable[], now: string, count: number): WeekTotals[] {
  return inWeeks(workouts, now, count).map((week) => ({ monday: week.monday, ...totalsOf(week.workouts) }));
}
