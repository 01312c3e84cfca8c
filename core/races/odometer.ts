import * as z from 'zod';
import { trackPointSchema, type TrackPoint } from '../contract/race';
import { distanceM } from '../stations/geo';
import { isPrecise } from './rules';

const SPRINT_M_PER_S = 10;
/** How far an honest fix scatters from one second to the next. */
const SCATTER_M = 10;
/** Movement under this, or under the fix's own accuracy, is noise until it adds up. */
const MIN_STEP_M = 5;
/** Fixes that agree with each other for this long are where the athlete really is. */
const BELIEVE_JUMP_AFTER_MS = 4000;

/** Follows the athlete through noisy fixes in constant space. */
export const odometerSchema = z.object({
  /** The latest fix that was believed. */
  position: trackPointSchema.nullable(),
  /** The point up to which distance has been counted. */
  countedTo: trackPointSchema.nullable(),
  /** A run of fixes that no runner could have reached from the position. */
  jump: z.object({ first: trackPointSchema, last: trackPointSchema }).nullable(),
});
export type Odometer = z.infer<typeof odometerSchema>;

export const NEW_ODOMETER: Odometer = { position: null, countedTo: null, jump: null };

export interface OdometerStep {
  readonly odometer: Odometer;
  readonly believed: boolean;
  readonly addedM: number;
}

function isReachable(from: TrackPoint, to: TrackPoint): boolean {
  return distanceM(from, to) <= SCATTER_M + (SPRINT_M_PER_S * (to.t - from.t)) / 1000;
}

/** The last few metres, which have not yet added up to a step. */
export function uncountedM({ countedTo, position }: Odometer): number {
  return countedTo && position ? distanceM(countedTo, position) : 0;
}

/** Takes fixes in time order. A stretch without precise fixes, such as a tunnel, counts as a straight line. */
export function advanceOdometer(odometer: Odometer, fix: TrackPoint): OdometerStep {
  const doubt = (jump: Odometer['jump']): OdometerStep => ({
    odometer: { ...odometer, jump },
    believed: false,
    addedM: 0,
  });
  const believe = (countedTo: TrackPoint, addedM: number): OdometerStep => ({
    odometer: { position: fix, countedTo, jump: null },
    believed: true,
    addedM,
  });
  const { position, countedTo, jump } = odometer;
  if (!isPrecise(fix)) return doubt(jump);
  if (!position || !countedTo) return believe(fix, 0);

  // Checked first: given enough time any jump looks reachable, and would then count as distance.
  if (jump && isReachable(jump.last, fix) && distanceM(jump.last, fix) < distanceM(position, fix)) {
    if (fix.t - jump.first.t < BELIEVE_JUMP_AFTER_MS) return doubt({ first: jump.first, last: fix });
    return believe(fix, uncountedM(odometer) + distanceM(jump.first, fix));
  }
  if (!isReachable(position, fix)) return doubt({ first: fix, last: fix });

  const stepM = distanceM(countedTo, fix);
  return stepM < Math.max(MIN_STEP_M, fix.accuracyM ?? 0) ? believe(countedTo, 0) : believe(fix, stepM);
}

/** The fixes worth drawing or exporting: the track without its jumps and imprecise fixes. */
export function believedFixes(track: readonly TrackPoint[]): TrackPoint[] {
  let odometer = NEW_ODOMETER;
  return track.filter((fix) => {
    const step = advanceOdometer(odometer, fix);
    odometer = step.odometer;
    return step.believed;
  });
}
