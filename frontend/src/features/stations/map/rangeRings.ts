import type { Units } from '@ows/core/contract/settings';
import { LAND_MAX_ZOOM } from '@ows/core/stations/land';
import type { MapPin } from '@ows/core/stations/mapMessages';
import { scaleBar, type ScaleBar } from '@ows/core/stations/scale';
import { isOnScreen, toScreen, type ScreenPoint, type Viewport } from '@ows/core/stations/viewport';
import { t } from 'i18next';

export const SCALE_MAX_PX = 100;
const RINGS = [1, 2, 3, 4];

export function lengthOf({ value, unit }: ScaleBar, times = 1): string {
  return t(`units.short.${unit}`, { value: (times * value).toLocaleString('en') });
}

interface RangeRing extends ScreenPoint {
  readonly radius: number;
  readonly name: string;
}

/** With no streets to go by, rings around the athlete tell how far things are. */
export function rangeRings(view: Viewport, pins: readonly MapPin[], units: Units): RangeRing[] {
  const you = pins.find(({ kind }) => kind === 'you');
  if (!you || view.zoom < LAND_MAX_ZOOM) return [];
  const centre = toScreen(view, you);
  const step = scaleBar({ centre: you, zoom: view.zoom }, units, SCALE_MAX_PX);
  if (!isOnScreen(view, centre, RINGS.length * SCALE_MAX_PX)) return [];
  return RINGS.map((ring) => ({ ...centre, radius: ring * step.widthPx, name: lengthOf(step, ring) }));
}
