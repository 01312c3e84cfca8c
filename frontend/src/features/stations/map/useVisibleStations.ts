import { clustersIn, type Cluster } from '@ows/core/stations/clusters';
import type { LatLon } from '@ows/core/stations/geo';
import type { FilterableLayer } from '@ows/core/stations/layers';
import { nearestStations, type NearbyStation } from '@ows/core/stations/nearest';
import { isOnScreen, toScreen, type Viewport } from '@ows/core/stations/viewport';
import { sortByWishes, type SortedByWishes, type Wish } from '@ows/core/stations/wishes';
import { useMemo } from 'react';
import { OVERDRAW_PX } from './useMapSlide';
import { useSettled } from './useSettled';

const LISTED = 30;
const LISTED_NEAR_MISSES = 10;
/** Beyond the view, so few that far matches do not bury the near misses close by. */
const MATCHES_OUT_OF_VIEW = 3;
const LIST_AFTER_MS = 150;

export interface VisibleStations {
  /** The stations that grant every wish. */
  readonly clusters: Cluster[];
  readonly countInView: number;
  /** The athlete while they are on the map, else its middle. */
  readonly origin: LatLon;
  readonly isFromAthlete: boolean;
  /** Nearest the origin first, in view or not. */
  readonly nearest: Record<keyof SortedByWishes, NearbyStation[]>;
}

export function useVisibleStations(
  all: readonly FilterableLayer[],
  wishes: readonly Wish[],
  view: Viewport,
  position: LatLon | null,
): VisibleStations {
  const sorted = useMemo(() => all.map((layer) => sortByWishes(layer, wishes)), [all, wishes]);
  const clusters = useMemo(
    () =>
      clustersIn(
        sorted.map(({ full }) => full),
        view,
        OVERDRAW_PX,
      ),
    [sorted, view],
  );
  const isInView = (point: LatLon): boolean => isOnScreen(view, toScreen(view, point));
  const countInView = clusters.reduce((sum, cluster) => sum + (isInView(cluster) ? cluster.count : 0), 0);
  // The list waits for the map to rest, so that a drag pays for the pins alone.
  const centre = useSettled(view.centre, LIST_AFTER_MS);
  const isFromAthlete = position !== null && isInView(position);
  const origin = isFromAthlete ? position : centre;
  const listed = wishes.length > 0 ? Math.min(LISTED, Math.max(countInView, MATCHES_OUT_OF_VIEW)) : LISTED;
  const nearest = useMemo(() => {
    const among = (part: keyof SortedByWishes, limit: number): NearbyStation[] =>
      nearestStations(
        sorted.map((parts) => parts[part]),
        origin,
        limit,
      );
    return {
      full: among('full', listed),
      partial: among('partial', LISTED_NEAR_MISSES),
      unknown: among('unknown', LISTED_NEAR_MISSES),
    };
  }, [sorted, origin, listed]);
  return { clusters, countInView, origin, isFromAthlete, nearest };
}
