import { listStations } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { distanceM, type LatLon } from '@ows/core/stations/geo';
import { type Bounds, boundsAround, boundsOf, type Viewport } from '@ows/core/stations/viewport';
import { answerTo, type Wish } from '@ows/core/stations/wishes';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/api/client';
import { useSignedIn } from '@/api/session';
import { useConnection } from '@/data/connection';
import { cacheStations } from '@/data/stations/records';
import { useSettled } from './useSettled';

const FETCH_AFTER_MS = 300;
const FRESH_MS = 30_000;
const MARGIN_PX = 200;
const PAGE = 500;
/** Out to half the world. */
const RINGS_M = [2e3, 8e3, 32e3, 128e3, 512e3, 2048e3, 20_100e3];

interface StationFetch {
  readonly failed: boolean;
  readonly retry: () => void;
  /** The area has more stations than one page. */
  readonly truncated: boolean;
}

function bboxOf({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].map((degrees) => degrees.toFixed(4)).join(',');
}

async function fetchIntoCache(bbox: string): Promise<{ items: Station[]; truncated: boolean }> {
  const { items, next } = await api(listStations, { query: { bbox, limit: PAGE } });
  await cacheStations(items, { partial: next !== null });
  return { items, truncated: next !== null };
}

function useMayFetch(): boolean {
  const online = useConnection((connection) => connection.online);
  const [signedIn, focused] = [useSignedIn(), useIsFocused()];
  return signedIn && online && focused;
}

/** Brings the server's stations for the view into the cache once the map rests. It does nothing for a guest. */
export function useStationFetch(view: Viewport): StationFetch {
  const rested = useSettled(view, FETCH_AFTER_MS);
  const bbox = bboxOf(boundsOf(rested, MARGIN_PX));
  const enabled = useMayFetch() && rested.width > 0;
  const { data, isError, refetch } = useQuery({
    queryKey: [listStations.path, 'cached', bbox],
    queryFn: async () => ({ truncated: (await fetchIntoCache(bbox)).truncated }),
    enabled,
    staleTime: FRESH_MS,
  });
  return {
    failed: enabled && isError,
    retry: () => void refetch(),
    truncated: enabled && data?.truncated === true,
  };
}

interface NearestSearch {
  readonly from: LatLon;
  readonly wishes: readonly Wish[];
  /** How far the nearest match on this device is. */
  readonly knownM: number;
  readonly needed: boolean;
}

/** Looks in ever wider rings for a server station nearer than any on this device. True until it has its answer. */
export function useNearestFetch({ from, wishes, knownM, needed }: NearestSearch): boolean {
  const rested = useSettled(from, FETCH_AFTER_MS);
  const searching = useMayFetch() && needed;
  const { isPending } = useQuery({
    queryKey: [listStations.path, 'nearest', rested.lat.toFixed(3), rested.lon.toFixed(3), wishes],
    async queryFn() {
      for (const ringM of RINGS_M) {
        const { items, truncated } = await fetchIntoCache(
          bboxOf(boundsAround(rested, Math.min(ringM, knownM))),
        );
        const isMatch = (station: Station): boolean =>
          station.status !== 'removed' &&
          distanceM(rested, station) <= ringM &&
          wishes.every((wish) => answerTo(wish, station) === 'yes');
        if (truncated || ringM >= knownM || items.some(isMatch)) break;
      }
      return null;
    },
    enabled: searching && rested === from,
    staleTime: FRESH_MS,
  });
  return searching && (isPending || rested !== from);
}
