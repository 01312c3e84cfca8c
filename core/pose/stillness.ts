'worklet';

import { levelsOf } from './levels';
import type { Picture } from './picture';
import type { Region } from './region';
import { samplingOf } from './sampling';

/** A cell is about 7 cm of the body, and the mean of four pixels, which averages out grain. */
const GRID = 32;
const SAMPLES = 2 * GRID;
/** In bytes of the crop as the model would get it, so that dusk hides no movement. */
const CELL_CHANGE = 14;
/** Cells that may have changed, and for how long. A sway's allowance runs down, and then only grain's is left. */
const SWAY = { cells: 40, forMs: 1000 };
const GRAIN = { cells: 5, forMs: 3000 };

/** A coarse copy of the crop that the model last read. */
export interface Thumbnail {
  readonly region: Region;
  readonly t: number;
  readonly cells: Uint16Array;
}

function cellsOf(picture: Picture, region: Region): Uint16Array {
  const { x, y, columnX, columnY, rowX, rowY, maxX, maxY } = samplingOf(picture, region, SAMPLES);
  const { bytes, stride } = picture;
  const cells = new Uint16Array(GRID * GRID);
  for (let row = 0; row < SAMPLES; row++) {
    for (let column = 0; column < SAMPLES; column++) {
      const sourceX = x + row * rowX + column * columnX;
      const sourceY = y + row * rowY + column * columnY;
      if (sourceX < 0 || sourceX > maxX || sourceY < 0 || sourceY > maxY) continue;
      // Green is most of the brightness, and the second byte in either order.
      cells[(row >> 1) * GRID + (column >> 1)]! += bytes[((sourceY | 0) * stride + (sourceX | 0)) * 4 + 1]!;
    }
  }
  return cells;
}

export function thumbnailOf(picture: Picture, region: Region, t: number): Thumbnail {
  return { region, t, cells: cellsOf(picture, region) };
}

/** Whether the model would only say again what it said of the thumbnail's frame. */
export function looksTheSame(before: Thumbnail, picture: Picture, t: number): boolean {
  const cells = cellsOf(picture, before.region);
  const least = (4 * CELL_CHANGE) / levelsOf(picture, before.region).gain;
  let changed = 0;
  for (let at = 0; at < cells.length; at++) if (Math.abs(cells[at]! - before.cells[at]!) > least) changed++;
  const ageMs = t - before.t;
  return changed < Math.max(SWAY.cells * (1 - ageMs / SWAY.forMs), ageMs < GRAIN.forMs ? GRAIN.cells : 0);
}
