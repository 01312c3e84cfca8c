import type { StationDetail } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { conflict, notFound } from '../http/refusal';
import type { Context } from '../services';
import { stationEdits, stationRemovals, stationReports, stations } from './tables';

export async function findStation(db: Db, id: string): Promise<Station> {
  const [station] = await db.select().from(stations).where(eq(stations.id, id));
  if (!station) throw notFound('station');
  return station;
}

export function refuseRemoved({ status }: Station): void {
  if (status === 'removed') throw conflict('This station was removed after reports.');
}

export async function detailOf(db: Db, id: string, userId: string): Promise<StationDetail> {
  const station = await findStation(db, id);
  const edits = await db
    .select()
    .from(stationEdits)
    .where(and(eq(stationEdits.stationId, id), eq(stationEdits.state, 'open')))
    .orderBy(desc(stationEdits.createdAt));
  const reports = await db.$count(
    stationReports,
    and(eq(stationReports.stationId, id), eq(stationReports.userId, userId)),
  );
  return { station, edits, reportedByMe: reports > 0 };
}

type Update = (changes: Partial<typeof stations.$inferInsert>) => Promise<void>;

/** Runs a change with the station's row locked, so that athletes who act at the same moment take turns. */
export function changeStation<Result>(
  { db, now }: Context,
  id: string,
  change: (tx: Db, station: Station, update: Update) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [station] = await tx.select().from(stations).where(eq(stations.id, id)).for('no key update');
    if (!station) throw notFound('station');
    return change(tx, station, async (changes) => {
      await tx
        .update(stations)
        .set({ ...changes, updatedAt: now })
        .where(eq(stations.id, id));
    });
  });
}

/** Undoes a removal and forgets its reports. False when the station was not removed. */
export function restoreStation(context: Context, id: string): Promise<boolean> {
  return changeStation(context, id, async (tx, station, update) => {
    if (station.status !== 'removed') return false;
    await tx.delete(stationReports).where(eq(stationReports.stationId, id));
    const [removal] = await tx.delete(stationRemovals).where(eq(stationRemovals.stationId, id)).returning();
    await update({ status: removal?.statusBefore ?? 'active' });
    return true;
  });
}
