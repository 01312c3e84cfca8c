import type { StationDetail, StationEdit } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { applyPatch } from '@ows/core/stations/changes';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { findStation } from './changes';
import type { Contribution } from './contributors';
import { editRejections, stationEdits, stationReports } from './tables';

export type EditRow = typeof stationEdits.$inferSelect;

export const openEditsOf = (stationId: string): SQL | undefined =>
  and(eq(stationEdits.stationId, stationId), eq(stationEdits.state, 'open'));

export function withResult(edit: EditRow, station: Station): Omit<StationEdit, 'rejections'> {
  const { name, type, lat, lon, equipment } = applyPatch(station, edit.changes);
  return { ...edit, name, type, lat, lon, equipment };
}

export async function detailOf({ db, userId }: Contribution, id: string): Promise<StationDetail> {
  const station = await findStation(db, id);
  const open = await db
    .select()
    .from(stationEdits)
    .where(openEditsOf(id))
    .orderBy(desc(stationEdits.createdAt));
  const editIds = open.map((edit) => edit.id);
  const answers =
    open.length > 0
      ? await db.select().from(editRejections).where(inArray(editRejections.editId, editIds))
      : [];
  const edits = open.flatMap((edit) => {
    const against = answers.filter(({ editId }) => editId === edit.id);
    if (against.some((answer) => answer.userId === userId)) return [];
    return { ...withResult(edit, station), rejections: against.length };
  });
  const myReport = and(eq(stationReports.stationId, id), eq(stationReports.userId, userId));
  return { station, edits, reportedByMe: (await db.$count(stationReports, myReport)) > 0 };
}
