'worklet';

import type { Seat } from './frame';

/** What the coach asks of the camera after each frame. */
export interface PoseDemand {
  /** How long after that frame the next one is needed. At 0 it is needed at once, and as fast as can be. */
  readonly restMs: number;
  /** The athlete is waiting or holding, so a picture that has not changed needs no run of the model. */
  readonly atRest: boolean;
  /** Nobody has shown themselves to be the athlete yet, so a second person is worth finding and following. */
  readonly lookAround: boolean;
  /** Which of the two followed people the frames should be about. */
  readonly seat: Seat;
}

export const EVERY_FRAME: PoseDemand = { restMs: 0, atRest: false, lookAround: false, seat: 0 };

/** Whether a camera frame at `t` is wanted, when the last one to be used was at `lastT`. */
export function isDue(demand: PoseDemand, lastT: number, t: number): boolean {
  return t - lastT >= demand.restMs;
}
