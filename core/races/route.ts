import type { RaceAttempt, TrackPoint } from '../contract/race';
import { believedFixes } from './odometer';

/** The route from the first stop to the last. What comes before it may lead to the athlete's door. */
export function publicRoute({ track, visits }: Pick<RaceAttempt, 'track' | 'visits'>): TrackPoint[] {
  const [first, last] = [visits[0], visits.at(-1)];
  if (!first || !last) return [];
  return believedFixes(track).filter(({ t }) => t >= first.arrivedMs && t <= last.arrivedMs);
}
