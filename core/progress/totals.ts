import dayjs from 'dayjs';
import type { ExerciseSet, Workout } from '../contract/workout';

export interface Totals {
  workouts: number;
  sets: number;
  reps: number;
  holdSeconds: number;
  distanceM: number;
  activeMs: number;
  formScore: number | null;
}

/** Manual and empty sets have no score and stay out of the mean. */
function meanFormScore(sets: readonly ExerciseSet[]): number | null {
  const scores = sets.flatMap((set) => set.formScore ?? []);
  return scores.length > 0 ? Math.round(sum(scores, (score) => score) / scores.length) : null;
}

export function sum<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

export function totalsOf(workouts: readonly Workout[]): Totals {
  const sets = workouts.flatMap((workout) => workout.sets);
  return {
    workouts: workouts.length,
    sets: sets.length,
    reps: sum(sets, (set) => set.reps),
    holdSeconds: sum(sets, (set) => set.holdSeconds),
    distanceM: sum(workouts, (workout) => workout.distanceM),
    activeMs: sum(workouts, (workout) =>
      Math.max(0, Date.parse(workout.endedAt) - Date.parse(workout.startedAt)),
    ),
    formScore: meanFormScore(sets),
  };
}

export interface WeekTotals extends Totals {
  /** The local Monday, as YYYY-MM-DD. */
  monday: string;
}

/** The last `count` local weeks, oldest first, empty ones included. */
export function weeklyTotals(workouts: readonly Workout[], now: string, count: number): WeekTotals[] {
  const today = dayjs(now).startOf('day');
  const thisMonday = today.subtract((today.day() + 6) % 7, 'day');
  const started = workouts.map((workout) => ({ workout, ms: Date.parse(workout.startedAt) }));
  return Array.from({ length: count }, (_, index) => {
    const monday = thisMonday.subtract(count - 1 - index, 'week');
    const [from, to] = [monday.valueOf(), monday.add(1, 'week').valueOf()];
    const inWeek = started.filter(({ ms }) => ms >= from && ms < to).map(({ workout }) => workout);
    return { monday: monday.format('YYYY-MM-DD'), ...totalsOf(inWeek) };
  });
}
