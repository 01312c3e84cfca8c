import { getLeaderboard } from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import { MAX_RACE_MS, type LeaderboardEntry } from '@ows/core/contract/race';
import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/cursor';
import { handle } from '../http/handler';
import { notFound } from '../http/refusal';
import { friendIdsOf } from '../social/friendships';
import { countFaster } from './ranking';
import { visibleRun } from './runs';
import { leaderboardEntries as entries, runs } from './tables';

const whole = z.coerce.number<string>().int().min(0).max(MAX_RACE_MS);
/** A page's last entry, with its rank and position, so that a later page counts nothing before it. */
const cursorSchema = z.tuple([whole, idSchema, whole, whole]);

function fastest(db: Db, filter: SQL | undefined, limit: number): Promise<Omit<LeaderboardEntry, 'rank'>[]> {
  const { runId, userId, attemptId, totalMs, manual, createdAt } = entries;
  return db
    .select({ runId, userId, attemptId, totalMs, manual, createdAt, displayName: users.displayName })
    .from(entries)
    .innerJoin(users, eq(users.id, userId))
    .where(filter)
    .orderBy(totalMs, userId)
    .limit(limit);
}

export const leaderboardHandler = handle(getLeaderboard, async ({ db, userId, params, query }) => {
  if (!(await db.$count(runs, visibleRun(params.id, userId)))) throw notFound('run');
  const allowsManual = query.manual === 'show';
  const board = and(
    eq(entries.runId, params.id),
    eq(entries.allowsManual, allowsManual),
    query.among === 'friends'
      ? inArray(entries.userId, sql`(${friendIdsOf(userId)} union all select ${userId}::uuid)`)
      : undefined,
  );

  async function ownEntry(): Promise<LeaderboardEntry | null> {
    const [entry] = await fastest(db, and(board, eq(entries.userId, userId)), 1);
    if (!entry) return null;
    const faster = await (query.among === 'friends'
      ? db.$count(entries, and(board, lt(entries.totalMs, entry.totalMs)))
      : countFaster(db, params.id, allowsManual, entry.totalMs));
    return { ...entry, rank: faster + 1 };
  }

  const after = query.cursor === undefined ? undefined : readCursor(cursorSchema, query.cursor);
  const later = after && sql`(${entries.totalMs}, ${entries.userId}) > (${after[0]}, ${after[1]})`;
  const [rows, own] = await Promise.all([
    fastest(db, and(board, later), query.limit + 1),
    after ? null : ownEntry(),
  ]);

  let before = { totalMs: after?.[0], rank: after?.[2] ?? 0, position: after?.[3] ?? 0 };
  const ranked = rows.map((row) => {
    const position = before.position + 1;
    before = {
      totalMs: row.totalMs,
      rank: row.totalMs === before.totalMs ? before.rank : position,
      position,
    };
    return { ...row, rank: before.rank, position };
  });
  return { ...toPage(ranked, query.limit, (row) => [row.totalMs, row.userId, row.rank, row.position]), own };
});
