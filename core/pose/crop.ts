import { levelsOf } from './levels';
import type { ModelInput } from './models';
import type { Picture } from './picture';
import type { Region } from './region';
import { samplingOf } from './sampling';

/** Bilinear cropping in JavaScript, for engines with a JIT. Hermes has none, so phones use `warp.ts`. */
export function cropInto(out: Float32Array, picture: Picture, region: Region, input: ModelInput): void {
  const { size, black, blackOutside } = input;
  const { low, gain, reach } = levelsOf(picture, region);
  const { x, y, columnX, columnY, rowX, rowY, maxX, maxY } = samplingOf(picture, region, size, reach);
  const { bytes, stride } = picture;
  const pixels = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const lowByte = picture.blueFirst ? 2 : 0;
  const range = (1 - black) / 255;
  const inset = (reach - 1) / 2;
  const below = stride * reach;
  let written = 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const wantedX = x + row * rowX + column * columnX;
      const wantedY = y + row * rowY + column * columnY;
      const sourceX = wantedX < 0 ? 0 : wantedX > maxX ? maxX : wantedX;
      const sourceY = wantedY < 0 ? 0 : wantedY > maxY ? maxY : wantedY;
      const scale = blackOutside
        ? range * Math.max(0, 1 - Math.abs(wantedX - sourceX) - Math.abs(wantedY - sourceY))
        : range;
      const left = sourceX | 0;
      const top = sourceY | 0;
      const across = (sourceX - left + inset) / reach;
      const down = (sourceY - top + inset) / reach;
      const at = top * stride + left;
      const topLeft = pixels[at]!;
      const topRight = pixels[at + reach]!;
      const bottomLeft = pixels[at + below]!;
      const bottomRight = pixels[at + below + reach]!;
      const ofBottomRight = across * down;
      const ofTopRight = across - ofBottomRight;
      const ofBottomLeft = down - ofBottomRight;
      const ofTopLeft = 1 - ofTopRight - ofBottomLeft - ofBottomRight;
      for (let shift = 0, channel = lowByte; shift < 24; shift += 8, channel += 1 - lowByte) {
        const upper = ((topLeft >> shift) & 255) * ofTopLeft + ((topRight >> shift) & 255) * ofTopRight;
        const lower =
          ((bottomLeft >> shift) & 255) * ofBottomLeft + ((bottomRight >> shift) & 255) * ofBottomRight;
        const level = (upper + lower - low) * gain;
        out[written + channel] = (level < 0 ? 0 : level > 255 ? 255 : level) * scale + black;
      }
      written += 3;
    }
  }
}
