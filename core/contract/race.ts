import * as z from 'zod';
import {
  displayNameSchema,
  exerciseIdSchema,
  idSchema,
  instantSchema,
  latSchema,
  lineSchema,
  lonSchema,
} from './fields';
import { stationSchema } from './station';

export const RUN_LIMITS = { minStops: 2, maxStops: 15, maxTargets: 4, maxTarget: 600 } as const;
export const MAX_RACE_MS = 12 * 3_600_000;
export const MIN_FIX_INTERVAL_MS = 750;
const MAX_TRACK_POINTS = MAX_RACE_MS / MIN_FIX_INTERVAL_MS + 1;
export const MAX_RACE_PHOTOS = 12;

/** Milliseconds since Start, on the race's own clock. */
const raceTimeSchema = z.int().min(0).max(MAX_RACE_MS);

const TARGET_MESSAGE = `Use a whole number from 1 to ${RUN_LIMITS.maxTarget}`;

export const targetSchema = z.object({
  exerciseId: exerciseIdSchema,
  /** Reps, or seconds for a hold. */
  target: z.int(TARGET_MESSAGE).min(1, TARGET_MESSAGE).max(RUN_LIMITS.maxTarget, TARGET_MESSAGE),
});
export type Target = z.infer<typeof targetSchema>;

/** A stop keeps its own copy of the station, so a run works offline and outlives edits to the station. */
export const runStopSchema = z.object({
  order: z.int().min(0).max(RUN_LIMITS.maxStops),
  stationId: idSchema,
  targets: z
    .array(targetSchema)
    .min(1, 'Add an exercise to this stop')
    .max(RUN_LIMITS.maxTargets, `A stop has at most ${RUN_LIMITS.maxTargets} exercises`),
  name: lineSchema(1, 120),
  lat: latSchema,
  lon: lonSchema,
  origin: stationSchema.shape.origin,
});
export type RunStop = z.infer<typeof runStopSchema>;

const stopsSchema = z
  .array(runStopSchema)
  .min(RUN_LIMITS.minStops, `Add at least ${RUN_LIMITS.minStops} stops`)
  .max(RUN_LIMITS.maxStops, `A run has at most ${RUN_LIMITS.maxStops} stops`);

/** What an athlete builds: the same rules serve the form and the server. */
export const runDraftSchema = z.object({
  title: lineSchema(3, 50),
  visibility: z.enum(['private', 'shared']),
  stops: stopsSchema,
});
export type RunDraft = z.infer<typeof runDraftSchema>;

export const runSchema = runDraftSchema.extend({
  id: idSchema,
  ownerId: idSchema.nullable(),
  /** The straight-line sum. */
  distanceM: z.int().nonnegative(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  /** True from the first submitted attempt, after which the run can only be duplicated. */
  locked: z.boolean(),
});
export type Run = z.infer<typeof runSchema>;

export const trackPointSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  t: raceTimeSchema,
  /** Null when the device gave none. */
  accuracyM: z.number().nonnegative().nullable(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** What was done towards one target, over however many sets. */
export const effortSchema = z.object({
  amount: z.int().min(0).max(RUN_LIMITS.maxTarget),
  /** The part of the amount that was entered by hand. */
  manualAmount: z.int().min(0).max(RUN_LIMITS.maxTarget),
  endedMs: raceTimeSchema,
});
export type Effort = z.infer<typeof effortSchema>;

/** One stop of an attempt. It has an effort for each target that is behind the athlete. */
export const visitSchema = z.object({
  arrivedMs: raceTimeSchema,
  manualArrival: z.boolean(),
  efforts: z.array(effortSchema).max(RUN_LIMITS.maxTargets),
});
export type Visit = z.infer<typeof visitSchema>;

export const RACE_STATES = ['ready', 'running', 'atStation', 'exercising', 'finished', 'aborted'] as const;
export type RaceState = (typeof RACE_STATES)[number];

const UNVERIFIED_REASONS = [
  'not-finished',
  'target-missed',
  'times-out-of-order',
  'manual-too-fast',
  'track-gap',
  'stop-not-reached',
  'pace-too-fast',
] as const;
export const unverifiedReasonSchema = z.enum(UNVERIFIED_REASONS);
export type UnverifiedReason = z.infer<typeof unverifiedReasonSchema>;

const racePhotoSchema = z.object({ path: z.string().max(200), t: raceTimeSchema });
export type RacePhoto = z.infer<typeof racePhotoSchema>;

/** An attempt as the device lists it. Its track is a file. */
export const attemptSummarySchema = z.object({
  id: idSchema,
  runId: idSchema,
  userId: idSchema.nullable(),
  state: z.enum(RACE_STATES),
  startedAt: instantSchema,
  /** Null unless finished. */
  totalMs: raceTimeSchema.nullable(),
  /** The race time at which it was aborted. Release 0.1.0 did not note it. */
  abortedMs: raceTimeSchema.optional(),
  /** For each completed stop, the run to it plus its exercises. They add up to the total. */
  splitsMs: z.array(raceTimeSchema).max(RUN_LIMITS.maxStops),
  workoutId: idSchema,
  submitted: z.boolean(),
  reelPath: z.string().max(200).nullable(),
  /** The run as it was raced, so a result outlives edits to the run and its deletion. */
  runTitle: runDraftSchema.shape.title,
  stops: stopsSchema,
  visits: z.array(visitSchema).max(RUN_LIMITS.maxStops),
  /** Metres run, by GPS. */
  distanceM: z.int().nonnegative().max(10_000_000),
  photos: z.array(racePhotoSchema).max(MAX_RACE_PHOTOS),
});
export type AttemptSummary = z.infer<typeof attemptSummarySchema>;

export const raceAttemptSchema = attemptSummarySchema.extend({
  track: z.array(trackPointSchema).max(MAX_TRACK_POINTS),
});
export type RaceAttempt = z.infer<typeof raceAttemptSchema>;

export const leaderboardEntrySchema = z.object({
  runId: idSchema,
  userId: idSchema,
  attemptId: idSchema,
  totalMs: raceTimeSchema,
  displayName: displayNameSchema,
  createdAt: instantSchema,
  /** Equal times share a rank. */
  rank: z.int().positive(),
  /** A set was entered, or an arrival claimed, by hand. */
  manual: z.boolean(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
