import { latSchema, lonSchema } from '@ows/core/contract/fields';
import { stationSchema, type Station } from '@ows/core/contract/station';
import type { LatLon } from '@ows/core/stations/geo';
import { sampleAnchorNear } from '@ows/core/stations/sampleAnchor';
import { addToCache } from '@ows/core/stations/sources';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { Collection } from '../collection';
import { loadStationPack } from '@/platform/bundledData';

const ONLY = 'only';
const only = z.literal(ONLY);

/** Places that the athlete pinned for themselves. */
export const spots = new Collection({ name: 'spots', scope: 'athlete', schema: stationSchema });

/** One record, so that a page of stations is one write and one change to the map. */
export const stationCache = new Collection({
  name: 'station-cache',
  scope: 'device',
  schema: z.object({ id: only, stations: z.array(stationSchema) }),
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
    const cached = (await stationCache.get(ONLY))?.stations ?? [];
    const stations = addToCache(cached, fetched, pack, options);
    if (stations !== cached) await stationCache.put({ id: ONLY, stations });
  });
}

export function moveSampleParkNear(position: LatLon): Promise<void> {
  return sampleAnchors.put({ id: ONLY, ...sampleAnchorNear(position) });
}
