import type { Station } from '@ows/core/contract/station';
import { applyPatch, patchBetween, type StationPatch } from '@ows/core/stations/changes';
import type { HistoryKind } from '@ows/core/stations/history';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { conflict, notFound } from '../http/refusal';
import { type Context, shifted } from '../services';
import { aliasesOf } from './contributors';
import { stationHistory, stationRemovals, stationReports, stations } from './tables';

export async function findStation(db: Db, id: string): Promise<Station> {
  const [station] = await db.select().from(stations).where(eq(stations.id, id));
  if (!station) throw notFound('station');
  return station;
}

export function refuseRemoved({ status }: Station): void {
  if (status === 'removed') throw conflict('This station has been taken off the map.');
}

export async function lockStation(db: Db, id: string): Promise<Station> {
  const [station] = await db.select().from(stations).where(eq(stations.id, id)).for('no key update');
  if (!station) throw notFound('station');
  return station;
}

/** Runs a change in a transaction with the station's row locked, so that athletes who act at once take turns. */
export function changeStation<Given extends Context, Result>(
  context: Given,
  id: string,
  change: (locked: Given, station: Station) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (db) => change({ ...context, db }, await lockStation(db, id)));
}

interface Cause {
  readonly kind: HistoryKind;
  /** The accounts that it took. None for the operator. */
  readonly by: readonly string[];
  readonly subjectId?: string;
}

export async function noteInHistory(
  { db, now }: Context,
  stationId: string,
  { by, ...cause }: Cause,
  { before = {}, after = {} }: { before?: StationPatch; after?: StationPatch } = {},
): Promise<void> {
  const aliases = await aliasesOf(db, by);
  await db.insert(stationHistory).values({ ...cause, stationId, at: now, aliases, before, after });
}

/** Every change to a station but an import's goes through here, so that the history misses none. */
export async function patchStation(
  context: Context,
  station: Station,
  patch: StationPatch,
  cause: Cause,
): Promise<Station> {
  const { db, now } = context;
  const { id } = station;
  const patched = applyPatch(station, patch);
  const { name, type, lat, lon, equipment, broken, facts, dataDate, status } = patched;
  const confirmedBy = status === 'pending' ? null : cause.kind === 'confirmed' ? cause.by[0] : undefined;
  // Devices keep the copy with the later time, and `now` was read before this call waited for the lock.
  const updatedAt = now > station.updatedAt ? now : shifted(station.updatedAt, 1);
  await db
    .update(stations)
    .set({ name, type, lat, lon, equipment, broken, facts, dataDate, status, confirmedBy, updatedAt })
    .where(eq(stations.id, id));

  if (status === 'removed' && station.status !== 'removed') {
    await db.insert(stationRemovals).values({ stationId: id, statusBefore: station.status });
  } else if (status !== 'removed' && station.status === 'removed') {
    await db.delete(stationRemovals).where(eq(stationRemovals.stationId, id));
    // An author who withdraws a station and adds it again does not shake off its reports.
    if (cause.by.length === 0) {
      await db.update(stationReports).set({ dismissed: true }).where(eq(stationReports.stationId, id));
    }
  }
  await noteInHistory(context, id, cause, {
    before: patchBetween(patched, station),
    after: { ...patchBetween(station, patched), status: patch.status },
  });
  return patched;
}
