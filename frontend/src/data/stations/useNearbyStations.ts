import type { LatLon } from '@ows/core/stations/geo';
import { nearestStations, type NearbyStation } from '@ows/core/stations/nearest';
import { foldText } from '@ows/core/stations/placesText';
import { useMemo } from 'react';
import { useLastCamera } from './lastCamera';
import { usePosition } from './position';
import { useStationIndex, type KnownStations } from './useStationIndex';

/** A name is looked for among this many of the nearest stations. */
const NAME_SEARCH_REACH = 300;

interface Options {
  /** Without one: the athlete's position, else where the map was left, else the sample park. */
  near?: LatLon | null;
  query?: string;
  limit?: number;
}

export interface NearbyStations extends Pick<KnownStations, 'status' | 'reload' | 'find'> {
  /** Nearest first. */
  readonly stations: NearbyStation[];
  /** What the distances are measured from. Null when there is nowhere to start, and the list is then empty. */
  readonly from: LatLon | null;
}

/** The data for a station picker. */
export function useNearbyStations({ near, query = '', limit = 30 }: Options = {}): NearbyStations {
  const { layers, status, reload, find, samplePark } = useStationIndex();
  const { position } = usePosition();
  const { camera } = useLastCamera();
  const from = near ?? position ?? camera?.centre ?? samplePark;
  const [lat, lon] = [from?.lat, from?.lon];
  const wanted = foldText(query);
  const reach = wanted ? NAME_SEARCH_REACH : limit;

  const nearest = useMemo(
    () => (lat === undefined || lon === undefined ? [] : nearestStations(layers, { lat, lon }, reach)),
    [layers, lat, lon, reach],
  );
  const stations = nearest.filter(({ station }) => foldText(station.name).includes(wanted)).slice(0, limit);
  return { status, reload, find, from, stations };
}
