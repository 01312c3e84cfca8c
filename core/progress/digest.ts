import {
  bestRecords,
  bestSetOf,
  personalRecords,
  recordKeyOf,
  setsByMovement,
  type Mark,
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

/** A record as it stood from a moment on. */
type Step = readonly [ms: number, amount: number];

/** What is known of some workouts without reading them. Digests merge in any order and grouping. */
export interface Digest {
  readonly totals: Totals;
  readonly days: readonly DayRun[];
  readonly last: Dated | null;
  readonly records: readonly PersonalRecord[];
  /** By record key, how each record rose, oldest first. */
  readonly rises: Readonly<Record<string, readonly Step[]>>;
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
  const records = personalRecords([workout]);
  return {
    totals: addUp([sumsOf(workout)]),
    days: [[day, day]],
    last: { startedAt, utcOffsetMinutes },
    records,
    rises: Object.fromEntries(
      records.map((record) => [recordKeyOf(record), [[Date.parse(startedAt), record.amount]]]),
    ),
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

function mergeRises(parts: readonly Digest[]): Digest['rises'] {
  const rises: Record<string, Step[]> = {};
  for (const part of parts)
    for (const [key, steps] of Object.entries(part.rises)) (rises[key] ??= []).push(...steps);
  for (const [key, steps] of Object.entries(rises)) {
    let best = 0;
    rises[key] = steps
      .sort((a, b) => a[0] - b[0] || b[1] - a[1])
      .filter(([, amount]) => amount > best && (best = amount));
  }
  return rises;
}

export function mergeDigests(parts: readonly Digest[]): Digest {
  if (parts.length === 1) return parts[0]!;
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
    rises: mergeRises(parts),
    lastBests,
    stationIds: [...new Set(parts.flatMap((part) => part.stationIds))].sort(),
    cleanReps: parts.reduce((most, part) => Math.max(most, part.cleanReps), 0),
    inHealthStore: sum(parts, (part) => part.inHealthStore),
  };
}

/** The records as they stood just before an instant. */
export function marksBefore({ records, rises }: Digest, instant: string): Mark[] {
  const before = Date.parse(instant);
  return records.flatMap((record) => {
    const step = rises[recordKeyOf(record)]?.filter(([ms]) => ms < before).at(-1);
    return step ? [{ ...record, amount: step[1] }] : [];
  });
}
