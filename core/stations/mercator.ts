import { wrapLon, type LatLon } from './geo';

/** Web Mercator stops here, which makes the world a square. */
export const MAX_LAT = 85.051129;

/** A place on the Web Mercator square: 0 to 1 from west to east, and from north to south. */
export interface WorldPoint {
  readonly x: number;
  readonly y: number;
}

export function toWorld({ lat, lon }: LatLon): WorldPoint {
  const sine = Math.sin((Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * Math.PI) / 180);
  return { x: (wrapLon(lon) + 180) / 360, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function fromWorld({ x, y }: WorldPoint): LatLon {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: wrapLon(x * 360 - 180),
  };
}
