import { listStations } from '@ows/core/contract/api/stations';
import { boundsOf, type Viewport } from '@ows/core/stations/viewport';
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

interface StationFetch {
  readonly failed: boolean;
  readonly retry: () => void;
  /** The area has more stations than one page. */
  readonly truncated: boolean;
}

/** Brings the server's stations for the view into the cache once the map rests. It does nothing for a guest. */
export function useStationFetch(view: Viewport): StationFetch {
  const online = useConnection((connection) => connection.online);
  const [signedIn, focused] = [useSignedIn(), useIsFocused()];
  const rested = useSettled(view, FETCH_AFTER_MS);
  const { west, south, east, north } = boundsOf(rested, MARGIN_PX);
  const bbox = [west, south, east, north].map((degrees) => degrees.toFixed(4)).join(',');
  const enabled = signedIn && online && focused && rested.width > 0;
  const { data, isError, refetch } = useQuery({
    queryKey: [listStations.path, 'cached', bbox],
    async queryFn() {
      const { items, next } = await api(listStations, { query: { bbox, limit: PAGE } });
      await cacheStations(items, { partial: next !== null });
      return { truncated: next !== null };
    },
    enabled,
    staleTime: FRESH_MS,
  });
  return {
    failed: enabled && isError,
    retry: () => void refetch(),
    truncated: enabled && data?.truncated === true,
  };
}
