import type { Station } from '../contract/station';
import { distanceM, type LatLon } from './geo';
import { GRID_SIZE } from './grid';
import type { StationLayer } from './layers';
import { toWorld, type WorldPoint } from './mercator';
import { quartersOf, wholeWorld, type Square } from './quadtree';
import { shortWay } from './viewport';

export interface NearbyStation {
  readonly station: Station;
  readonly distanceM: number;
}

/** A square with this few rows is read row by row. */
const LEAF_ROWS = 8;

interface Candidate {
  readonly layer: StationLayer;
  readonly row: number;
  readonly farness: number;
}

/** Latitude in radians at a y of the world square. */
function latitudeAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
}

/** The haversine of the least angle from a point to anywhere in a square, which sorts like distance. */
function farnessFrom(origin: WorldPoint): (left: number, top: number, side: number) => number {
  const lat = latitudeAt(origin.y);
  const [sine, cosine] = [Math.sin(lat), Math.cos(lat)];
  return (left, top, side) => {
    const gap = Math.abs(shortWay((left + side / 2) / GRID_SIZE - origin.x)) - side / 2 / GRID_SIZE;
    const lonGap = Math.max(0, gap) * 2 * Math.PI;
    const across = cosine * Math.sin(lonGap / 2) ** 2;
    const toLatitude = (other: number): number => Math.sin((other - lat) / 2) ** 2 + across * Math.cos(other);
    const north = latitudeAt(top / GRID_SIZE);
    if (side === 0) return toLatitude(north);
    const south = latitudeAt((top + side) / GRID_SIZE);
    // Along the nearer edge, the closest point lies poleward of the origin's own latitude.
    const closest = Math.atan2(sine, cosine * Math.cos(lonGap));
    return closest > south && closest < north
      ? toLatitude(closest)
      : Math.min(toLatitude(north), toLatitude(south));
  };
}

/** The stations closest to a point over the Earth's surface, nearest first. */
export function nearestStations(
  layers: readonly StationLayer[],
  from: LatLon,
  limit: number,
): NearbyStation[] {
  const farness = farnessFrom(toWorld(from));
  const best: Candidate[] = [];
  const worst = (): number => best[limit - 1]?.farness ?? Infinity;

  const consider = (layer: StationLayer, row: number): void => {
    const candidate = { layer, row, farness: farness(layer.x[row]! + 0.5, layer.y[row]! + 0.5, 0) };
    if (candidate.farness >= worst()) return;
    let place = best.length;
    while (place > 0 && best[place - 1]!.farness > candidate.farness) place--;
    best.splice(place, 0, candidate);
    best.length = Math.min(best.length, limit);
  };

  const search = (layer: StationLayer, square: Square): void => {
    if (square.end - square.start <= LEAF_ROWS || square.side === 1) {
      for (let row = square.start; row < square.end; row++) consider(layer, row);
      return;
    }
    quartersOf(layer, square)
      .map((quarter) => ({ quarter, least: farness(quarter.left, quarter.top, quarter.side) }))
      .sort((a, b) => a.least - b.least)
      .forEach(({ quarter, least }) => least < worst() && search(layer, quarter));
  };

  layers.forEach((layer) => search(layer, wholeWorld(layer)));
  return best
    .map(({ layer, row }) => layer.stationAt(row))
    .map((station) => ({ station, distanceM: distanceM(from, station) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
