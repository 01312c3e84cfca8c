import { and, eq, isNotNull, notExists, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { changeRecords } from '../sync/store';
import { syncedRecords } from '../sync/tables';
import { attemptRules } from './attempts';
import { attempts } from './tables';

const AT_ONCE = 1000;

/**
 * Tells athletes' devices of the results that went with a run. It looks for them and is not told, so that it can
 * follow the purge's transaction, taking one athlete's lock at a time, and a crash between the two loses nothing.
 */
export async function withdrawPurgedAttempts(db: Db): Promise<void> {
  const { userId, kind, id, data } = syncedRecords;
  const kept = db
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.userId, userId), eq(sql`${attempts.id}::text`, id)));
  const isPurged = and(eq(kind, attemptRules.kind), isNotNull(data), notExists(kept));
  for (const athlete of await db.selectDistinct({ userId }).from(syncedRecords).where(isPurged)) {
    await changeRecords({ db, ...athlete }, async (changes) => {
      const purged = await changes.db
        .select({ kind, id })
        .from(syncedRecords)
        .where(and(eq(userId, athlete.userId), isPurged))
        .limit(AT_ONCE);
      for (const address of purged) changes.withdraw(address);
    });
  }
}
