'worklet';

/** A camera buffer of four bytes a pixel, as the camera delivered it. */
export interface Picture {
  readonly bytes: Uint8Array;
  readonly width: number;
  readonly height: number;
  /** Pixels from one row to the next, padding included. */
  readonly stride: number;
  /** BGRA rather than RGBA. */
  readonly blueFirst: boolean;
  /** Clockwise quarter turns that set it upright, after undoing the mirroring. */
  readonly turns: 0 | 1 | 2 | 3;
  readonly mirrored: boolean;
}

export interface Extent {
  readonly width: number;
  readonly height: number;
}

export function uprightRgba(bytes: Uint8Array, width: number, height: number): Picture {
  return { bytes, width, height, stride: width, blueFirst: false, turns: 0, mirrored: false };
}

export function uprightExtent({ width, height, turns }: Picture): Extent {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a point of the upright, unmirrored picture lies in the buffer. */
export function bufferPoint(picture: Picture, x: number, y: number): [x: number, y: number] {
  const right = picture.width - 1;
  const bottom = picture.height - 1;
  const bufferX = [x, y, right - x, right - y][picture.turns]!;
  const bufferY = [y, bottom - x, bottom - y, x][picture.turns]!;
  return [picture.mirrored ? right - bufferX : bufferX, bufferY];
}

const LUMA_GRID = 16;

/** Mean luma from 0 to 1, on a sparse grid. */
export function meanLuma({ bytes, width, height, stride, blueFirst }: Picture): number {
  const red = blueFirst ? 2 : 0;
  let sum = 0;
  for (let row = 0.5; row < LUMA_GRID; row++) {
    const rowStart = Math.floor((row * height) / LUMA_GRID) * stride;
    for (let column = 0.5; column < LUMA_GRID; column++) {
      const at = (rowStart + Math.floor((column * width) / LUMA_GRID)) * 4;
      sum += 0.299 * bytes[at + red]! + 0.587 * bytes[at + 1]! + 0.114 * bytes[at + 2 - red]!;
    }
  }
  return sum / (255 * LUMA_GRID * LUMA_GRID);
}
