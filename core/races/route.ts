import type { RaceAttempt, TrackPoint } from '../contract/race';
import type { LatLon } from '../stations/geo';
import { toWorld } from '../stations/mercator';
import { believedFixes } from './odometer';

/** The route from the first stop to the last. What comes before it may lead to the athlete's door. */
export function publicRoute({ track, visits }: Pick<RaceAttempt, 'track' | 'visits'>): TrackPoint[] {
  const [first, last] = [visits[0], visits.at(-1)];
  if (!first || !last) return [];
  return believedFixes(track).filter(({ t }) => t >= first.arrivedMs && t <= last.arrivedMs);
}

export interface Box {
  readonly width: number;
  readonly height: number;
  readonly margin: number;
}

/** A projection, north up, that centres these places in the box as large as they fit. */
export function fitToBox(places: readonly LatLon[], box: Box): (place: LatLon) => { x: number; y: number } {
  // Longitudes count from the first place, so that a route across the antimeridian stays in one piece.
  const firstLon = places[0]?.lon ?? 0;
  const flat = ({ lat, lon }: LatLon): { x: number; y: number } => toWorld({ lat, lon: lon - firstLon });
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of places.map(flat)) {
    [left, top, right, bottom] = [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x),
      Math.max(bottom, y),
    ];
  }
  const fit = Math.min(
    (box.width - 2 * box.margin) / (right - left),
    (box.height - 2 * box.margin) / (bottom - top),
  );
  const scale = Number.isFinite(fit) ? fit : 0;
  return (place) => {
    const { x, y } = flat(place);
    return {
      x: box.width / 2 + (x - (left + right) / 2) * scale,
      y: box.height / 2 + (y - (top + bottom) / 2) * scale,
    };
  };
}
