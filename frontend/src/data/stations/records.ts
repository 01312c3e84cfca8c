import { idSchema, instantSchema, latSchema, lonSchema } from '@ows/core/contract/fields';
import { savedStationSchema } from '@ows/core/contract/savedStation';
import { stationSchema, type Station } from '@ows/core/contract/station';
import type { LatLon } from '@ows/core/stations/geo';
import type { StationPack } from '@ows/core/stations/pack';
import { sampleAnchorNear } from '@ows/core/stations/sampleAnchor';
import { addToCache } from '@ows/core/stations/sources';
import { stillTrusted } from '@ows/core/stations/uncheckedCache';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { Collection } from '../collection';
import { loadStationPack } from '@/platform/bundledData';

const ONLY = 'only';
const only = z.literal(ONLY);

/** Places that the athlete pinned for themselves. */
export const spots = new Collection({ name: 'spots', scope: 'athlete', schema: stationSchema });

export const savedStations = new Collection({
  name: 'saved-stations',
  scope: 'athlete',
  schema: savedStationSchema,
});

/** Stations that were sent to the server without an answer, and so may be public. */
export const unansweredShares = new Collection({
  name: 'unanswered-shares',
  scope: 'account',
  schema: z.object({ id: idSchema }),
});

/** One record, so that a page of stations is one write and one change to the map. */
export const stationCache = new Collection({
  name: 'station-cache',
  scope: 'device',
  schema: z.object({ id: only, stations: z.array(stationSchema), signedOutAt: instantSchema.optional() }),
});

export const sampleAnchors = new Collection({
  name: 'sample-park',
  scope: 'device',
  schema: z.object({ id: only, lat: latSchema, lon: lonSchema }),
});

const caching = new Mutex();

/** Keeps what the server said for use offline. Calls take turns, so that none overwrites another. */
export function cacheStations(fetched: readonly Station[], options?: { partial: boolean }): Promise<void> {
  return caching.runExclusive(async () => {
    const pack = await loadStationPack().catch(() => null);
    const { stations: cached = [], signedOutAt } = (await stationCache.get(ONLY)) ?? {};
    const savedIds = new Set(await savedStations.ids());
    const stations = addToCache(cached, fetched, pack, { ...options, savedIds });
    if (stations !== cached || signedOutAt) await stationCache.put({ id: ONLY, stations });
  });
}

/** For a signed-out device, which cannot ask whether its cached stations are still there. */
export function ageCache(pack: StationPack | null): Promise<void> {
  return caching.runExclusive(async () => {
    const cache = await stationCache.get(ONLY);
    if (!cache) return;
    const signedOutAt = cache.signedOutAt ?? new Date().toISOString();
    const stations = stillTrusted(cache.stations, pack, Date.now() - Date.parse(signedOutAt));
    if (cache.signedOutAt && stations.length === cache.stations.length) return;
    await stationCache.put({ id: ONLY, stations, signedOutAt });
  });
}

export function moveSampleParkNear(position: LatLon): Promise<void> {
  return sampleAnchors.put({ id: ONLY, ...sampleAnchorNear(position) });
}
