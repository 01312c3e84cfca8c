import { clamp, lerp } from '../body/vector';
import type { PoseFrame, Seat } from '../pose/frame';
import { Joint, JOINT_COUNT } from '../pose/joints';

/** In shares of the picture's longer side, from its top left corner. */
export type Point = readonly [x: number, y: number];

export interface Body {
  /** By joint number. Null for a joint that was only guessed, outside the picture. */
  readonly points: readonly (Point | null)[];
  /** From -1 to 1: positive with the athlete's left side turned away, and 0 when square on. */
  readonly leftAway: number;
}

/** A stretch of one athlete's landmarks. It holds no pixels. */
export interface Clip {
  /** Ms after the coach's first frame, as in a set's records. */
  readonly times: Float64Array;
  readonly values: Int16Array;
  /** The picture's width and height, in the units of a `Point`. */
  readonly picture: Point;
  /** Across a longer gap nobody was seen, and no movement is made up. */
  readonly bridgesMs: number;
}

/** Ten minutes at the fastest rate that is kept, in 2.8 MB. */
export const TAPE_FRAMES = 20_000;
const LEAST_GAP_MS = 30;
/** Longer than the coach rests between the frames of a hold. */
const BRIDGED_MS = 1200;
const STRIDE = 2 * JOINT_COUNT + 1;
const STEPS = 8000;
const FARTHEST = 4;
const UNSEEN = -32_768;
const GUESSED_UNDER = 0.5;

function leftAwayIn({ world }: PoseFrame): number {
  const [left, right] = [world?.[Joint.leftShoulder], world?.[Joint.rightShoulder]];
  if (!left || !right) return 0;
  const depth = left[2] - right[2];
  return depth / (Math.hypot(left[0] - right[0], left[1] - right[1], depth) || 1);
}

/** The newest landmarks of a set, in a fixed amount of memory. Give it every frame that the coach gets. */
export class Tape {
  private readonly times: Float64Array;
  private readonly values: Int16Array;
  private added = 0;
  private lastMs = -Infinity;
  private picture: Point = [1, 1];
  private seat: Seat | undefined;

  constructor(
    private readonly capacity = TAPE_FRAMES,
    /** The frames' clock at 0 ms. The first frame sets it. */
    private originMs?: number,
  ) {
    this.times = new Float64Array(capacity);
    this.values = new Int16Array(capacity * STRIDE);
  }

  add(frame: PoseFrame): void {
    const { landmarks, width, height, seat = this.seat } = frame;
    const atMs = frame.t - (this.originMs ??= frame.t);
    // What came before the coach turned to another person shows somebody else.
    if (seat !== (this.seat ?? seat)) this.added = 0;
    this.seat = seat;
    if (!landmarks || atMs - this.lastMs < LEAST_GAP_MS) return;
    const longer = Math.max(width, height);
    const slot = this.added++ % this.capacity;
    this.picture = [width / longer, height / longer];
    this.times[slot] = this.lastMs = atMs;
    landmarks.forEach(([x, y, , visibility], joint) => {
      const guessed = visibility < GUESSED_UNDER && (x !== clamp(x, 0, 1) || y !== clamp(y, 0, 1));
      const at = slot * STRIDE + 2 * joint;
      this.values[at] = guessed ? UNSEEN : clamp(x * this.picture[0], -FARTHEST, FARTHEST) * STEPS;
      this.values[at + 1] = clamp(y * this.picture[1], -FARTHEST, FARTHEST) * STEPS;
    });
    this.values[(slot + 1) * STRIDE - 1] = leftAwayIn(frame) * STEPS;
  }

  /** A copy of what is still held between two moments. */
  cut(fromMs: number, toMs: number, bridgesMs = BRIDGED_MS): Clip {
    const held = Math.min(this.added, this.capacity);
    const slots = Array.from({ length: held }, (_, i) => (this.added - held + i) % this.capacity).filter(
      (slot) => this.times[slot]! >= fromMs && this.times[slot]! <= toMs,
    );
    const values = new Int16Array(slots.length * STRIDE);
    slots.forEach((slot, i) =>
      values.set(this.values.subarray(slot * STRIDE, (slot + 1) * STRIDE), i * STRIDE),
    );
    const times = Float64Array.from(slots, (slot) => this.times[slot]!);
    return { times, values, picture: this.picture, bridgesMs };
  }
}

/** The athlete at a moment, between the frames around it. Null where the clip does not show them. */
export function bodyAt({ times, values, bridgesMs }: Clip, atMs: number): Body | null {
  if (times.length === 0) return null;
  let [before, after] = [0, times.length - 1];
  while (after - before > 1) {
    const middle = (before + after) >> 1;
    if (times[middle]! <= atMs) before = middle;
    else after = middle;
  }
  const [fromMs, toMs] = [times[before]!, times[after]!];
  if (Math.min(Math.abs(atMs - fromMs), Math.abs(toMs - atMs)) > bridgesMs / 2) return null;
  const along = clamp((atMs - fromMs) / (toMs - fromMs || 1), 0, 1);
  const share = toMs - fromMs > bridgesMs ? Math.round(along) : along;
  const ends = (at: number): [number, number] => [
    values[before * STRIDE + at]!,
    values[after * STRIDE + at]!,
  ];
  const read = (at: number): number => lerp(...ends(at), share) / STEPS;
  return {
    points: Array.from({ length: JOINT_COUNT }, (_, joint) =>
      ends(2 * joint).includes(UNSEEN) ? null : [read(2 * joint), read(2 * joint + 1)],
    ),
    leftAway: read(STRIDE - 1),
  };
}
