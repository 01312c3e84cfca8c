import type { LatLon } from './geo';
import { fromWorld, toWorld } from './mercator';

/** The world is 2^26 cells wide: 0.6 m at the equator, and a Z-order key still fits a double. */
const GRID_BITS = 26;
export const GRID_SIZE = 2 ** GRID_BITS;

export interface GridCell {
  readonly x: number;
  readonly y: number;
}

/**
 * Stations as parallel columns, in ascending `zOrder`. Every quadtree square is then one run of rows,
 * so the columns are their own spatial index and nothing has to be built after loading them.
 */
export interface StationColumns {
  readonly x: Uint32Array;
  readonly y: Uint32Array;
}

function toCellIndex(share: number): number {
  return Math.max(0, Math.min(GRID_SIZE - 1, Math.floor(share * GRID_SIZE)));
}

export function toCell(position: LatLon): GridCell {
  const { x, y } = toWorld(position);
  return { x: toCellIndex(x), y: toCellIndex(y) };
}

/** The middle of a cell. */
export function fromCell({ x, y }: GridCell): LatLon {
  return fromWorld({ x: (x + 0.5) / GRID_SIZE, y: (y + 0.5) / GRID_SIZE });
}

/** Moves each of 13 bits to twice its place. */
function spread(bits: number): number {
  let wide = (bits | (bits << 8)) & 0x00ff00ff;
  wide = (wide | (wide << 4)) & 0x0f0f0f0f;
  wide = (wide | (wide << 2)) & 0x33333333;
  return (wide | (wide << 1)) & 0x55555555;
}

/** The bits of y and x interleaved, y first. */
export function zOrder({ x, y }: GridCell): number {
  const high = (spread(y >>> 13) << 1) | spread(x >>> 13);
  const low = (spread(y & 0x1fff) << 1) | spread(x & 0x1fff);
  return high * GRID_SIZE + low;
}
