'worklet';

import { bufferPoint, type Picture } from './picture';
import { regionPoint, type Region } from './region';

/** Where each pixel of a crop comes from in the buffer: a start, a step a column and a step a row. */
interface Sampling {
  readonly x: number;
  readonly y: number;
  readonly columnX: number;
  readonly columnY: number;
  readonly rowX: number;
  readonly rowY: number;
  /** Just short of the last column and row, so that a sample's right and lower neighbours exist. */
  readonly maxX: number;
  readonly maxY: number;
}

/** Turning and mirroring are folded into the steps, so setting a frame upright costs nothing. */
export function samplingOf(picture: Picture, region: Region, size: number, reach = 1): Sampling {
  const at = (u: number, v: number): [number, number] => {
    const point = regionPoint(region, u, v);
    return bufferPoint(picture, point[0], point[1]);
  };
  const start = at(0, 0);
  const right = at(1, 0);
  const bottom = at(0, 1);
  return {
    x: start[0] - (reach - 1) / 2,
    y: start[1] - (reach - 1) / 2,
    columnX: (right[0] - start[0]) / size,
    columnY: (right[1] - start[1]) / size,
    rowX: (bottom[0] - start[0]) / size,
    rowY: (bottom[1] - start[1]) / size,
    maxX: picture.width - reach - 0.001,
    maxY: picture.height - reach - 0.001,
  };
}
