import {
  bestRecords,
  bestSetOf,
  personalRecords,
  setsByMovement,
  type PersonalRecord,
} from '../workouts/records';
import { dayNumberOf, type Dated } from './days';
import { joinRuns, type DayRun } from './streaks';
import type { SetSummary, WorkoutSummary } from './summary';
import { addUp, sum, sumsOf, type Totals } from './totals';

const CLEAN_SCORE = 95;

export interface LastBest {
  readonly at: string;
  readonly workoutId: string;
  readonly set: SetSummary;
}

/** What is known of some workouts without reading them. Digests merge in any order and grouping. */
export interface Digest {
  readonly totals: Totals;
  readonly days: readonly DayRun[];
  readonly last: Dated | null;
  readonly records: readonly PersonalRecord[];
  /** By movement key, the best set of the last workout that had the movement. */
  readonly lastBests: Readonly<Partial<Record<string, LastBest>>>;
  readonly stationIds: readonly string[];
  /** The most reps in a set of near-perfect form. */
  readonly cleanReps: number;
  /** How many were written to the phone's health store. */
  readonly inHealthStore: number;
}

export function digestOf(workout: WorkoutSummary): Digest {
  const { id: workoutId, startedAt, utcOffsetMinutes, stationId, sets } = workout;
  const day = dayNumberOf(workout);
  return {
    totals: addUp([sumsOf(workout)]),
    days: [[day, day]],
    last: { startedAt, utcOffsetMinutes },
    records: personalRecords([workout]),
    lastBests: Object.fromEntries(
      [...setsByMovement(sets)].map(([key, done]) => [
        key,
        { at: startedAt, workoutId, set: bestSetOf(done)! },
      ]),
    ),
    stationIds: stationId ? [stationId] : [],
    cleanReps: Math.max(0, ...sets.map((set) => ((set.formScore ?? 0) >= CLEAN_SCORE ? set.reps : 0))),
    inHealthStore: Number(workout.syncedToHealth),
  };
}

export function mergeDigests(parts: readonly Digest[]): Digest {
  let last: Dated | null = null;
  const lastBests: Partial<Record<string, LastBest>> = {};
  for (const part of parts) {
    if (part.last && part.last.startedAt > (last?.startedAt ?? '')) last = part.last;
    for (const [key, best] of Object.entries(part.lastBests))
      if (best && best.at > (lastBests[key]?.at ?? '')) lastBests[key] = best;
  }
  return {
    totals: addUp(parts.map((part) => part.totals)),
    days: joinRuns(parts.flatMap((part) => part.days)),
    last,
    records: bestRecords(parts.flatMap((part) => part.records)),
    lastBests,
    stationIds: [...new Set(parts.flatMap((part) => part.stationIds))].sort(),
    cleanReps: parts.reduce((most, part) => Math.max(most, part.cleanReps), 0),
    inHealthStore: sum(parts, (part) => part.inHealthStore),
  };
}
