import type { TrackPoint } from '../contract/race';
import { distanceM, type LatLon } from '../stations/geo';

export const ARRIVAL_RADIUS_M = 30;
const PRECISE_ACCURACY_M = 25;
export const MANUAL_ARRIVAL_AFTER_MS = 60_000;
/** For each rep, or second of a hold, that is entered by hand. */
export const MANUAL_MS_PER_UNIT = 1000;
export const MAX_TRACK_GAP_MS = 120_000;
/** 2:30 a kilometre. */
export const FASTEST_PACE_MS_PER_M = 150;

export function isPrecise(fix: Pick<TrackPoint, 'accuracyM'>): boolean {
  return fix.accuracyM !== null && fix.accuracyM <= PRECISE_ACCURACY_M;
}

export function isAtStop(fix: Omit<TrackPoint, 't'>, stop: LatLon): boolean {
  return isPrecise(fix) && distanceM(fix, stop) <= ARRIVAL_RADIUS_M;
}
