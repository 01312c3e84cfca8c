import { SYNC_LIMITS, type SyncReply } from '@ows/core/contract/api/sync';
import { idSchema } from '@ows/core/contract/fields';
import { byKind } from '@ows/core/sync/device';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import * as z from 'zod';
import { FIRST_ID, readCursor } from '../http/cursor';
import { toRecord, withdrawn } from './accept';
import { RULED_KINDS } from './ruledKinds';
import { type Athlete, readStored } from './store';
import { syncedRecords, syncWrites } from './tables';

const revisionSchema = z.coerce.number<string>().pipe(z.int32().min(0));
/** The last revision that the device has read, and the newest write that it has heard of. */
const cursorSchema = z.tuple([revisionSchema, revisionSchema, idSchema]);

export interface Place {
  after: number;
  restarted: boolean;
}

export async function placeOf({ db, userId }: Athlete, cursor: string | null): Promise<Place> {
  const [after, revision, mark] = cursor === null ? [0, 0, FIRST_ID] : readCursor(cursorSchema, cursor);
  const write = and(
    eq(syncWrites.userId, userId),
    eq(syncWrites.revision, revision),
    eq(syncWrites.mark, mark),
  );
  const restarted = revision > 0 && (await db.$count(syncWrites, write)) === 0;
  return { after: restarted ? 0 : after, restarted };
}

/** One page of what has changed, oldest first, without the revisions in `echoes`. */
export async function readFeed(
  athlete: Athlete,
  { after, restarted }: Place,
  echoes: ReadonlySet<number>,
): Promise<SyncReply> {
  const { db, userId } = athlete;
  const [newest = { revision: 0, mark: FIRST_ID }] = await db
    .select()
    .from(syncWrites)
    .where(eq(syncWrites.userId, userId))
    .orderBy(desc(syncWrites.revision))
    .limit(1);
  const { kind, id, bytes, revision } = syncedRecords;
  const listed = await db
    .select({ kind, id, bytes, revision })
    .from(syncedRecords)
    .where(and(eq(syncedRecords.userId, userId), gt(revision, after), lte(revision, newest.revision)))
    .orderBy(revision)
    .limit(SYNC_LIMITS.pageRecords + echoes.size + 1);
  const news = listed.filter((row) => !echoes.has(row.revision));
  let size = 0;
  const page = news
    .slice(0, SYNC_LIMITS.pageRecords)
    .filter((row) => (size += row.bytes) - row.bytes < SYNC_LIMITS.pageBytes);
  const more = page.length < news.length;
  const read = more ? page.at(-1)!.revision : newest.revision;

  const reply: SyncReply = {
    records: [],
    refused: [],
    cursor: [read, newest.revision, newest.mark].join(),
    more,
    restarted,
  };
  for (const [name, rows] of byKind(page)) {
    const found = await readStored(
      athlete,
      name,
      rows.map((row) => row.id),
      RULED_KINDS.get(name),
    );
    for (const stored of found.values()) {
      // One written since the listing comes with the next call, under a cursor that covers it.
      if (stored.revision > newest.revision) continue;
      if (stored.withdrawn) {
        const { code, message } = withdrawn();
        reply.refused.push({ kind: name, id: stored.id, code, message });
      } else reply.records.push(toRecord(stored));
    }
  }
  return reply;
}
