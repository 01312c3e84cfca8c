import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../db/database';
import { attempts, leaderboardEntries as entries, leaderboardTallies as tallies, runs } from './tables';

/** Stored tallies depend on it. */
const TALLY_MS = 4000;

/** Counts the chosen entries into the tallies, or out of them. */
export async function tally(db: Db, chosen: SQL | undefined, sign: 1 | -1): Promise<void> {
  await db.execute(sql`
    insert into ${tallies} as tally (run_id, allows_manual, from_ms, athletes)
    select run_id, allows_manual, total_ms - total_ms % ${TALLY_MS}, ${sign} * count(*)
    from ${entries} where ${chosen} group by 1, 2, 3
    on conflict (run_id, allows_manual, from_ms) do update set athletes = tally.athletes + excluded.athletes`);
}

/** Makes a change to an athlete's attempts on a run, and ranks them anew. The caller holds the run's row lock. */
export async function reranking(
  db: Db,
  runId: string,
  userId: string,
  change: () => PromiseLike<unknown>,
): Promise<void> {
  const own = and(eq(entries.runId, runId), eq(entries.userId, userId));
  await tally(db, own, -1);
  await db.delete(entries).where(own);
  await change();
  await db.execute(sql`
    insert into ${entries} (run_id, allows_manual, user_id, attempt_id, total_ms, manual, created_at)
    select distinct on (allows_manual) run_id, allows_manual, user_id, id, total_ms, manual, submitted_at
    from ${attempts}, (values (true), (false)) as board (allows_manual)
    where run_id = ${runId} and user_id = ${userId} and status = 'verified' and (allows_manual or not manual)
    order by allows_manual, total_ms, submitted_at`);
  await tally(db, own, 1);
}

/** Takes an athlete who is being erased out of every tally. Their entries go with the account. */
export async function untallyAthlete(db: Db, userId: string): Promise<void> {
  const own = eq(entries.userId, userId);
  await db
    .select({ id: runs.id })
    .from(runs)
    .where(
      or(
        eq(runs.ownerId, userId),
        inArray(runs.id, db.select({ id: entries.runId }).from(entries).where(own)),
      ),
    )
    .orderBy(runs.id)
    .for('no key update');
  await tally(db, own, -1);
}

/** How many of a whole board's entries are faster than this time. `board` holds for tallies and entries alike. */
export function countFaster(board: SQL, totalMs: SQLWrapper): SQL {
  const fromMs = sql`${totalMs} - ${totalMs} % ${TALLY_MS}`;
  return sql`(select coalesce(sum(athletes), 0) from ${tallies} where ${board} and from_ms < ${fromMs})
    + (select count(*) from ${entries} rival where ${board} and total_ms >= ${fromMs} and total_ms < ${totalMs})`;
}
