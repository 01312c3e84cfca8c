import type { Station } from '@ows/core/contract/station';
import type { LatLon } from '@ows/core/stations/geo';
import type { StationPack } from '@ows/core/stations/pack';
import { DEFAULT_SAMPLE_ANCHOR, sampleParkMiddle } from '@ows/core/stations/sampleAnchor';
import { combineSources, type StationIndex } from '@ows/core/stations/sources';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSignedIn } from '@/api/session';
import { useRecords } from '../useRecords';
import { loadStationPack } from '@/platform/bundledData';
import { useKnownPosition } from './position';
import { ageCache, moveSampleParkNear, sampleAnchors, spots, stationCache } from './records';

/** For a query over a file that ships with the app. */
export const BUNDLED = { staleTime: Infinity, gcTime: Infinity, structuralSharing: false } as const;

export interface KnownStations extends StationIndex {
  /** After `failed`, the sources that did load are still there. */
  readonly status: 'loading' | 'ready' | 'failed';
  readonly reload: () => void;
  readonly pack: StationPack | null;
  /** The middle of the sample park. Null once real stations are bundled. */
  readonly samplePark: LatLon | null;
}

type Inputs = [
  pack: StationPack | null,
  cached: Station[] | undefined,
  own: Station[],
  anchor: LatLon,
  showPending: boolean,
];
let latest: { inputs: Inputs; index: StationIndex; samplePark: LatLon | null } | undefined;

/** The map, a station's page and the player are mounted together, and share one index rather than build three. */
function sharedIndex(...inputs: Inputs): NonNullable<typeof latest> {
  if (latest?.inputs.every((input, place) => input === inputs[place])) return latest;
  const [pack, cached = [], own, anchor, showPending] = inputs;
  const samples = pack?.samplesAround(anchor) ?? [];
  const index = combineSources({ pack, cached, local: [...own, ...samples], showPending });
  return (latest = { inputs, index, samplePark: samples.length > 0 ? sampleParkMiddle(anchor) : null });
}

/** Every station on this device: the pack, the cache, private spots and samples. It makes no API call. */
export function useStationIndex(): KnownStations {
  const packQuery = useQuery({ queryKey: ['bundled', 'stations'], queryFn: loadStationPack, ...BUNDLED });
  const cache = useRecords(stationCache);
  const own = useRecords(spots);
  const anchors = useRecords(sampleAnchors);
  const position = useKnownPosition();
  const signedIn = useSignedIn();

  const pack = packQuery.data ?? null;
  const anchor = anchors.records[0] ?? DEFAULT_SAMPLE_ANCHOR;
  const { index, samplePark } = sharedIndex(pack, cache.records[0]?.stations, own.records, anchor, signedIn);

  // The sample park comes to the first place where the athlete is found, and then stays.
  const unplaced = samplePark !== null && anchors.status === 'ready' && anchors.records.length === 0;
  useEffect(() => {
    if (unplaced && position) moveSampleParkNear(position).catch(() => undefined);
  }, [unplaced, position]);

  useEffect(() => {
    if (!signedIn) ageCache(pack).catch(() => undefined);
  }, [signedIn, pack]);

  const listings = [cache, own, anchors];
  const loading = packQuery.isPending || listings.some(({ status }) => status === 'loading');
  const failed = packQuery.isError || listings.some(({ status }) => status === 'failed');
  return {
    ...index,
    pack,
    samplePark,
    status: loading ? 'loading' : failed ? 'failed' : 'ready',
    reload() {
      void packQuery.refetch();
      listings.forEach((listing) => listing.status === 'failed' && listing.reload());
    },
  };
}

/** One station from this device. It is null while loading, and when the device does not know it. */
export function useStation(id: string | undefined): KnownStations & { station: Station | null } {
  const known = useStationIndex();
  const { find } = known;
  return { ...known, station: useMemo(() => (id ? find(id.toLowerCase()) : null), [find, id]) };
}
