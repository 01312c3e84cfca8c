import { confirmStation, createStation, withdrawStation } from '@ows/core/contract/api/stations';
import { changesBetween } from '@ows/core/stations/changes';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { type Call, handle, type Handler } from '../http/handler';
import { conflict, forbidden, idTaken } from '../http/refusal';
import { lockStation, noteInHistory, patchStation, refuseRemoved } from './changes';
import { spendAllowance } from './contributors';
import { detailOf } from './detail';
import { NEEDS_SECOND_ATHLETE } from './edits';
import { handleAtStation } from './handleAtStation';
import { refuseOccupied, takeTurnToPlace } from './placement';
import { statusCausedBy } from './statusCause';
import { stations } from './tables';

/** True only while its author's own word is what keeps a station off the map. */
async function isWithdrawn(db: Db, id: string): Promise<boolean> {
  return (await db.$count(stations, and(eq(stations.id, id), statusCausedBy('withdrawn')))) > 0;
}

async function add(call: Call<typeof createStation>): Promise<void> {
  const { db, now, userId, body } = call;
  await takeTurnToPlace(db);
  const [earlier] = await db.select().from(stations).where(eq(stations.id, body.id));
  if (earlier && earlier.createdBy !== userId) throw idTaken();
  if (earlier && !(await isWithdrawn(db, body.id))) return;
  await refuseOccupied(db, body.id, body);
  await spendAllowance(call, 'stations');

  const cause = { kind: 'added', by: [userId] } as const;
  const news = { status: 'pending', dataDate: now } as const;
  if (earlier) {
    const withdrawn = await lockStation(db, body.id);
    await patchStation(call, withdrawn, { ...changesBetween(withdrawn, body), ...news }, cause);
    return;
  }
  const equipment = [...new Set(body.equipment)];
  await db
    .insert(stations)
    .values({ ...body, ...news, equipment, origin: 'community', createdBy: userId, updatedAt: now });
  const { name, lat, lon } = body;
  await noteInHistory(call, body.id, cause, { after: { name, position: { lat, lon }, status: 'pending' } });
}

export const addingHandlers: readonly Handler[] = [
  handle(createStation, async (call) => {
    await call.db.transaction((db) => add({ ...call, db }));
    return detailOf(call, call.body.id);
  }),

  handleAtStation(confirmStation, async (call, station) => {
    refuseRemoved(station);
    if (station.status !== 'pending') return;
    if (station.createdBy === call.userId) throw forbidden(NEEDS_SECOND_ATHLETE);
    await spendAllowance(call, 'answers');
    await patchStation(call, station, { status: 'active' }, { kind: 'confirmed', by: [call.userId] });
  }),

  handleAtStation(withdrawStation, async (call, station) => {
    if (station.createdBy !== call.userId) throw forbidden('Only its author can withdraw a station.');
    if (station.status === 'active')
      throw conflict('Another athlete has confirmed this station, so it stays on the map.');
    if (station.status === 'removed') return;
    await patchStation(call, station, { status: 'removed' }, { kind: 'withdrawn', by: [call.userId] });
  }),
];
