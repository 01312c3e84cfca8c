import { distanceM, wrapLon, type LatLon } from '../geo';
import { isUsable, readPosition } from './degrees';
import type { Reading } from './types';

/** The middle of a longer line, such as a trail around a lake, is not on it. */
const MAX_OUTLINE_RADIUS_M = 75;
const MAX_DEPTH = 8;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readPair(lon: unknown, lat: unknown): Reading {
  if (typeof lon === 'number' && typeof lat === 'number') return { lat, lon };
  const text = (value: unknown): string =>
    typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  return readPosition(text(lat), text(lon));
}

function verticesOf(part: unknown, depth = 0): Reading[] {
  if (depth > MAX_DEPTH) return [];
  if (isRecord(part)) return verticesOf(part.coordinates ?? part.geometries, depth + 1);
  if (!Array.isArray(part) || part.length === 0) return [];
  if (typeof part[0] !== 'object') return [readPair(part[0], part[1])];
  return part.flatMap((inner) => verticesOf(inner, depth + 1));
}

/** The middle of the box around some points, also across the antimeridian. */
export function middleOf(points: readonly LatLon[]): LatLon {
  const first = points[0]!;
  let [south, north, west, east] = [first.lat, first.lat, 0, 0];
  for (const { lat, lon } of points) {
    const eastOfFirst = wrapLon(lon - first.lon);
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    [west, east] = [Math.min(west, eastOfFirst), Math.max(east, eastOfFirst)];
  }
  return { lat: (south + north) / 2, lon: wrapLon(first.lon + (west + east) / 2) };
}

/**
 * Where the pin of a GeoJSON geometry goes: the middle of an area, or the start of anything long or scattered.
 * OpenStreetMap draws an area as a closed line, and some exports leave it so.
 */
export function pinOf(geometry: Record<string, unknown>, closedLineIsArea: boolean): Reading {
  const vertices = verticesOf(geometry);
  const usable = vertices.filter(isUsable);
  const [first] = usable;
  if (!first || usable.length < vertices.length)
    return vertices.find((vertex) => !isUsable(vertex)) ?? { problem: 'no position' };
  const { type, coordinates } = geometry;
  const isOneArea =
    type === 'Polygon' ||
    (type === 'MultiPolygon' && Array.isArray(coordinates) && coordinates.length === 1) ||
    (closedLineIsArea && distanceM(first, usable.at(-1)!) === 0);
  const middle = middleOf(usable);
  return isOneArea || usable.every((vertex) => distanceM(vertex, middle) <= MAX_OUTLINE_RADIUS_M)
    ? middle
    : first;
}
