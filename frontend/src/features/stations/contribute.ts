import {
  createStation,
  getStation,
  MAX_MOVE_M,
  proposeEdit,
  type StationDetail,
  withdrawStation,
} from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { type DescribedStation, describedStationSchema } from '@ows/core/contract/stationChanges';
import { changesBetween, isEmptyPatch } from '@ows/core/stations/changes';
import { distanceM } from '@ows/core/stations/geo';
import { t } from 'i18next';
import { api } from '@/api/client';
import { ApiError } from '@/api/failure';
import { refresh } from '@/api/queries';
import { useConnection } from '@/data/connection';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { cacheStations, spots, unansweredShares } from '@/data/stations/records';

/** Shows the result of a write on the map and the station's page. */
export async function takeIn(reply: Promise<StationDetail>): Promise<Station> {
  try {
    const { station } = await reply;
    await cacheStations([station]);
    await refresh(getStation);
    return station;
  } catch (error) {
    // The write may have landed all the same, or been refused because the page is out of date.
    void refresh(getStation);
    throw error;
  }
}

export async function saveSpot(
  id: string,
  draft: DescribedStation & Pick<Station, 'broken'>,
): Promise<Station> {
  const now = new Date().toISOString();
  const spot: Station = {
    ...draft,
    id,
    status: 'active',
    origin: 'private',
    source: null,
    createdBy: ownerUserId(),
    confirmedBy: null,
    updatedAt: now,
    dataDate: now,
  };
  await spots.put(spot);
  return spot;
}

/** An earlier try may have added the station, in which case the server answers with that try's words. */
async function addOrCorrect(id: string, draft: DescribedStation): Promise<StationDetail> {
  const add = (): Promise<StationDetail> => api(createStation, { body: { ...draft, id } });
  const added = await add();
  const { station } = added;
  if (station.status === 'removed') throw new ApiError('refused', { message: t('stations:removedNotice') });
  const changes = changesBetween(station, draft);
  if (isEmptyPatch(changes)) return added;
  if (distanceM(station, draft) <= MAX_MOVE_M)
    return api(proposeEdit, { params: { id }, body: { id: newId(), changes } });
  await api(withdrawStation, { params: { id } });
  return add();
}

function wasAnswered(error: unknown): boolean {
  return error instanceof ApiError && !['offline', 'timeout', 'server'].includes(error.kind);
}

/** Comes before a call that puts a spot on the map or takes it off, since its reply may never arrive. */
async function markUnanswered(id: string): Promise<void> {
  if (!useConnection.getState().online) throw new ApiError('offline');
  await unansweredShares.put({ id });
}

/** For a station that is known to be on the map. */
async function forgetSpot(id: string): Promise<void> {
  await spots.remove(id);
  await unansweredShares.remove(id);
}

/** A shared spot keeps its id, so the visits and runs there stay with it. */
export async function publishStation(id: string, draft: DescribedStation): Promise<Station> {
  const isFirstTry = !(await unansweredShares.get(id));
  await markUnanswered(id);
  try {
    const station = await takeIn(addOrCorrect(id, describedStationSchema.parse(draft)));
    await forgetSpot(id);
    return station;
  } catch (error) {
    if (isFirstTry && wasAnswered(error)) await unansweredShares.remove(id);
    throw error;
  }
}

/** Resolves once no unanswered try can have left the station on the map. */
export async function takeBackShare(id: string): Promise<void> {
  if (!(await unansweredShares.get(id))) return;
  await takeIn(api(withdrawStation, { params: { id } })).catch((error: unknown) => {
    if (!(error instanceof ApiError) || error.status !== 404) throw error;
  });
  await unansweredShares.remove(id);
}

/** Takes the athlete's unconfirmed station off the map, and keeps it as their private spot. */
export async function withdrawToSpot(station: Station): Promise<void> {
  const { id } = station;
  await markUnanswered(id);
  // The spot comes first: after a lost reply, a removed station's page offers no way to keep it.
  await saveSpot(id, station);
  try {
    await takeBackShare(id);
  } catch (error) {
    if (wasAnswered(error)) await forgetSpot(id);
    throw error;
  }
}
