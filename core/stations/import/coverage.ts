import type { LatLon } from '../geo';
import type { Coverage } from './types';

/** Squares of these sides in degrees are asked in turn, until one holds another station. */
const SQUARES = [0.1, 0.5, 2.5, 360];
const MARGIN_DEGREES = 0.02;

function tally(points: readonly LatLon[], side: number): (point: LatLon) => number {
  const keyOf = ({ lat, lon }: LatLon): number =>
    Math.floor((lat + 90) / side) * 10_000 + Math.floor((lon + 180) / side);
  const counts = new Map<number, number>();
  for (const point of points) counts.set(keyOf(point), (counts.get(keyOf(point)) ?? 0) + 1);
  return (point) => counts.get(keyOf(point)) ?? 0;
}

/**
 * A list does not say what area it is for. It is taken to cover a missing station that lies within its extent and
 * most of whose neighbours it does list: the box around one country takes in much of the next.
 */
export function coverageOfList(listed: readonly LatLon[], missing: readonly LatLon[]): Coverage {
  const isWithin = (['lat', 'lon'] as const).map((axis) => {
    const least = listed.reduce((low, point) => Math.min(low, point[axis]), Infinity) - MARGIN_DEGREES;
    const most = listed.reduce((high, point) => Math.max(high, point[axis]), -Infinity) + MARGIN_DEGREES;
    return (point: LatLon) => point[axis] >= least && point[axis] <= most;
  });
  const squares = SQUARES.map((side) => ({ listedAt: tally(listed, side), missingAt: tally(missing, side) }));
  return (point) => {
    const votes = squares.map(({ listedAt, missingAt }) => ({
      for: listedAt(point),
      against: missingAt(point) - 1,
    }));
    const vote = votes.find((square) => square.for + square.against > 0);
    return isWithin.every((test) => test(point)) && vote !== undefined && vote.for > vote.against;
  };
}

const CELLS_A_DEGREE = 100;
const CELLS_ACROSS = 360 * CELLS_A_DEGREE;
/** A straight border leaves six of the nine cells around a point filled. */
const FILLED_AROUND = 7;

/** The ground that an extract has nodes on, to about a kilometre. Its header's box takes in its neighbours too. */
export class MappedGround {
  private readonly rows = new Map<number, Uint8Array>();

  add({ lat, lon }: LatLon): void {
    const [row, column] = [Math.floor(lat * CELLS_A_DEGREE), Math.floor((lon + 180) * CELLS_A_DEGREE)];
    let bits = this.rows.get(row);
    if (!bits) this.rows.set(row, (bits = new Uint8Array(CELLS_ACROSS / 8 + 1)));
    bits[column >> 3]! |= 1 << (column & 7);
  }

  readonly covers: Coverage = ({ lat, lon }) => {
    const [row, column] = [Math.floor(lat * CELLS_A_DEGREE), Math.floor((lon + 180) * CELLS_A_DEGREE)];
    let filled = 0;
    for (const north of [-1, 0, 1]) {
      for (const east of [column - 1, column, column + 1])
        filled += ((this.rows.get(row + north)?.[east >> 3] ?? 0) >> (east & 7)) & 1;
    }
    return filled >= FILLED_AROUND;
  };
}
