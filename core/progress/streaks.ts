import { dayNumberOf, mondayOf } from './days';

/** Day numbers in a row, both ends included. */
export type DayRun = readonly [first: number, last: number];

export const lengthOf = ([first, last]: DayRun): number => last - first + 1;

/** The same days in as few runs as hold them, oldest first. */
export function joinRuns(runs: readonly DayRun[]): DayRun[] {
  const joined: [number, number][] = [];
  for (const [first, last] of [...runs].sort((a, b) => a[0] - b[0])) {
    const before = joined.at(-1);
    if (before && first <= before[1] + 1) before[1] = Math.max(before[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

export function longestOf(runs: readonly DayRun[]): number {
  return runs.reduce((longest, run) => Math.max(longest, lengthOf(run)), 0);
}

export interface Streaks {
  /** A streak that reached yesterday is alive until today ends. */
  current: number;
  best: number;
}

export function streaksOf(runs: readonly DayRun[], now: string): Streaks {
  const today = dayNumberOf({ startedAt: now });
  // After a flight west, the last workout can lie on what is tomorrow here.
  const latest = today + 1;
  const alive = runs.find(([first, last]) => first <= latest && last >= today - 1);
  return { current: alive ? lengthOf([alive[0], Math.min(alive[1], latest)]) : 0, best: longestOf(runs) };
}

/** Weeks in a row with a workout, so rest days break nothing. One that reached last week is alive until Sunday ends. */
export function weekStreakOf(runs: readonly DayRun[], now: string): number {
  const weekOf = (day: number): number => Math.floor(mondayOf(day) / 7);
  const thisWeek = weekOf(dayNumberOf({ startedAt: now }));
  const weeks = joinRuns(runs.map(([first, last]) => [weekOf(first), weekOf(last)]));
  const alive = weeks.find(([first, last]) => first <= thisWeek && last >= thisWeek - 1);
  return alive ? lengthOf([alive[0], Math.min(alive[1], thisWeek)]) : 0;
}
