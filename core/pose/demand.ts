/** What the coach asks of the camera after each frame. */
export interface PoseDemand {
  /** How long after that frame the next one is needed. At 0 it is needed at once, and as fast as can be. */
  readonly restMs: number;
  /** The tracked person has not shown themselves to be the athlete, so others deserve a look. */
  readonly lookAround: boolean;
}

export const EVERY_FRAME: PoseDemand = { restMs: 0, lookAround: false };
