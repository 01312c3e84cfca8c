import * as z from 'zod';
import { FAULT_IDS } from '../coach/faults';
import { exerciseIdSchema, idSchema, instantSchema, scoreSchema, variantSchema } from './fields';
import { coachedSetShape, faultSchema, holdFaultSchema, repRecordSchema } from './rep';

export const SET_LIMITS = { reps: 2000, holdSeconds: 7200, weightKg: 200 } as const;
export const MAX_SETS_PER_WORKOUT = 200;
export const MAX_NOTE_LENGTH = 1000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const exerciseSetSchema = z.object({
  id: idSchema,
  workoutId: idSchema,
  exerciseId: exerciseIdSchema,
  reps: z.int().min(0).max(SET_LIMITS.reps),
  holdSeconds: z.int().min(0).max(SET_LIMITS.holdSeconds),
  /** Null for a manual or empty set, which stays out of averages. */
  formScore: scoreSchema.nullable(),
  manual: z.boolean(),
  variant: variantSchema,
  /** Added weight, or assistance when negative. */
  weightKg: z.number().min(-SET_LIMITS.weightKg).max(SET_LIMITS.weightKg),
  /** The reps or seconds aimed at. Absent for as many as possible. */
  target: z.int().min(1).max(SET_LIMITS.holdSeconds).optional(),
  /** It counts as work done, but is no record and no basis for the next target. */
  warmUp: z.boolean().optional(),
  repLog: z.array(repRecordSchema).max(SET_LIMITS.reps * 2),
  holdFaults: z.array(holdFaultSchema).max(FAULT_IDS.length),
  notJudged: z.array(faultSchema).max(FAULT_IDS.length),
  ...coachedSetShape,
});
export type ExerciseSet = z.infer<typeof exerciseSetSchema>;

const referenceSchema = z.string().min(1).max(80);

/** A workout holds its sets, so one write saves, moves or deletes all of it. */
export const workoutSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  /**
   * Minutes east of UTC where it was done, which fixes its day for good. Null where that was never noted.
   * Leave it out of a new workout: saving fills it in.
   */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).nullish(),
  source: z.enum(['free', 'race']),
  syncedToHealth: z.boolean(),
  /** The routine's or run's name. Null for a single set. */
  title: z.string().max(60).nullable(),
  stationId: idSchema.nullable(),
  /** Metres run. Zero outside a race. */
  distanceM: z.int().nonnegative(),
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
  /** Its sets were counted in a video that the athlete picked, not live. */
  fromVideo: z.boolean().optional(),
  /** The ready-made or own workout that was played. */
  routineId: referenceSchema.optional(),
  planDay: z.object({ planId: referenceSchema, day: referenceSchema }).optional(),
  sets: z.array(exerciseSetSchema).max(MAX_SETS_PER_WORKOUT),
});
export type Workout = z.infer<typeof workoutSchema>;
