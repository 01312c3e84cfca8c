import type { LatLon } from '@ows/core/stations/geo';
import type { StationLayer } from '@ows/core/stations/layers';
import { overview, widenedToNearest } from '@ows/core/stations/openingView';
import { cameraOver, MIN_ZOOM, type Camera, type Size } from '@ows/core/stations/viewport';
import { useEffect, useMemo, useState } from 'react';
import { rememberCamera, useLastCamera } from '@/data/stations/lastCamera';
import { useSettled } from './useSettled';

/** Metres to a pixel. */
export const GROUND_SCALE = { spot: 0.6, park: 2.2, walk: 3, town: 40 } as const;
export const UNMEASURED: Size = { width: 0, height: 0 };
const NO_LAYERS: readonly StationLayer[] = [];
const WORLD: Camera = { centre: { lat: 30, lon: 10 }, zoom: MIN_ZOOM };
const CLOSEST_OVERVIEW_ZOOM = 14;
const REMEMBER_AFTER_MS = 500;

/**
 * Until it is moved, the map follows the athlete, else opens where it was left, else on the sample park or over
 * the stations. It is wide enough to show the nearest of those in `layers`. `setCamera(null)` hands it back.
 */
export function useMapCamera(
  position: LatLon | null,
  samplePark: LatLon | null,
  layers: readonly StationLayer[] = NO_LAYERS,
  size: Size = UNMEASURED,
): { camera: Camera; loading: boolean; setCamera: (camera: Camera | null) => void } {
  const [chosen, setCamera] = useState<Camera | null>(null);
  const { camera: last, loading } = useLastCamera();
  const settled = useSettled(chosen, REMEMBER_AFTER_MS);
  useEffect(() => {
    if (settled) rememberCamera(settled);
  }, [settled]);

  const opening = useMemo(() => {
    const start = position ? cameraOver(position, GROUND_SCALE.walk) : last;
    if (start) return widenedToNearest(start, layers, size);
    if (samplePark) return cameraOver(samplePark, GROUND_SCALE.park);
    return overview(layers, size, CLOSEST_OVERVIEW_ZOOM) ?? WORLD;
  }, [position, last, samplePark, layers, size]);
  return { camera: chosen ?? opening, loading, setCamera };
}
