import type { Units } from '../contract/settings';
import { metresPerPx, type Camera } from './viewport';

export interface ScaleBar {
  readonly widthPx: number;
  readonly value: number;
  readonly unit: 'm' | 'km' | 'ft' | 'mi';
}

const METRES_IN = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 } as const;
const SMALL_AND_LARGE = { metric: ['m', 'km'], imperial: ['ft', 'mi'] } as const;

/** The longest bar within `maxPx` whose length is 1, 2 or 5 times a power of ten. */
export function scaleBar(camera: Camera, units: Units, maxPx: number): ScaleBar {
  const maxM = metresPerPx(camera) * maxPx;
  const [small, large] = SMALL_AND_LARGE[units];
  const unit = maxM >= METRES_IN[large] ? large : small;
  const most = maxM / METRES_IN[unit];
  const power = 10 ** Math.floor(Math.log10(most));
  const value = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { widthPx: (maxPx * value) / most, value, unit };
}
