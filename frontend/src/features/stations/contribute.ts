import { createStation, getStation, type StationDetail } from '@ows/core/contract/api/stations';
import { stationDraftSchema, type Station, type StationDraft } from '@ows/core/contract/station';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { ownerUserId } from '@/data/owner';
import { cacheStations, spots } from '@/data/stations/records';

/** Shows the result of a write on the map and the station's page. */
export async function takeIn(reply: Promise<StationDetail>): Promise<Station> {
  const { station } = await reply;
  await cacheStations([station]);
  await refresh(getStation);
  return station;
}

export async function saveSpot(id: string, draft: StationDraft): Promise<void> {
  await spots.put({
    ...draft,
    id,
    status: 'active',
    origin: 'private',
    source: null,
    createdBy: ownerUserId(),
    confirmedBy: null,
    updatedAt: new Date().toISOString(),
  });
}

/** The station keeps the spot's id, so the visits and runs there stay with it. */
export async function shareSpot(spot: Station): Promise<void> {
  await takeIn(api(createStation, { body: { ...stationDraftSchema.parse(spot), id: spot.id } }));
  await spots.remove(spot.id);
}
