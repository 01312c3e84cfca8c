import { randomUUID } from 'node:crypto';
import { type Address, type Copy, SYNC_LIMITS, type SyncRecord } from '@ows/core/contract/api/sync';
import { deletedCopy, firstCopy, isSameCopy, revise } from '@ows/core/sync/merge';
import { upgradeCopy } from '@ows/core/sync/upgrade';
import type { Versioned } from '@ows/core/records/format';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { syncedRecords, syncTotals, syncWrites } from './tables';

/** A device that is further behind than this reads the whole feed again. */
const REVISIONS_WITH_MARKS = 20_000;

type Row = typeof syncedRecords.$inferSelect;
type Data = Versioned['data'];

export interface Athlete {
  readonly db: Db;
  readonly userId: string;
}

/** A kind that others see or the server judges, whose own tables have the last word on the fields that they hold. */
export interface RuledKind {
  readonly kind: string;
  read(athlete: Athlete, ids: string[]): Promise<Map<string, { data: Data; attachment?: unknown }>>;
  /** Throws a `Refusal` for what its rules forbid. */
  save(athlete: Athlete & { now: string }, record: SyncRecord): Promise<void>;
  remove(athlete: Athlete & { now: string }, id: string): Promise<void>;
}

export interface Stored extends SyncRecord {
  withdrawn: boolean;
  bytes: number;
  revision: number;
}

/** In today's format, and for a ruled kind as its tables have it. */
export async function readStored(
  athlete: Athlete,
  kind: string,
  ids: string[],
  rules?: RuledKind,
): Promise<Map<string, Stored>> {
  const rows = await athlete.db
    .select()
    .from(syncedRecords)
    .where(
      and(
        eq(syncedRecords.userId, athlete.userId),
        eq(syncedRecords.kind, kind),
        inArray(syncedRecords.id, ids),
      ),
    );
  const ruled = await rules?.read(
    athlete,
    rows.filter(({ data }) => data).map(({ id }) => id),
  );
  return new Map(
    rows.map(({ userId, ...row }) => {
      const stored: Stored = { ...row, ...upgradeCopy(kind, row) };
      if (!ruled || !row.data) return [row.id, stored];
      const own = ruled.get(row.id);
      return [
        row.id,
        own
          ? { ...stored, ...own, data: { ...stored.data, ...own.data } }
          : { ...stored, data: null, withdrawn: true },
      ];
    }),
  );
}

/** One transaction's changes to an athlete's records. */
export class Changes implements Athlete {
  readonly rows = new Map<string, Row>();

  constructor(
    readonly db: Db,
    readonly userId: string,
    readonly totals: { revision: number; bytes: number },
  ) {}

  /** Gives the copy the athlete's next revision, unless it is what was stored. Call it once for a record. */
  put(
    { kind, id }: Address,
    copy: Copy & { attachment?: unknown },
    before: Stored | undefined,
    rules?: RuledKind,
  ): void {
    if (before && !before.withdrawn && isSameCopy(before, copy)) return;
    const { format, data, edits, attachment } = copy;
    const bytes = Buffer.byteLength(JSON.stringify([id, data, edits, attachment]));
    // A ruled kind has limits of its own.
    const growth = rules ? 0 : bytes - (before?.bytes ?? 0);
    if (growth > 0 && this.totals.bytes + growth > SYNC_LIMITS.accountBytes) {
      const limit = `${SYNC_LIMITS.accountBytes / 2 ** 20} MB`;
      throw new Refusal(
        413,
        'backupFull',
        `Your backup has reached ${limit}. Delete old workouts to make room.`,
      );
    }
    this.totals.bytes += growth;
    this.add({ kind, id, format, data, edits, bytes, withdrawn: false });
  }

  withdraw(address: Address): void {
    this.add({ ...address, format: 1, data: null, edits: {}, bytes: 0, withdrawn: true });
  }

  private add(row: Omit<Row, 'userId' | 'revision'>): void {
    this.rows.set(`${row.kind}/${row.id}`, { ...row, userId: this.userId, revision: ++this.totals.revision });
  }
}

async function saveChanges({ db, userId, rows, totals }: Changes): Promise<void> {
  const replaced = ['format', 'data', 'edits', 'withdrawn', 'bytes', 'revision'];
  await db
    .insert(syncedRecords)
    .values([...rows.values()])
    .onConflictDoUpdate({
      target: [syncedRecords.userId, syncedRecords.kind, syncedRecords.id],
      set: Object.fromEntries(replaced.map((name) => [name, sql.raw(`excluded.${name}`)])),
    });
  await db.update(syncTotals).set(totals).where(eq(syncTotals.userId, userId));
  await db.insert(syncWrites).values({ userId, revision: totals.revision, mark: randomUUID() });
  await db
    .delete(syncWrites)
    .where(
      and(eq(syncWrites.userId, userId), lt(syncWrites.revision, totals.revision - REVISIONS_WITH_MARKS)),
    );
}

/** The only way to write an athlete's records. It locks the athlete before any run, as erasing an account does. */
export function changeRecords<T>(
  { db, userId }: Athlete,
  change: (changes: Changes) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('key share');
    const [totals = { revision: 0, bytes: 0 }] = await tx
      .insert(syncTotals)
      .values({ userId, revision: 0, bytes: 0 })
      .onConflictDoUpdate({ target: syncTotals.userId, set: { userId } })
      .returning({ revision: syncTotals.revision, bytes: syncTotals.bytes });
    const changes = new Changes(tx, userId, totals);
    const result = await change(changes);
    if (changes.rows.size > 0) await saveChanges(changes);
    return result;
  });
}

export const isDeleted = (stored: Stored | undefined): boolean =>
  stored !== undefined && !stored.data && !stored.withdrawn;

/** For a call that writes to a ruled kind's own tables: what it changes there reaches the athlete's devices. */
export function changeRuled<T>(
  athlete: Athlete,
  rules: RuledKind,
  id: string,
  write: (db: Db, before: Stored | undefined) => Promise<T>,
): Promise<T> {
  const { kind } = rules;
  return changeRecords(athlete, async (changes) => {
    const before = (await readStored(changes, kind, [id], rules)).get(id);
    const result = await write(changes.db, before);
    const own = (await rules.read(changes, [id])).get(id);
    if (own) {
      const after = { format: before?.format ?? 1, data: { ...before?.data, ...own.data } };
      const copy = before?.data ? revise(before, after) : firstCopy(after);
      changes.put({ kind, id }, { ...copy, attachment: own.attachment }, before, rules);
    }
    return result;
  });
}

/** Also for a record that is not here: its upload may be late, or the server may have let go of it. */
export function deleteRuled(call: Athlete & { now: string }, rules: RuledKind, id: string): Promise<void> {
  const { kind } = rules;
  return changeRecords(call, async (changes) => {
    const before = (await readStored(changes, kind, [id], rules)).get(id);
    await rules.remove({ ...call, db: changes.db }, id);
    changes.put(
      { kind, id },
      before && !before.withdrawn ? revise(before, null) : deletedCopy(),
      before,
      rules,
    );
  });
}
