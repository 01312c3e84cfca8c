import {
  deleteRun,
  getRun,
  listNearbyRuns,
  listRuns,
  listRunsAtStation,
  lookUpRuns,
  NEARBY_RUNS_RADIUS_M,
  RACE_STORAGE_LIMITS,
  saveRun,
} from '@ows/core/contract/api/races';
import { idSchema, instantSchema } from '@ows/core/contract/fields';
import type { Run } from '@ows/core/contract/race';
import { buildRun, courseKey, raceableDraftSchema } from '@ows/core/races/course';
import { offsetBy } from '@ows/core/stations/geo';
import {
  and,
  arrayContains,
  between,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/cursor';
import { handle } from '../http/handler';
import { conflict, forbidden, idTaken, notFound } from '../http/refusal';
import { friendIdsOf } from '../social/friendships';
import { checked, storedIdSchema } from '../sync/checked';
import { type Athlete, changeRuled, deleteRuled, isDeleted, type RuledKind } from '../sync/store';
import { runs } from './tables';

const { startLat, startLon, stationIds, ...runColumns } = getTableColumns(runs);
export { runColumns };

const isLive = isNull(runs.deletedAt);
const isShared = and(isLive, eq(runs.visibility, 'shared'));

function isVisibleTo(userId: string | Placeholder): SQL | undefined {
  return and(isLive, or(eq(runs.visibility, 'shared'), eq(runs.ownerId, userId)));
}

/** The run with this id, unless it is deleted or someone else's private one. */
export function visibleRun(id: string | Placeholder, userId: string | Placeholder): SQL | undefined {
  return and(eq(runs.id, id), isVisibleTo(userId));
}

async function newestRuns(
  db: Db,
  filter: SQL | undefined,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<{ items: Run[]; next: string | null }> {
  const after = cursor === undefined ? undefined : readCursor(z.tuple([instantSchema, idSchema]), cursor);
  const rows = await db
    .select(runColumns)
    .from(runs)
    .where(and(filter, after && sql`(${runs.createdAt}, ${runs.id}) < (${after[0]}, ${after[1]})`))
    .orderBy(desc(runs.createdAt), desc(runs.id))
    .limit(limit + 1);
  return toPage(rows, limit, (run) => [run.createdAt, run.id]);
}

/** Times stand on a locked run, so all that it may still do is become shared. */
function isEdit(saved: Run, run: Run): boolean {
  const hidden = saved.visibility === 'shared' && run.visibility === 'private';
  return hidden || saved.title !== run.title || courseKey(saved.stops) !== courseKey(run.stops);
}

async function keepRun(
  { db, now, userId }: Athlete & { now: string },
  id: string,
  body: z.infer<typeof saveRun.body>,
): Promise<Run> {
  const createdAt = Date.parse(body.createdAt) < Date.parse(now) ? body.createdAt : now;
  const run = buildRun(body, { id, ownerId: userId, createdAt });
  const { title, visibility, stops, distanceM } = run;
  const content = {
    title,
    visibility,
    stops,
    distanceM,
    startLat: stops[0]?.lat,
    startLon: stops[0]?.lon,
    stationIds: stops.map((stop) => stop.stationId),
  };
  const [created] = await db
    .insert(runs)
    .values({ id, ownerId: userId, createdAt, ...content })
    .onConflictDoNothing()
    .returning(runColumns);
  if (created) {
    checked(raceableDraftSchema, body);
    const owned = await db.$count(runs, and(eq(runs.ownerId, userId), isLive));
    if (owned <= RACE_STORAGE_LIMITS.runs) return created;
    throw conflict(`An account holds at most ${RACE_STORAGE_LIMITS.runs} runs. Delete one first.`);
  }

  const [saved] = await db.select(runColumns).from(runs).where(eq(runs.id, id)).for('no key update');
  if (saved?.ownerId !== userId) throw idTaken();
  if (saved.deletedAt) throw notFound('run');
  if (saved.locked && isEdit(saved, run)) {
    throw conflict('This run has a submitted attempt, so it cannot be edited. Duplicate it instead.');
  }
  if (courseKey(saved.stops) !== courseKey(stops)) checked(raceableDraftSchema, body);
  await db
    .update(runs)
    .set(saved.locked ? { visibility } : content)
    .where(eq(runs.id, id));
  return saved.locked ? { ...saved, visibility } : { ...run, createdAt: saved.createdAt };
}

export const runRules: RuledKind = {
  kind: 'runs',
  async read({ db, userId }, ids) {
    const rows = await db
      .select(runColumns)
      .from(runs)
      .where(and(inArray(runs.id, ids), eq(runs.ownerId, userId), isLive));
    return new Map(rows.map(({ ownerId, ...data }) => [data.id, { data }]));
  },
  async save(athlete, { id, data }) {
    await keepRun(athlete, checked(storedIdSchema, id), checked(saveRun.body, data));
  },
  async remove({ db, now, userId }, id) {
    await db
      .update(runs)
      .set({ deletedAt: now })
      .where(and(eq(runs.id, checked(storedIdSchema, id)), eq(runs.ownerId, userId), isLive));
  },
};

export const runHandlers = [
  handle(saveRun, (call) =>
    changeRuled(call, runRules, call.params.id, (db, before) => {
      if (isDeleted(before)) throw notFound('run');
      return keepRun({ ...call, db }, call.params.id, call.body);
    }),
  ),

  handle(getRun, async ({ db, userId, params }) => {
    const [run] = await db.select(runColumns).from(runs).where(visibleRun(params.id, userId));
    if (!run) throw notFound('run');
    return run;
  }),

  handle(lookUpRuns, ({ db, userId, body }) =>
    db
      .select(runColumns)
      .from(runs)
      .where(and(inArray(runs.id, body.ids), isVisibleTo(userId))),
  ),

  handle(deleteRun, async ({ db, now, userId, params }) => {
    const [run] = await db.select({ ownerId: runs.ownerId }).from(runs).where(visibleRun(params.id, userId));
    if (!run) return;
    if (run.ownerId !== userId) throw forbidden('Only its owner can delete a run.');
    await deleteRuled({ db, now, userId }, runRules, params.id);
  }),

  handle(listRuns, ({ db, userId, query }) =>
    newestRuns(
      db,
      query.by === 'me'
        ? and(isLive, eq(runs.ownerId, userId))
        : and(isShared, inArray(runs.ownerId, friendIdsOf(userId))),
      query,
    ),
  ),

  handle(listRunsAtStation, ({ db, params, query }) =>
    newestRuns(db, and(isShared, arrayContains(stationIds, [params.id])), query),
  ),

  handle(listNearbyRuns, ({ db, query: { lat, lon, limit } }) => {
    const radiusDeg = offsetBy({ lat: 0, lon: 0 }, NEARBY_RUNS_RADIUS_M, 0).lat;
    const eastDeg = sql`least(abs(${startLon} - ${lon}), 360 - abs(${startLon} - ${lon}))`;
    const awayDeg = sql`sqrt((${startLat} - ${lat}) ^ 2 + (${eastDeg} * cosd(${lat})) ^ 2)`;
    return db
      .select(runColumns)
      .from(runs)
      .where(
        and(isShared, between(startLat, lat - radiusDeg, lat + radiusDeg), sql`${awayDeg} <= ${radiusDeg}`),
      )
      .orderBy(awayDeg, runs.id)
      .limit(limit);
  }),
];
