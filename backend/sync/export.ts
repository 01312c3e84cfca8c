import type { Address } from '@ows/core/contract/api/sync';
import { byKind } from '@ows/core/sync/device';
import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import { inPages } from '../db/inPages';
import { RULED_KINDS } from './ruledKinds';
import { type Athlete, readStored, type Stored } from './store';
import { syncedRecords } from './tables';
import { asWorkout, WORKOUTS } from './workouts';

const READ_AT_ONCE = 50;

function pagesOf(
  athlete: Athlete,
  addresses: Address[],
  shown: (stored: Stored) => unknown,
): AsyncIterable<unknown[]> {
  return inPages(addresses, READ_AT_ONCE, async (page) => {
    const found: Stored[] = [];
    for (const [kind, ofKind] of byKind(page)) {
      found.push(
        ...(
          await readStored(
            athlete,
            kind,
            ofKind.map(({ id }) => id),
          )
        ).values(),
      );
    }
    return found
      .filter(({ data }) => data)
      .sort((a, b) => a.revision - b.revision)
      .map(shown);
  });
}

/** Readable or not. The ruled kinds are exported from their own tables. */
export async function exportRecords(athlete: Athlete): Promise<Record<string, unknown>> {
  const { userId, kind, id, data, revision } = syncedRecords;
  const listed = await athlete.db
    .select({ kind, id })
    .from(syncedRecords)
    .where(and(eq(userId, athlete.userId), isNotNull(data), notInArray(kind, [...RULED_KINDS.keys()])))
    .orderBy(revision);
  return {
    workouts: pagesOf(
      athlete,
      listed.filter((row) => row.kind === WORKOUTS),
      (stored) => asWorkout(stored.data, athlete.userId),
    ),
    records: pagesOf(
      athlete,
      listed.filter((row) => row.kind !== WORKOUTS),
      ({ kind, id, format, data }) => ({ kind, id, format, data }),
    ),
  };
}
