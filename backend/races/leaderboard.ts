import { getLeaderboard } from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import { MAX_RACE_MS, type LeaderboardEntry } from '@ows/core/contract/race';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../accounts/tables';
import { type Db, preparedOnce } from '../db/database';
import { FIRST_ID, readCursor, toPage } from '../http/cursor';
import { handle } from '../http/handler';
import { notFound } from '../http/refusal';
import { friendIdsOf } from '../social/friendships';
import { countFaster } from './ranking';
import { visibleRun } from './runs';
import { leaderboardEntries as entries, runs } from './tables';

const whole = z.coerce.number<string>().int().min(0).max(MAX_RACE_MS);
/** A page's last entry, with its rank and position, so that a later page counts nothing before it. */
const cursorSchema = z.tuple([whole, idSchema, whole, whole]);

const given = sql.placeholder;
const caller = given('userId');
const onBoard = sql`run_id = ${given('runId')} and allows_manual = ${given('allowsManual')}`;
const amongFriends = sql`${onBoard} and user_id in (${friendIdsOf(caller)} union all select ${caller}::uuid)`;

type Given = Record<string, unknown>;

interface Board {
  page: { execute(values: Given): Promise<Omit<LeaderboardEntry, 'rank'>[]> };
  own: { execute(values: Given): Promise<LeaderboardEntry[]> };
}

function prepareBoard(db: Db, name: string, listed: SQL, faster: SQL): Board {
  const { runId, userId, attemptId, totalMs, manual, createdAt } = entries;
  const columns = { runId, userId, attemptId, totalMs, manual, createdAt, displayName: users.displayName };
  return {
    page: db
      .select(columns)
      .from(entries)
      .innerJoin(users, eq(users.id, userId))
      .where(and(listed, sql`(${totalMs}, ${userId}) > (${given('afterMs')}, ${given('afterId')})`))
      .orderBy(totalMs, userId)
      .limit(given('limit'))
      .prepare(`${name}_page`),
    own: db
      .select({ ...columns, rank: sql<number>`(${faster} + 1)::int` })
      .from(entries)
      .innerJoin(users, eq(users.id, userId))
      .where(and(onBoard, eq(userId, caller)))
      .prepare(`${name}_own`),
  };
}

const statements = preparedOnce((db) => ({
  run: db
    .select({ id: runs.id })
    .from(runs)
    .where(visibleRun(given('runId'), caller))
    .prepare('visible_run'),
  everyone: prepareBoard(db, 'board', onBoard, countFaster(onBoard, entries.totalMs)),
  friends: prepareBoard(
    db,
    'friends_board',
    amongFriends,
    sql`(select count(*) from ${entries} rival where ${amongFriends} and total_ms < ${entries.totalMs})`,
  ),
}));

export const leaderboardHandler = handle(getLeaderboard, async ({ db, userId, params, query }) => {
  const after = query.cursor === undefined ? undefined : readCursor(cursorSchema, query.cursor);
  const { run, [query.among]: board } = statements(db);
  const values = {
    userId,
    runId: params.id,
    allowsManual: query.manual === 'show',
    afterMs: after?.[0] ?? -1,
    afterId: after?.[1] ?? FIRST_ID,
    limit: query.limit + 1,
  };
  const [[visible], rows, [own = null]] = await Promise.all([
    run.execute(values),
    board.page.execute(values),
    after ? [] : board.own.execute(values),
  ]);
  if (!visible) throw notFound('run');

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
