/** x and y are fractions of the upright, unmirrored picture; z is on x's scale; visibility is 0 to 1. */
export type Landmark = readonly [x: number, y: number, z: number, visibility: number];

/** Metres from the middle of the hips, with y down and z away from the camera. */
export type WorldPoint = readonly [x: number, y: number, z: number];

/** One person's joints. Both lists are null when nobody is found. */
export interface Pose {
  readonly landmarks: readonly Landmark[] | null;
  readonly world: readonly WorldPoint[] | null;
}

/** The pipeline follows up to two people. Each keeps their seat when the frames change from one to the other. */
export type Seat = 0 | 1;

/** What a `PoseSource` reports for one camera frame. */
export interface PoseFrame extends Pose {
  /** Milliseconds on a monotonic clock. */
  readonly t: number;
  readonly width: number;
  readonly height: number;
  /** Mean luma from 0 to 1. Recordings have none, nor the fields below. */
  readonly brightness?: number;
  readonly seat?: Seat;
  /** Whoever is in the other seat, while the coach looks around. */
  readonly other?: Pose;
}
