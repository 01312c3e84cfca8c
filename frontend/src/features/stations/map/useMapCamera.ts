import type { LatLon } from '@ows/core/stations/geo';
import { cameraOver, MIN_ZOOM, type Camera } from '@ows/core/stations/viewport';
import { useEffect, useMemo, useState } from 'react';
import { rememberCamera, useLastCamera } from '@/data/stations/lastCamera';
import { useSettled } from './useSettled';

/** Metres to a pixel. */
export const GROUND_SCALE = { spot: 0.6, park: 2.2, walk: 3, town: 40 } as const;
const WORLD: Camera = { centre: { lat: 30, lon: 10 }, zoom: MIN_ZOOM };
const REMEMBER_AFTER_MS = 500;

/** Until it is moved, the map follows the athlete, else opens where it was left, else on the sample park. */
export function useMapCamera(
  position: LatLon | null,
  samplePark: LatLon | null,
): { camera: Camera; loading: boolean; setCamera: (camera: Camera | null) => void } {
  const [chosen, setCamera] = useState<Camera | null>(null);
  const { camera: last, loading } = useLastCamera();
  const settled = useSettled(chosen, REMEMBER_AFTER_MS);
  useEffect(() => {
    if (settled) rememberCamera(settled);
  }, [settled]);

  const opening = useMemo(() => {
    if (position) return cameraOver(position, GROUND_SCALE.walk);
    return last ?? (samplePark ? cameraOver(samplePark, GROUND_SCALE.park) : WORLD);
  }, [position, last, samplePark]);
  return { camera: chosen ?? opening, loading, setCamera };
}
