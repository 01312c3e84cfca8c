import { clamp, lerp, type Vec } from '../body/vector';
import type { PoseFrame, Seat } from '../pose/frame';
import { JOINT_COUNT } from '../pose/joints';

/** Each joint, by its number: x and y in shares of the picture's longer side, and z in metres behind the hips. */
export type Body = readonly Vec[];

/** A stretch of one athlete's landmarks. It holds no pixels. */
export interface Clip {
  /** Ms after the coach's first frame, as in a set's records. */
  readonly times: Float64Array;
  readonly values: Int16Array;
  /** The picture's width and height, as shares of its longer side. */
  readonly picture: readonly [width: number, height: number];
  /** Across a longer gap nobody was seen, and no movement is made up. */
  readonly bridgesMs: number;
}

/** Ten minutes at the fastest rate that is kept, in 4 MB. */
export const TAPE_FRAMES = 20_000;
const LEAST_GAP_MS = 30;
/** Longer than the coach rests between the frames of a hold. */
const BRIDGED_MS = 1200;
const STRIDE = 3 * JOINT_COUNT;
const STEPS = 8000;
const FARTHEST = 4;

const packed = (value: number): number => Math.round(clamp(value, -FARTHEST, FARTHEST) * STEPS);

/** The newest landmarks of a set, in a fixed amount of memory. Give it every frame that the coach gets. */
export class Tape {
  private readonly times: Float64Array;
  private readonly values: Int16Array;
  private added = 0;
  private lastMs = -Infinity;
  private picture: Clip['picture'] = [1, 1];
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
    const { landmarks, world, width, height, seat = this.seat } = frame;
    const atMs = frame.t - (this.originMs ??= frame.t);
    // What came before the coach turned to another person shows somebody else.
    if (seat !== (this.seat ?? seat)) this.added = 0;
    this.seat = seat;
    if (!landmarks || atMs - this.lastMs < LEAST_GAP_MS) return;
    const longer = Math.max(width, height);
    const slot = this.added++ % this.capacity;
    this.picture = [width / longer, height / longer];
    this.times[slot] = this.lastMs = atMs;
    landmarks.forEach(([x, y], joint) => {
      const at = slot * STRIDE + 3 * joint;
      this.values[at] = packed(x * this.picture[0]);
      this.values[at + 1] = packed(y * this.picture[1]);
      this.values[at + 2] = packed(world?.[joint]?.[2] ?? 0);
    });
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
  const read = (at: number): number =>
    lerp(values[before * STRIDE + at]!, values[after * STRIDE + at]!, share) / STEPS;
  return Array.from({ length: JOINT_COUNT }, (_, joint) => [
    read(3 * joint),
    read(3 * joint + 1),
    read(3 * joint + 2),
  ]);
}
