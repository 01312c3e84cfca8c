import { isSameMovement, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import type { Dated } from '@ows/core/progress/days';
import { marksBefore, mergeDigests, type Digest } from '@ows/core/progress/digest';
import { periodOf, type Period } from '@ows/core/progress/period';
import { lengthOf } from '@ows/core/progress/streaks';
import type { WorkoutSummary } from '@ows/core/progress/summary';
import { sum } from '@ows/core/progress/totals';
import type { Unreadable } from '@ows/core/records/format';
import {
  newRecordsOver,
  type LoggedWorkout,
  type NewRecord,
  type PersonalRecord,
} from '@ows/core/workouts/records';
import { listKeys, readRange } from '@/platform/storage';
import { startingWith, type KeyRange } from '@/platform/storageTypes';
import { workouts } from '../workouts';
import { ensureIndex } from './indexing';
import {
  ALL,
  DIGEST_LEVELS,
  labelOf,
  movementShelf,
  rowKey,
  stationShelf,
  unreadableKey,
  type Level,
} from './keys';
import { dropGuestTwins } from './twins';

// Each query costs what it returns, however long the history is.

const EVERY_LABEL = startingWith('');

async function indexedOwners(): Promise<string[]> {
  const owners = workouts.owners();
  if (owners.length > 1) await dropGuestTwins(owners[0]);
  await Promise.all(owners.map(ensureIndex));
  return owners;
}

/** The rows in a range of labels, of the account and the guest together, highest first. */
async function readRows<T>(
  shelf: string,
  level: Level,
  { from, to, limit }: KeyRange,
): Promise<{ label: string; value: T }[]> {
  const lists = await Promise.all(
    (await indexedOwners()).map(async (owner) => {
      const prefix = rowKey(owner, shelf, level);
      const entries = await readRange({ from: prefix + from, to: prefix + to, limit });
      return entries.map(([key, text]) => ({
        label: key.slice(prefix.length),
        value: JSON.parse(text) as T,
      }));
    }),
  );
  return lists
    .flat()
    .sort((a, b) => Number(a.label < b.label) - Number(a.label > b.label))
    .slice(0, limit);
}

async function readAll<T>(shelf: string, level: Level, range: KeyRange): Promise<T[]> {
  return (await readRows<T>(shelf, level, range)).map(({ value }) => value);
}

export interface Span {
  /** Instants. A workout that started at `to` is left out. */
  from?: string;
  to?: string;
  /** In place of `to`: the last workout of the page before. */
  olderThan?: WorkoutSummary;
  limit?: number;
}

function readSummaries(shelf: string, { from, to, olderThan, limit }: Span): Promise<WorkoutSummary[]> {
  const asLabel = (instant?: string): string | undefined => instant && new Date(instant).toISOString();
  const end = olderThan ? labelOf(olderThan) : asLabel(to);
  return readAll(shelf, 'workout', {
    from: asLabel(from) ?? EVERY_LABEL.from,
    to: end ?? EVERY_LABEL.to,
    limit,
  });
}

async function readDigest(shelf: string): Promise<Digest> {
  return mergeDigests(await readAll(shelf, 'ever', EVERY_LABEL));
}

/** Newest first. */
export function listWorkouts(span: Span): Promise<WorkoutSummary[]> {
  return readSummaries(ALL, span);
}

/** The workouts in which the movement was done, newest first, each with only those sets. */
export function movementWorkouts(movement: Movement, span: Span): Promise<WorkoutSummary[]> {
  return readSummaries(movementShelf(keyOf(movement)), span);
}

export function allTime(): Promise<Digest> {
  return readDigest(ALL);
}

/** The movement's best set at each weight, lightest first. */
export async function recordsOf(movement: Movement): Promise<PersonalRecord[]> {
  return (await allTime()).records.filter((record) => isSameMovement(record, movement));
}

export async function lastBestSets(): Promise<Digest['lastBests']> {
  return (await allTime()).lastBests;
}

/** The sets of a workout that beat everything that started before it. */
export async function newRecordsIn(workout: LoggedWorkout): Promise<NewRecord[]> {
  return newRecordsOver(workout, marksBefore(await allTime(), workout.startedAt));
}

export interface StationVisits {
  /** Two workouts on one day are one visit. */
  days: number;
  last: Dated | null;
  records: readonly PersonalRecord[];
}

export async function stationVisits(stationId: string): Promise<StationVisits> {
  const { days, last, records } = await readDigest(stationShelf(stationId));
  return { days: sum(days, lengthOf), last, records };
}

function periodAt(depth: number, label: string, digest: Digest): Period {
  const { over } = DIGEST_LEVELS[depth]!;
  async function readParts(): Promise<Period[]> {
    if (over === 'workout') return periodOf(await readAll(ALL, over, startingWith(label))).parts();
    const rows = await readRows<Digest>(ALL, over, startingWith(label));
    return [...new Set(rows.map((row) => row.label))].reverse().map((inner) => {
      const ofEachOwner = rows.filter((row) => row.label === inner).map((row) => row.value);
      return periodAt(depth + 1, inner, mergeDigests(ofEachOwner));
    });
  }
  let parts: Promise<Period[]> | undefined;
  return { digest, parts: () => (parts ??= readParts()) };
}

/** Years of months of workouts, each read only if it is looked into. */
export async function wholeHistory(): Promise<Period> {
  return periodAt(0, '', await allTime());
}

/** The stored workouts that no other query shows. */
export async function countUnreadable(): Promise<Record<Unreadable, number>> {
  const owners = await indexedOwners();
  const count = async (status: Unreadable): Promise<number> =>
    (await Promise.all(owners.map((owner) => listKeys(unreadableKey(owner, status))))).flat().length;
  const [newer, damaged] = await Promise.all([count('newer'), count('damaged')]);
  return { newer, damaged };
}
