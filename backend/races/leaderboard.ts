import { getLeaderboard, MAX_LEADERBOARD_PAGE } from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import { MAX_RACE_MS } from '@ows/core/contract/race';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../accounts/tables';
import { type Db, preparedOnce } from '../db/database';
import { FIRST_ID, readCursor } from '../http/cursor';
import { handle, RawJson } from '../http/handler';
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
const size = sql`${given('limit')}::int`;
const onBoard = sql`run_id = ${given('runId')} and allows_manual = ${given('allowsManual')}`;
const amongFriends = sql`${onBoard} and user_id in (${friendIdsOf(caller)} union all select ${caller}::uuid)`;

/** The ranked row named `entry`, as the contract has it. */
const entryJson = sql`(select to_json(shown)::text from (
  select entry.run_id as "runId", entry.user_id as "userId", entry.attempt_id as "attemptId",
    entry.total_ms as "totalMs", display_name as "displayName", entry.rank, entry.manual,
    to_char(entry.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"
  from ${users} where id = entry.user_id
) shown)`;

type ReadBoard = (
  values: Record<string, unknown>,
) => Promise<{ items: string | null; next: string | null; own: string | null }[]>;

// One statement that writes the JSON: round trips and row mapping were most of this call's cost.
function prepareBoard(db: Db, name: string, listed: SQL, fasterThanOwn: SQL): ReadBoard {
  const board = db
    .select({
      items: sql<string | null>`array_to_string(page.items[1:${size}], ',')`,
      next: sql<string | null>`case when cardinality(page.keys) > ${size} then page.keys[${size}] end`,
      own: sql<string | null>`(select ${entryJson} from (
        select *, ${fasterThanOwn} + 1 as rank from ${entries} own
        where ${given('isFirstPage')} and ${onBoard} and user_id = ${caller}
      ) entry)`,
    })
    .from(
      sql`(
        select array_agg(${entryJson} order by position) as items,
          array_agg(concat_ws(',', total_ms, user_id, rank, position) order by position) as keys
        from (
          select *, ${given('afterPosition')} + row_number() over (order by total_ms, user_id) as position,
            case when total_ms = ${given('afterMs')} then ${given('afterRank')}
              else ${given('afterPosition')} + rank() over (order by total_ms) end as rank
          from (
            select * from ${entries}
            where ${listed} and (total_ms, user_id) > (${given('afterMs')}, ${given('afterId')})
            order by total_ms, user_id
            limit ${sql.raw(String(MAX_LEADERBOARD_PAGE + 1))} -- a constant, or each call is planned anew
          ) found
          order by total_ms, user_id limit ${size} + 1
        ) entry
      ) page, ${runs}`,
    )
    .where(visibleRun(given('runId'), caller))
    .prepare(name);
  return (values) => board.execute(values);
}

const boards = preparedOnce((db) => ({
  everyone: prepareBoard(db, 'board', onBoard, countFaster(onBoard, sql`own.total_ms`)),
  friends: prepareBoard(
    db,
    'friends_board',
    amongFriends,
    sql`(select count(*) from ${entries} rival where ${amongFriends} and total_ms < own.total_ms)`,
  ),
}));

export const leaderboardHandler = handle(getLeaderboard, async ({ db, userId, params, query }) => {
  const { among, manual, limit, cursor } = query;
  const isFirstPage = cursor === undefined;
  const [afterMs, afterId, afterRank, afterPosition] = isFirstPage
    ? [-1, FIRST_ID, 0, 0]
    : readCursor(cursorSchema, cursor);
  const page = { isFirstPage, afterMs, afterId, afterRank, afterPosition, limit };
  const [board] = await boards(db)[among]({
    ...page,
    userId,
    runId: params.id,
    allowsManual: manual === 'show',
  });
  if (!board) throw notFound('run');
  const { items, next, own } = board;
  return new RawJson(`{"items":[${items ?? ''}],"next":${JSON.stringify(next)},"own":${own}}`);
});
