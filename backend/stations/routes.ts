import {
  confirmEdit,
  confirmStation,
  createStation,
  getStation,
  listStations,
  MAX_OPEN_EDITS,
  proposeEdit,
  REPORTS_TO_REMOVE,
  reportStation,
} from '@ows/core/contract/api/stations';
import type { StationDraft } from '@ows/core/contract/station';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { handle } from '../http/handler';
import { conflict, forbidden, idTaken, notFound } from '../http/refusal';
import type { Resource } from '../resource';
import { changeStation, detailOf, refuseRemoved } from './changes';
import { stationsInBox } from './inBox';
import { stationEdits, stationRemovals, stationReports, stations } from './tables';

const NEEDS_SECOND_ATHLETE = 'Another athlete has to confirm this.';

function draftOf({ name, type, lat, lon, equipment }: StationDraft): StationDraft {
  return { name, type, lat, lon, equipment: [...new Set(equipment)] };
}

const openEditsOf = (stationId: string): ReturnType<typeof and> =>
  and(eq(stationEdits.stationId, stationId), eq(stationEdits.state, 'open'));

/** A proposal holds every field, so confirming an older one would undo what has changed since. */
async function supersedeOpenEdits(db: Db, stationId: string): Promise<void> {
  await db.update(stationEdits).set({ state: 'superseded' }).where(openEditsOf(stationId));
}

export const stationsResource: Resource = {
  handlers: [
    handle(listStations, ({ db, query }) => stationsInBox(db, query)),

    handle(getStation, ({ db, params, userId }) => detailOf(db, params.id, userId)),

    handle(createStation, async ({ db, now, userId, body }) => {
      await db
        .insert(stations)
        .values({
          ...draftOf(body),
          id: body.id,
          status: 'pending',
          origin: 'community',
          createdBy: userId,
          updatedAt: now,
        })
        .onConflictDoNothing();
      const detail = await detailOf(db, body.id, userId);
      if (detail.station.createdBy !== userId) throw idTaken();
      return detail;
    }),

    handle(confirmStation, (call) =>
      changeStation(call, call.params.id, async (db, station, update) => {
        refuseRemoved(station);
        if (station.status === 'pending') {
          if (station.createdBy === call.userId) throw forbidden(NEEDS_SECOND_ATHLETE);
          await update({ status: 'active', confirmedBy: call.userId });
        }
        return detailOf(db, station.id, call.userId);
      }),
    ),

    handle(reportStation, (call) =>
      changeStation(call, call.params.id, async (db, station, update) => {
        const { userId, now, body } = call;
        await db
          .insert(stationReports)
          .values({ ...body, stationId: station.id, userId, createdAt: now })
          .onConflictDoNothing();
        const reports = await db.$count(stationReports, eq(stationReports.stationId, station.id));
        if (reports >= REPORTS_TO_REMOVE && station.status !== 'removed') {
          await db.insert(stationRemovals).values({ stationId: station.id, statusBefore: station.status });
          await update({ status: 'removed' });
        }
        return detailOf(db, station.id, userId);
      }),
    ),

    handle(proposeEdit, (call) =>
      changeStation(call, call.params.id, async (db, station, update) => {
        const { userId, now, body } = call;
        const [repeat] = await db.select().from(stationEdits).where(eq(stationEdits.id, body.id));
        if (repeat && (repeat.proposedBy !== userId || repeat.stationId !== station.id)) throw idTaken();
        if (repeat) return detailOf(db, station.id, userId);
        refuseRemoved(station);

        const appliesAtOnce = station.status === 'pending' && station.createdBy === userId;
        if (appliesAtOnce) {
          await update(draftOf(body));
          await supersedeOpenEdits(db, station.id);
        } else {
          await db
            .update(stationEdits)
            .set({ state: 'superseded' })
            .where(and(openEditsOf(station.id), eq(stationEdits.proposedBy, userId)));
          if ((await db.$count(stationEdits, openEditsOf(station.id))) >= MAX_OPEN_EDITS) {
            throw conflict(
              `${MAX_OPEN_EDITS} edits to this station are waiting. Confirm one of them instead.`,
            );
          }
        }
        await db.insert(stationEdits).values({
          ...draftOf(body),
          id: body.id,
          stationId: station.id,
          proposedBy: userId,
          state: appliesAtOnce ? 'applied' : 'open',
          createdAt: now,
        });
        return detailOf(db, station.id, userId);
      }),
    ),

    handle(confirmEdit, (call) =>
      changeStation(call, call.params.id, async (db, station, update) => {
        refuseRemoved(station);
        const thisEdit = and(eq(stationEdits.id, call.params.editId), eq(stationEdits.stationId, station.id));
        const [edit] = await db.select().from(stationEdits).where(thisEdit);
        if (!edit) throw notFound('edit');
        if (edit.state === 'superseded') throw conflict('A newer edit has replaced this one.');
        if (edit.state === 'open') {
          if (edit.proposedBy === call.userId) throw forbidden(NEEDS_SECOND_ATHLETE);
          await update(draftOf(edit));
          await supersedeOpenEdits(db, station.id);
          await db.update(stationEdits).set({ state: 'applied' }).where(thisEdit);
        }
        return detailOf(db, station.id, call.userId);
      }),
    ),
  ],

  exportFor: async ({ db }, userId) => ({
    stationsAdded: await db.select().from(stations).where(eq(stations.createdBy, userId)),
    stationsConfirmed: await db
      .select({ id: stations.id, name: stations.name })
      .from(stations)
      .where(eq(stations.confirmedBy, userId)),
    stationEdits: await db.select().from(stationEdits).where(eq(stationEdits.proposedBy, userId)),
    stationReports: await db.select().from(stationReports).where(eq(stationReports.userId, userId)),
  }),
};
