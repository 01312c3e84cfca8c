import { distanceM, EARTH_RADIUS_M, type LatLon, wrapLon } from '../../geo';

export type Line = readonly LatLon[];

const METRES_A_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** Each step of a line as metres east and north of a point, from its start and to its end. */
function stepsAround(centre: LatLon, line: Line): [x1: number, y1: number, x2: number, y2: number][] {
  const eastScale = METRES_A_DEGREE * Math.cos((centre.lat * Math.PI) / 180);
  const points = line.map(
    ({ lat, lon }) => [wrapLon(lon - centre.lon) * eastScale, (lat - centre.lat) * METRES_A_DEGREE] as const,
  );
  return points.slice(1).map((end, index) => [...points[index]!, ...end]);
}

export function lengthOf(line: Line): number {
  return line.slice(1).reduce((sum, point, index) => sum + distanceM(line[index]!, point), 0);
}

/** How far a point is from some lines, and how far along them, end to end, it is closest. */
export function closestOn(lines: readonly Line[], point: LatLon): { apartM: number; alongM: number } {
  let closest = { apartM: Infinity, alongM: 0 };
  let travelled = 0;
  for (const [x1, y1, x2, y2] of lines.flatMap((line) => stepsAround(point, line))) {
    const length = Math.hypot(x2 - x1, y2 - y1);
    const share =
      length === 0 ? 0 : Math.max(0, Math.min(1, -(x1 * (x2 - x1) + y1 * (y2 - y1)) / length ** 2));
    const apartM = Math.hypot(x1 + share * (x2 - x1), y1 + share * (y2 - y1));
    if (apartM < closest.apartM) closest = { apartM, alongM: travelled + share * length };
    travelled += length;
  }
  return closest;
}

/** The lines may be the pieces of an outline in any order. */
export function encloses(lines: readonly Line[], point: LatLon): boolean {
  const crossings = lines
    .flatMap((line) => stepsAround(point, line))
    .filter(([x1, y1, x2, y2]) => y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0);
  return crossings.length % 2 === 1;
}

/** A route's ways point either way. This turns each so that it leads on from the one before. */
export function headToTail(lines: readonly Line[]): Line[] {
  const drawn = lines.filter((line) => line.length > 1);
  const turned: Line[] = [];
  for (const line of drawn) {
    const [head, tail, before, next] = [line[0]!, line.at(-1)!, turned.at(-1)?.at(-1), drawn[1]];
    const toNext = (end: LatLon): number =>
      next ? Math.min(distanceM(end, next[0]!), distanceM(end, next.at(-1)!)) : 0;
    const isBackwards = before
      ? distanceM(before, tail) < distanceM(before, head)
      : toNext(head) < toNext(tail);
    turned.push(isBackwards ? [...line].reverse() : line);
  }
  return turned;
}
