import { FAULT_IDS } from '@ows/core/coach/faults';
import type { Workout } from '@ows/core/contract/workout';
import { EXERCISE_IDS, VARIANT_IDS } from '@ows/core/exercises/ids';
import { digestOf, mergeDigests, type Digest } from '@ows/core/progress/digest';
import { summarise, type WorkoutSummary } from '@ows/core/progress/summary';
import { decodeRecord, formatNumberOf, type Decoded } from '@ows/core/records/format';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { setsByMovement } from '@ows/core/workouts/records';
import {
  listKeys,
  readRange,
  readValue,
  readValues,
  removeValues,
  withLock,
  writeBatch,
} from '@/platform/storage';
import { startingWith, type Writes } from '@/platform/storageTypes';
import type { Rewritten } from '../collection';
import { inBatches, parseStored, recordKey } from '../collectionKeys';
import {
  ALL,
  DIGEST_LEVELS,
  editionKey,
  indexPrefix,
  labelOf,
  movementShelf,
  rowKey,
  stationShelf,
  unreadableKey,
} from './keys';

/** Raise it when a summary, a digest or a key changes shape. */
const LAYOUT = 1;
/** An index of another edition is built again. So a release that knows more words looks at newer records anew. */
const EDITION = [
  LAYOUT,
  formatNumberOf(RECORD_KINDS.workouts),
  EXERCISE_IDS.length,
  VARIANT_IDS.length,
  FAULT_IDS.length,
].join('.');
const BUILD_BATCH = 1000;

interface Row {
  shelf: string;
  label: string;
  /** Null removes the row. */
  text: string | null;
}

/** A movement's shelf has no digests: that of all workouts holds its records. */
function rowsOf(summary: WorkoutSummary): { digested: Row[]; plain: Row[] } {
  const [label, text] = [labelOf(summary), JSON.stringify(summary)];
  const shelves = summary.stationId ? [ALL, stationShelf(summary.stationId)] : [ALL];
  return {
    digested: shelves.map((shelf) => ({ shelf, label, text })),
    plain: [...setsByMovement(summary.sets)].map(([key, sets]) => ({
      shelf: movementShelf(key),
      label,
      text: JSON.stringify({ ...summary, sets }),
    })),
  };
}

/** The digests above `changed` rows, worked out afresh from the rows under each, with the changes laid over them. */
function digestsAbove(
  owner: string,
  { labelLength, over }: (typeof DIGEST_LEVELS)[number],
  changed: readonly Row[],
): Promise<Row[]> {
  const groups = new Map<string, { shelf: string; label: string; pending: Writes }>();
  for (const { shelf, label, text } of changed) {
    const above = label.slice(0, labelLength);
    const prefix = rowKey(owner, shelf, over, above);
    if (!groups.has(prefix)) groups.set(prefix, { shelf, label: above, pending: new Map() });
    groups.get(prefix)!.pending.set(rowKey(owner, shelf, over, label), text);
  }
  const digestIn = (text: string): Digest =>
    over === 'workout' ? digestOf(JSON.parse(text) as WorkoutSummary) : (JSON.parse(text) as Digest);
  return Promise.all(
    [...groups].map(async ([prefix, { shelf, label, pending }]) => {
      const rows: Writes = new Map([...(await readRange(startingWith(prefix))), ...pending]);
      const parts = [...rows.values()].flatMap((text) => (text === null ? [] : [digestIn(text)]));
      return { shelf, label, text: parts.length > 0 ? JSON.stringify(mergeDigests(parts)) : null };
    }),
  );
}

async function writesFor(owner: string, changes: readonly Rewritten<Workout>[]): Promise<Writes> {
  const writes: Writes = new Map();
  let changed: Row[] = [];
  const note = (id: string, decoded: Decoded<Workout> | null, isGone: boolean): void => {
    if (!decoded) return;
    if (decoded.status !== 'readable') {
      writes.set(unreadableKey(owner, decoded.status, id), isGone ? null : '');
      return;
    }
    const { digested, plain } = rowsOf(summarise(decoded.record));
    for (const { shelf, label, text } of [...digested, ...plain])
      writes.set(rowKey(owner, shelf, 'workout', label), isGone ? null : text);
    changed.push(...digested.map((row) => (isGone ? { ...row, text: null } : row)));
  };
  for (const { id, before, after } of changes) {
    note(id, before, true);
    note(id, after, false);
  }
  for (const step of [...DIGEST_LEVELS].reverse()) {
    changed = await digestsAbove(owner, step, changed);
    for (const { shelf, label, text } of changed) writes.set(rowKey(owner, shelf, step.level, label), text);
  }
  return writes;
}

async function isCurrent(owner: string): Promise<boolean> {
  return (await readValue(editionKey(owner))) === EDITION;
}

/** Never stands in the way of a save: an index that cannot follow is marked, and built again when next read. */
export async function indexWrites(owner: string, changes: Rewritten<Workout>[]): Promise<Writes> {
  const outdated: Writes = new Map([[editionKey(owner), null]]);
  // A damaged record does not say which rows it had while it was whole.
  if (changes.some(({ before }) => before?.status === 'damaged') || !(await isCurrent(owner)))
    return outdated;
  return writesFor(owner, changes).catch(() => outdated);
}

/** The edition goes first and comes back last, so a build that was cut short starts over. */
async function build(owner: string): Promise<void> {
  await removeValues(await listKeys(indexPrefix(owner)));
  const prefix = recordKey('workouts', owner, '');
  for (const keys of inBatches(await listKeys(prefix), BUILD_BATCH)) {
    const changes = (await readValues(keys)).map((text, place) => ({
      id: keys[place]!.slice(prefix.length),
      before: null,
      after: text === null ? null : decodeRecord(RECORD_KINDS.workouts, parseStored(text)),
    }));
    await writeBatch(await writesFor(owner, changes));
  }
  await writeBatch(new Map([[editionKey(owner), EDITION]]));
}

export async function ensureIndex(owner: string): Promise<void> {
  if (await isCurrent(owner)) return;
  await withLock('workouts', async () => (await isCurrent(owner)) || build(owner));
}
