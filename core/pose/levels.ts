'worklet';

import type { Picture } from './picture';
import type { Region } from './region';
import { samplingOf } from './sampling';

/** A crop's bytes become `(byte - low) * gain`, kept within 0 to 255. */
interface Levels {
  readonly low: number;
  readonly gain: number;
  /** Pixels between the four that make a sample. Further apart they share no grain, so it averages out. */
  readonly reach: number;
}

const GRID = 16;
/** A lamp, or the sun on a bar, must not decide how dark the picture is. */
const OUTLIER_SHARE = 0.01;
/** Spans from the darkest to the lightest byte. A `full` one is left alone, and a `flat` one gets all the help. */
const SPAN = { full: 128, flat: 80, stretched: 220 };
/** Beyond this there is only the sensor's noise to find. */
const MOST_GAIN = 8;
const GRAINY_UNDER = 64;

/** Stretches what dusk or glare has flattened. It goes by the region alone, since the sky may still be light. */
export function levelsOf(picture: Picture, region: Region): Levels {
  const { x, y, columnX, columnY, rowX, rowY, maxX, maxY } = samplingOf(picture, region, GRID);
  const { bytes, stride } = picture;
  const counts = new Uint16Array(256);
  let total = 0;
  for (let row = 0.5; row < GRID; row++) {
    for (let column = 0.5; column < GRID; column++) {
      const sourceX = x + row * rowX + column * columnX;
      const sourceY = y + row * rowY + column * columnY;
      if (sourceX < 0 || sourceX > maxX || sourceY < 0 || sourceY > maxY) continue;
      const at = ((sourceY | 0) * stride + (sourceX | 0)) * 4;
      counts[bytes[at]!]!++;
      counts[bytes[at + 1]!]!++;
      counts[bytes[at + 2]!]!++;
      total += 3;
    }
  }
  let low = 0;
  let high = 255;
  for (let under = counts[low]!; under <= OUTLIER_SHARE * total && low < 255;) under += counts[++low]!;
  for (let over = counts[high]!; over <= OUTLIER_SHARE * total && high > low;) over += counts[--high]!;

  const span = high - low;
  if (span >= SPAN.full || span === 0) return { low: 0, gain: 1, reach: 1 };
  // The help fades in, so that a scene near the limit does not flicker.
  const help = Math.min(1, (SPAN.full - span) / (SPAN.full - SPAN.flat));
  const gain = 1 + help * (Math.min(MOST_GAIN, SPAN.stretched / span) - 1);
  const middle = (low + high) / 2;
  return {
    low: middle - (middle + help * (127.5 - middle)) / gain,
    gain,
    reach: high < GRAINY_UNDER ? 2 : 1,
  };
}
