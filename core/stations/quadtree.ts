import { GRID_SIZE, type StationColumns } from './grid';

/** A square of the grid and the rows inside it, `start` up to `end`. */
export interface Square {
  readonly left: number;
  readonly top: number;
  readonly side: number;
  readonly start: number;
  readonly end: number;
}

export function wholeWorld(columns: StationColumns): Square {
  return { left: 0, top: 0, side: GRID_SIZE, start: 0, end: columns.x.length };
}

/** The first row whose value reaches `limit`, where all rows below the limit come first. */
function firstAtLeast(column: Uint32Array, limit: number, start: number, end: number): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (column[middle]! < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The quarters of a square that hold any rows. */
export function quartersOf({ x, y }: StationColumns, { left, top, side, start, end }: Square): Square[] {
  const half = side / 2;
  const south = firstAtLeast(y, top + half, start, end);
  const northEast = firstAtLeast(x, left + half, start, south);
  const southEast = firstAtLeast(x, left + half, south, end);
  const quarters: Square[] = [];
  if (start < northEast) quarters.push({ left, top, side: half, start, end: northEast });
  if (northEast < south) quarters.push({ left: left + half, top, side: half, start: northEast, end: south });
  if (south < southEast) quarters.push({ left, top: top + half, side: half, start: south, end: southEast });
  if (southEast < end)
    quarters.push({ left: left + half, top: top + half, side: half, start: southEast, end });
  return quarters;
}
