'worklet';

import type { ModelInput } from './models';
import { bufferPoint, type Picture } from './picture';
import { regionPoint, type Region } from './region';

/** Where each pixel of a crop comes from in the buffer: a start, a step a column and a step a row. */
export interface Sampling {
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
export function samplingOf(picture: Picture, region: Region, size: number): Sampling {
  const at = (u: number, v: number): [number, number] => {
    const point = regionPoint(region, u, v);
    return bufferPoint(picture, point[0], point[1]);
  };
  const start = at(0, 0);
  const right = at(1, 0);
  const bottom = at(0, 1);
  return {
    x: start[0],
    y: start[1],
    columnX: (right[0] - start[0]) / size,
    columnY: (right[1] - start[1]) / size,
    rowX: (bottom[0] - start[0]) / size,
    rowY: (bottom[1] - start[1]) / size,
    maxX: picture.width - 1.001,
    maxY: picture.height - 1.001,
  };
}

/** Bilinear cropping in JavaScript, for engines with a JIT. Hermes has none, so phones use `warp.ts`. */
export function cropInto(out: Float32Array, picture: Picture, region: Region, input: ModelInput): void {
  const { size, black, blackOutside } = input;
  const { x, y, columnX, columnY, rowX, rowY, maxX, maxY } = samplingOf(picture, region, size);
  const { bytes, stride } = picture;
  const pixels = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const lowByte = picture.blueFirst ? 2 : 0;
  const range = (1 - black) / 255;
  let written = 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const wantedX = x + row * rowX + column * columnX;
      const wantedY = y + row * rowY + column * columnY;
      const sourceX = wantedX < 0 ? 0 : wantedX > maxX ? maxX : wantedX;
      const sourceY = wantedY < 0 ? 0 : wantedY > maxY ? maxY : wantedY;
      const gain = blackOutside
        ? range * Math.max(0, 1 - Math.abs(wantedX - sourceX) - Math.abs(wantedY - sourceY))
        : range;
      const left = sourceX | 0;
      const top = sourceY | 0;
      const across = sourceX - left;
      const down = sourceY - top;
      const at = top * stride + left;
      const topLeft = pixels[at]!;
      const topRight = pixels[at + 1]!;
      const bottomLeft = pixels[at + stride]!;
      const bottomRight = pixels[at + stride + 1]!;
      const ofBottomRight = across * down * gain;
      const ofTopRight = across * gain - ofBottomRight;
      const ofBottomLeft = down * gain - ofBottomRight;
      const ofTopLeft = gain - ofTopRight - ofBottomLeft - ofBottomRight;
      for (let shift = 0, channel = lowByte; shift < 24; shift += 8, channel += 1 - lowByte) {
        const upper = ((topLeft >> shift) & 255) * ofTopLeft + ((topRight >> shift) & 255) * ofTopRight;
        const lower =
          ((bottomLeft >> shift) & 255) * ofBottomLeft + ((bottomRight >> shift) & 255) * ofBottomRight;
        out[written + channel] = upper + lower + black;
      }
      written += 3;
    }
  }
}
