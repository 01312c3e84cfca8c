import * as z from 'zod';
import type { PoseFrame } from '../pose/frame';
import { JOINT_COUNT } from '../pose/joints';
import { createCoach } from './coach';
import type { Coach, CoachOptions, SetResult } from './types';

const number = z.number();
const points = <Point extends z.ZodType>(point: Point): z.ZodNullable<z.ZodArray<Point>> =>
  z.array(point).length(JOINT_COUNT).nullable();

const recordingSchema = z.object({
  width: number.positive(),
  height: number.positive(),
  frames: z.array(
    z.object({
      t: number,
      landmarks: points(z.tuple([number, number, number, number])),
      world: points(z.tuple([number, number, number])),
    }),
  ),
});

/** The frames of a parsed landmark recording. Throws an error that names the first thing wrong with it. */
export function framesOfRecording(json: unknown): PoseFrame[] {
  const { data, error } = recordingSchema.safeParse(json);
  if (!data) {
    const [first] = error.issues;
    throw new Error(
      `not a landmark recording: ${z.core.toDotPath(first?.path ?? []) || 'top level'}: ${first?.message}`,
    );
  }
  const { width, height, frames } = data;
  const backwards = frames.findIndex(({ t }, i) => t < (frames[i - 1]?.t ?? -Infinity));
  if (backwards >= 0) throw new Error(`time runs backwards at frames[${backwards}]`);
  return frames.map((frame) => ({ ...frame, width, height }));
}

export interface Replay extends SetResult {
  /** When each rep was counted, on the frames' own clock. */
  readonly repTimesMs: number[];
}

/** A coach that also notes when each rep was counted. Its hold keeps the fraction of a second. */
export function createReplay(options: CoachOptions): { push: Coach['push']; result(): Replay } {
  const coach = createCoach(options);
  const repTimesMs: number[] = [];
  let holdMs = 0;
  return {
    push(frame) {
      const update = coach.push(frame);
      if (update.reps > repTimesMs.length) repTimesMs.push(frame.t);
      repTimesMs.splice(update.reps);
      holdMs = update.holdMs;
      return update;
    },
    result() {
      const { reps, ...result } = coach.result();
      return { reps, repTimesMs, ...result, holdSeconds: Math.round(holdMs) / 1000 };
    },
  };
}

/** Feeds the frames to a new coach, as the camera would. */
export function replay(frames: Iterable<PoseFrame>, options: CoachOptions): Replay {
  const coach = createReplay(options);
  for (const frame of frames) coach.push(frame);
  return coach.result();
}
