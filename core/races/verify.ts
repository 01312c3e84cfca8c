import type { RaceAttempt, RunStop, TrackPoint, UnverifiedReason, Visit } from '../contract/race';
import { legLengthsM, sum } from './course';
import {
  ARRIVAL_RADIUS_M,
  FASTEST_PACE_MS_PER_M,
  isAtStop,
  isPrecise,
  MANUAL_ARRIVAL_AFTER_MS,
  MANUAL_MS_PER_UNIT,
  MAX_TRACK_GAP_MS,
} from './rules';
import { checkpointsMs, isManualVisit, metEveryTarget, splitsOf, timesOf } from './splits';

type Progress = Pick<RaceAttempt, 'stops' | 'visits'>;
type Evidence = Progress & Pick<RaceAttempt, 'state' | 'track'>;

export type Verdict =
  { verified: true; totalMs: number; manual: boolean } | { verified: false; reason: UnverifiedReason };

/** Judges an attempt by its visits and track alone: no total or split that it states is read. */
export function verifyAttempt(attempt: Evidence): Verdict {
  const { totalMs } = timesOf(attempt);
  if (attempt.state !== 'finished' || totalMs === null || attempt.visits.length !== attempt.stops.length) {
    return { verified: false, reason: 'not-finished' };
  }
  const reason = firstFlaw(attempt, totalMs);
  if (reason) return { verified: false, reason };
  return { verified: true, totalMs, manual: attempt.visits.some(isManualVisit) };
}

/** False where nobody could have been this fast, whatever the track shows. */
export function hasPossibleTimes(progress: Progress): boolean {
  return !progress.visits.some(hasRushedManualTarget) && !isTooFast(progress);
}

function firstFlaw(attempt: Evidence, totalMs: number): UnverifiedReason | null {
  const { stops, visits, track } = attempt;
  const fixTimes = track.map((fix) => fix.t);
  if (!metEveryTarget(attempt)) return 'target-missed';
  if ([...steps(checkpointsMs(visits)), ...steps(fixTimes)].some((step) => step < 0)) {
    return 'times-out-of-order';
  }
  if (visits.some(hasRushedManualTarget)) return 'manual-too-fast';
  const duringRace = fixTimes.filter((t) => t <= totalMs);
  if (steps([...duringRace, totalMs]).some((gapMs) => gapMs > MAX_TRACK_GAP_MS)) return 'track-gap';
  if (!stops.every((stop, index) => wasReached(stop, visits[index], track))) return 'stop-not-reached';
  return isTooFast(attempt) ? 'pace-too-fast' : null;
}

/** Each time less the one before it, starting from zero. */
function steps(timesMs: readonly number[]): number[] {
  return timesMs.map((t, index) => t - (timesMs[index - 1] ?? 0));
}

function hasRushedManualTarget({ arrivedMs, efforts }: Visit): boolean {
  return efforts.some(
    ({ endedMs, manualAmount }, index) =>
      endedMs - (efforts[index - 1]?.endedMs ?? arrivedMs) < manualAmount * MANUAL_MS_PER_UNIT,
  );
}

function wasReached(stop: RunStop, visit: Visit | undefined, track: readonly TrackPoint[]): boolean {
  if (!visit) return false;
  const { arrivedMs } = visit;
  if (!visit.manualArrival) return track.some((fix) => fix.t === arrivedMs && isAtStop(fix, stop));
  const blindFromMs = arrivedMs - MANUAL_ARRIVAL_AFTER_MS;
  return blindFromMs > 0 && !track.some((fix) => fix.t >= blindFromMs && fix.t < arrivedMs && isPrecise(fix));
}

/**
 * Running time over the least distance that the legs allow. Exercise time cannot hide a bicycle, and the
 * track's length, which a GPS jump inflates, cannot fail a runner.
 */
function isTooFast(attempt: Progress): boolean {
  const leastM = sum(legLengthsM(attempt.stops).map((legM) => Math.max(0, legM - 2 * ARRIVAL_RADIUS_M)));
  const [, ...betweenStops] = splitsOf(attempt);
  return sum(betweenStops.map((split) => split.runMs)) < leastM * FASTEST_PACE_MS_PER_M;
}
