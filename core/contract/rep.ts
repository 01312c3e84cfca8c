import * as z from 'zod';
import { FAULT_IDS } from '../coach/faults';
import { instantSchema, scoreSchema } from './fields';

/** A hold's timeline stops growing here. Its time and its faults' totals go on. */
export const MAX_HOLD_SPANS = 200;

export const faultSchema = z.enum(FAULT_IDS);
const sideSchema = z.enum(['left', 'right']);
/** Moments are in ms after the coach's first frame. */
const msSchema = z.int().nonnegative();

/** What was read where a fault was named. */
const measurementSchema = z.object({
  fault: faultSchema,
  value: z.number(),
  /** The limit that `value` is past. */
  target: z.number(),
  unit: z.enum(['degrees', 'cm', 'percent', 'seconds']),
  /** The athlete's own side that was worse, where one clearly was. */
  side: sideSchema.optional(),
  worstAtMs: msSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;

/** Too shallow, not back to the start, out of posture, out of view, or an easier variant in a race. */
const missSchema = z.enum(['depth', 'lockout', 'posture', 'unseen', 'variant']);
export type Miss = z.infer<typeof missSchema>;

/** The optional fields are absent from reps that release 0.1.0 stored. */
export const repRecordSchema = z.object({
  /** When the rep ended. */
  atMs: msSchema,
  durationMs: msSchema,
  counted: z.boolean(),
  score: scoreSchema,
  /** Percent of the full range. */
  depth: scoreSchema,
  faults: z.array(faultSchema).max(FAULT_IDS.length),
  /** Why it did not count. */
  missedFor: missSchema.optional(),
  /** Degrees that the tracked angle closed by. Absent where travel is tracked. */
  rangeDeg: z.int().min(0).max(180).optional(),
  /** The way to the far point (up, in a pull-up), the stay there, and the way back. They add up to `durationMs`. */
  tempo: z.object({ outMs: msSchema, pauseMs: msSchema, backMs: msSchema }).optional(),
  /** The working side of one-sided work: a lunge's front leg. */
  side: sideSchema.optional(),
  measurements: z.array(measurementSchema).max(FAULT_IDS.length).optional(),
});
export type RepRecord = z.infer<typeof repRecordSchema>;

export const holdFaultSchema = z.object({
  fault: faultSchema,
  seconds: z.number().nonnegative(),
  /** Its worst moment. */
  measurement: measurementSchema.optional(),
});
export type HoldFault = z.infer<typeof holdFaultSchema>;

/** A stretch of a hold with one verdict. Between spans the athlete was out of the hold or out of view. */
const holdSpanSchema = z.object({
  fromMs: msSchema,
  toMs: msSchema,
  /** Whether the timer ran. */
  held: z.boolean(),
  fault: faultSchema.nullable(),
});
export type HoldSpan = z.infer<typeof holdSpanSchema>;

/** What a set that the camera watched has besides. */
export const coachedSetShape = {
  holdTimeline: z.array(holdSpanSchema).max(MAX_HOLD_SPANS).optional(),
  /** Frames came too seldom to judge form. */
  tooSlow: z.literal(true).optional(),
  /** When its last rep or its hold ended. Rest runs from here. */
  workEndedAt: instantSchema.optional(),
};
