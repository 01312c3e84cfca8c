import { clustersIn, type Cluster } from '@ows/core/stations/clusters';
import type { EquipmentId } from '@ows/core/stations/equipment';
import { withEquipment, type StationLayer } from '@ows/core/stations/layers';
import { nearestStations, type NearbyStation } from '@ows/core/stations/nearest';
import { isOnScreen, toScreen, type Viewport } from '@ows/core/stations/viewport';
import { useMemo } from 'react';
import { OVERDRAW_PX } from './useMapSlide';
import { useSettled } from './useSettled';

const LISTED = 30;
const LIST_AFTER_MS = 150;

interface VisibleStations {
  readonly clusters: Cluster[];
  readonly countInView: number;
  /** Nearest the middle of the map first, in view or not. */
  readonly nearest: NearbyStation[];
}

export function useVisibleStations(
  all: readonly StationLayer[],
  filter: readonly EquipmentId[],
  view: Viewport,
): VisibleStations {
  const layers = useMemo(() => all.map((layer) => withEquipment(layer, filter)), [all, filter]);
  const clusters = useMemo(() => clustersIn(layers, view, OVERDRAW_PX), [layers, view]);
  // The list waits for the map to rest, so that a drag pays for the pins alone.
  const centre = useSettled(view.centre, LIST_AFTER_MS);
  const nearest = useMemo(() => nearestStations(layers, centre, LISTED), [layers, centre]);
  const countInView = clusters.reduce(
    (sum, cluster) => sum + (isOnScreen(view, toScreen(view, cluster)) ? cluster.count : 0),
    0,
  );
  return { clusters, countInView, nearest };
}
