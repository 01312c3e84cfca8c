import type { Landmark, PoseFrame, WorldPoint } from '../pose/frame';
import { Joint, JOINT_COUNT, type JointIndex } from '../pose/joints';

/** Paired joints, by the left one's number. The right one is the next. */
export const Pair = {
  ear: Joint.leftEar,
  mouth: Joint.leftMouth,
  shoulder: Joint.leftShoulder,
  elbow: Joint.leftElbow,
  wrist: Joint.leftWrist,
  hip: Joint.leftHip,
  knee: Joint.leftKnee,
  ankle: Joint.leftAnkle,
  heel: Joint.leftHeel,
  toe: Joint.leftToe,
} as const;
export type PairName = keyof typeof Pair;

/** The athlete's own sides. */
export const LEFT = 0;
export const RIGHT = 1;
export type Side = typeof LEFT | typeof RIGHT;

export const jointsOf = (pair: number): JointIndex[] => [pair + LEFT, pair + RIGHT] as JointIndex[];

export type View = 'front' | 'side';

const MIN_CONFIDENCE = 0.5;
export const DEGREES = 180 / Math.PI;
const VIEW_WITHIN_DEG = { front: 35, side: 45 };
const SCALE_JOINTS = [Pair.shoulder, Pair.elbow, Pair.wrist, Pair.hip, Pair.knee, Pair.ankle].flatMap(
  jointsOf,
);

export interface Point {
  /** Pixels, so that angles are the same in portrait and landscape. */
  px: number;
  py: number;
  /** Metres from the hips. */
  x: number;
  y: number;
  z: number;
  /** How far to trust it: 0 when unseen, and rising steeply so that the better-seen side leads. */
  weight: number;
  outside: boolean;
}

/** The athlete in the newest frame. One is reused for a whole set, so a frame allocates nothing. */
export class Sighting {
  pixelsPerMetre = 0;
  /** What has been measured of this frame, by the measure's number. */
  readonly measured: (number | undefined)[] = [];
  /** 0 from the front or back and 90 from the side. */
  yawDeg = 0;
  private readonly points: Point[] = Array.from({ length: JOINT_COUNT }, () => ({
    px: 0,
    py: 0,
    x: 0,
    y: 0,
    z: 0,
    weight: 0,
    outside: false,
  }));

  /** False when the frame shows nobody. */
  load({ landmarks, world, width, height }: PoseFrame): boolean {
    if (!landmarks || !world || landmarks.length < JOINT_COUNT || world.length < JOINT_COUNT) return false;
    for (let joint = Pair.ear; joint < JOINT_COUNT; joint++) {
      const seen = landmarks[joint] as Landmark;
      const placed = world[joint] as WorldPoint;
      const point = this.points[joint] as Point;
      point.px = seen[0] * width;
      point.py = seen[1] * height;
      point.x = placed[0];
      point.y = placed[1];
      point.z = placed[2];
      point.outside = !(seen[0] >= 0 && seen[0] <= 1 && seen[1] >= 0 && seen[1] <= 1);
      point.weight = point.outside || !(seen[3] >= MIN_CONFIDENCE) ? 0 : seen[3] ** 6;
    }
    this.measured.fill(undefined);
    this.pixelsPerMetre = this.fitScale();
    const across = this.across('x');
    this.yawDeg = Math.atan2(Math.abs(this.across('z')), Math.hypot(across, this.across('y'))) * DEGREES;
    return this.pixelsPerMetre > 0;
  }

  at(pair: number, side: Side): Point {
    return this.points[pair + side] as Point;
  }

  left(pair: number): Point {
    return this.at(pair, LEFT);
  }

  right(pair: number): Point {
    return this.at(pair, RIGHT);
  }

  shows(view: View, withinDeg = VIEW_WITHIN_DEG[view]): boolean {
    return (view === 'front' ? this.yawDeg : 90 - this.yawDeg) <= withinDeg;
  }

  /** The weight of the worst-seen of these joints on one side. */
  weightOf(pairs: readonly number[], side: Side): number {
    let weight = 1;
    for (let i = 0; i < pairs.length; i++) {
      const own = this.at(pairs[i] as number, side).weight;
      if (own < weight) weight = own;
    }
    return weight;
  }

  seesOneSide(pairs: readonly number[]): boolean {
    return this.weightOf(pairs, LEFT) > 0 || this.weightOf(pairs, RIGHT) > 0;
  }

  seesBothSides(pairs: readonly number[]): boolean {
    return this.weightOf(pairs, LEFT) > 0 && this.weightOf(pairs, RIGHT) > 0;
  }

  /** Both sides' readings, weighted by how well each is seen. NaN when neither is. */
  blend(pairs: readonly number[], read: (body: Sighting, side: Side) => number): number {
    const left = this.weightOf(pairs, LEFT);
    const right = this.weightOf(pairs, RIGHT);
    return ((left && left * read(this, LEFT)) + (right && right * read(this, RIGHT))) / (left + right);
  }

  /** The middle of a pair, hidden side included: the model places the trunk well. */
  middle(pair: number, axis: 'px' | 'py' | 'x' | 'y' | 'z'): number {
    return (this.left(pair)[axis] + this.right(pair)[axis]) / 2;
  }

  /** Pixels from the top of the picture to the lower of a pair, hidden side included. */
  lowest(pair: number): number {
    return Math.max(this.left(pair).py, this.right(pair).py);
  }

  /** From the right of the trunk to its left, shoulders and hips added. */
  across(axis: 'x' | 'y' | 'z'): number {
    const { shoulder, hip } = Pair;
    return (
      this.left(shoulder)[axis] - this.right(shoulder)[axis] + this.left(hip)[axis] - this.right(hip)[axis]
    );
  }

  /** How much wider the seen joints spread in the picture than in metres. */
  private fitScale(): number {
    let total = 0;
    let px = 0;
    let py = 0;
    let pixels = 0;
    let x = 0;
    let y = 0;
    let metres = 0;
    for (let i = 0; i < SCALE_JOINTS.length; i++) {
      const point = this.points[SCALE_JOINTS[i] as number] as Point;
      const { weight } = point;
      if (weight === 0) continue;
      total += weight;
      px += weight * point.px;
      py += weight * point.py;
      pixels += weight * (point.px * point.px + point.py * point.py);
      x += weight * point.x;
      y += weight * point.y;
      metres += weight * (point.x * point.x + point.y * point.y);
    }
    const spread = metres - (x * x + y * y) / total;
    return spread > 1e-6 ? Math.sqrt((pixels - (px * px + py * py) / total) / spread) : 0;
  }
}
