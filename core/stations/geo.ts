export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function distanceM(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const [fromLat, toLat, lonStep] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS];
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** A longitude brought into -180 up to 180. */
export function wrapLon(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** The point some metres north and east of another. Exact enough within a city. */
export function offsetBy(from: LatLon, northM: number, eastM: number): LatLon {
  const degreesPerMetre = 1 / (EARTH_RADIUS_M * RADIANS);
  return {
    lat: from.lat + northM * degreesPerMetre,
    lon: wrapLon(from.lon + (eastM * degreesPerMetre) / Math.cos(from.lat * RADIANS)),
  };
}
