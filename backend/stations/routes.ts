import {
  getStation,
  listStations,
  markPiece,
  REPORTS_TO_REMOVE,
  reportStation,
} from '@ows/core/contract/api/stations';
import { isEmptyPatch, unmetParts } from '@ows/core/stations/changes';
import { and, eq } from 'drizzle-orm';
import { handle } from '../http/handler';
import { conflict } from '../http/refusal';
import type { Resource } from '../resource';
import { addingHandlers } from './adding';
import { patchStation, refuseRemoved } from './changes';
import { spendAllowance } from './contributors';
import { detailOf, withResult } from './detail';
import { editHandlers } from './edits';
import { handleAtStation } from './handleAtStation';
import { stationsInBox } from './inBox';
import {
  contributors,
  editRejections,
  stationEdits,
  stationReports,
  stations,
  tipReports,
  tips,
} from './tables';
import { tipHandlers } from './tips';

export const stationsResource: Resource = {
  handlers: [
    handle(listStations, ({ db, query }) => stationsInBox(db, query)),
    handle(getStation, (call) => detailOf(call, call.params.id)),
    ...addingHandlers,
    ...editHandlers,
    ...tipHandlers,

    handleAtStation(markPiece, async (call, station) => {
      const { piece } = call.params;
      refuseRemoved(station);
      if (!station.equipment.includes(piece)) throw conflict('This station does not list that piece.');
      const mark = unmetParts(station, { broken: { [piece]: call.body.broken } });
      if (isEmptyPatch(mark)) return;
      await spendAllowance(call, 'marks');
      await patchStation(
        call,
        station,
        { ...mark, dataDate: call.now },
        { kind: 'marked', by: [call.userId] },
      );
    }),

    handleAtStation(reportStation, async (call, station) => {
      const { db, userId, now, body } = call;
      const added = await db
        .insert(stationReports)
        .values({ ...body, stationId: station.id, userId, createdAt: now })
        .onConflictDoNothing()
        .returning();
      if (added.length === 0) return;
      await spendAllowance(call, 'reports');
      const counting = await db
        .select()
        .from(stationReports)
        .where(and(eq(stationReports.stationId, station.id), eq(stationReports.dismissed, false)));
      if (counting.length < REPORTS_TO_REMOVE || station.status === 'removed') return;
      const by = counting.map((report) => report.userId);
      await patchStation(call, station, { status: 'removed' }, { kind: 'removed', by });
    }),
  ],

  exportFor: async ({ db }, userId) => ({
    stationsAdded: await db.select().from(stations).where(eq(stations.createdBy, userId)),
    stationsConfirmed: await db
      .select({ id: stations.id, name: stations.name })
      .from(stations)
      .where(eq(stations.confirmedBy, userId)),
    stationEdits: (
      await db
        .select({ edit: stationEdits, station: stations })
        .from(stationEdits)
        .innerJoin(stations, eq(stations.id, stationEdits.stationId))
        .where(eq(stationEdits.proposedBy, userId))
    ).map(({ edit, station }) => withResult(edit, station)),
    editRejections: await db.select().from(editRejections).where(eq(editRejections.userId, userId)),
    stationReports: await db.select().from(stationReports).where(eq(stationReports.userId, userId)),
    contributor: await db.select().from(contributors).where(eq(contributors.userId, userId)),
    tips: await db.select().from(tips).where(eq(tips.userId, userId)),
    tipReports: await db.select().from(tipReports).where(eq(tipReports.userId, userId)),
  }),
};
