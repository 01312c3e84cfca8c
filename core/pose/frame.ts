/** x and y are fractions of the upright, unmirrored picture; z is on x's scale; visibility is 0 to 1. */
export type Landmark = readonly [x: number, y: number, z: number, visibility: number];

/** Metres from the middle of the hips, with y down and z away from the camera. */
export type WorldPoint = readonly [x: number, y: number, z: number];

/** What a `PoseSource` reports for one camera frame. Both point lists are null when nobody is found. */
export interface PoseFrame {
  /** Milliseconds on a monotonic clock. */
  readonly t: number;
  readonly width: number;
  readonly height: number;
  readonly landmarks: readonly Landmark[] | null;
  readonly world: readonly WorldPoint[] | null;
  /** Mean luma from 0 to 1. Recordings have none. */
  readonly brightness?: number;
}
