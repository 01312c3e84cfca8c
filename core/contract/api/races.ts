import * as z from 'zod';
import { idSchema, instantSchema } from '../fields';
import { leaderboardEntrySchema, raceAttemptSchema, runDraftSchema, runSchema } from '../race';
import { endpoint, idParams, pageLimit, pageOf } from './endpoint';

export const RACE_STORAGE_LIMITS = { runs: 500, attemptBytes: 200 * 2 ** 20 } as const;
export const NEARBY_RUNS_RADIUS_M = 25_000;
const MAX_RUN_BYTES = 32 * 2 ** 10;
const MAX_ATTEMPT_BYTES = 6 * 2 ** 20;

const cursor = z.string().max(120).optional();
const degrees = (max: number): z.ZodCoercedNumber<number> => z.coerce.number<number>().min(-max).max(max);

/** Photos and reels stay on the device, and the server says whose an attempt is and whether it is submitted. */
export const attemptBodySchema = raceAttemptSchema.omit({
  id: true,
  userId: true,
  submitted: true,
  photos: true,
  reelPath: true,
});
export type AttemptBody = z.infer<typeof attemptBodySchema>;

export const saveRun = endpoint({
  method: 'PUT',
  path: '/runs/:id',
  summary: 'Create a run, or edit one that has no submitted attempt',
  access: 'athlete',
  params: idParams,
  maxBodyBytes: MAX_RUN_BYTES,
  body: runDraftSchema.extend({ createdAt: instantSchema }),
  reply: runSchema,
});

export const getRun = endpoint({
  method: 'GET',
  path: '/runs/:id',
  summary: "A shared run, or one of the caller's own",
  access: 'athlete',
  params: idParams,
  reply: runSchema,
});

export const MAX_RUNS_LOOKED_UP = 100;

export const lookUpRuns = endpoint({
  method: 'POST',
  path: '/runs/lookup',
  summary: "Those of these runs that are still shared, or the caller's own",
  access: 'athlete',
  body: z.object({ ids: z.array(idSchema).max(MAX_RUNS_LOOKED_UP) }),
  reply: z.array(runSchema),
});

export const deleteRun = endpoint({
  method: 'DELETE',
  path: '/runs/:id',
  summary: 'Hide a run now, and purge its attempts and leaderboard within the hour',
  access: 'athlete',
  params: idParams,
});

export const listRuns = endpoint({
  method: 'GET',
  path: '/runs',
  summary: "The caller's own runs, or those that friends share, newest first",
  access: 'athlete',
  query: z.object({ by: z.enum(['me', 'friends']), limit: pageLimit(50, 100), cursor }),
  reply: pageOf(runSchema),
});

export const listNearbyRuns = endpoint({
  method: 'GET',
  path: '/runs/nearby',
  summary: 'Shared runs that start within 25 km, nearest first',
  access: 'athlete',
  query: z.object({ lat: degrees(90), lon: degrees(180), limit: pageLimit(50, 100) }),
  reply: z.array(runSchema),
});

export const listRunsAtStation = endpoint({
  method: 'GET',
  path: '/stations/:id/runs',
  summary: 'Shared runs that pass a station, newest first',
  access: 'athlete',
  params: idParams,
  query: z.object({ limit: pageLimit(20, 100), cursor }),
  reply: pageOf(runSchema),
});

export const backUpAttempt = endpoint({
  method: 'PUT',
  path: '/attempts/:id',
  summary: 'Keep a private copy of an attempt. A known id changes nothing',
  access: 'athlete',
  params: idParams,
  maxBodyBytes: MAX_ATTEMPT_BYTES,
  body: attemptBodySchema,
});

export const submitAttempt = endpoint({
  method: 'PUT',
  path: '/attempts/:id/submission',
  summary: 'Verify an attempt and rank it. An unverified one is kept private and answered with 422',
  access: 'athlete',
  params: idParams,
  maxBodyBytes: MAX_ATTEMPT_BYTES,
  body: attemptBodySchema,
  reply: z.object({ totalMs: z.int(), manual: z.boolean() }),
});

const idPage = {
  query: z.object({ limit: pageLimit(500, 500), cursor }),
  reply: pageOf(z.object({ id: idSchema })),
};

export const listAttempts = endpoint({
  method: 'GET',
  path: '/attempts',
  summary: "The ids of the caller's attempts",
  access: 'athlete',
  ...idPage,
});

export const listRaceDeletions = endpoint({
  method: 'GET',
  path: '/me/race-deletions',
  summary: 'The ids of the runs and attempts that the caller has deleted, for their other devices',
  access: 'athlete',
  ...idPage,
});

export const getAttempt = endpoint({
  method: 'GET',
  path: '/attempts/:id',
  summary: "One of the caller's own attempts, with its track",
  access: 'athlete',
  params: idParams,
  reply: raceAttemptSchema,
});

export const deleteAttempt = endpoint({
  method: 'DELETE',
  path: '/attempts/:id',
  summary: "Delete an attempt. The caller's next best takes its place on the leaderboard",
  access: 'athlete',
  params: idParams,
});

export const MAX_LEADERBOARD_PAGE = 100;

export const getLeaderboard = endpoint({
  method: 'GET',
  path: '/runs/:id/leaderboard',
  summary: "Each athlete's best on a run, fastest first",
  access: 'athlete',
  params: idParams,
  query: z.object({
    among: z.enum(['everyone', 'friends']).default('everyone'),
    manual: z.enum(['show', 'hide']).default('show'),
    limit: pageLimit(25, MAX_LEADERBOARD_PAGE),
    cursor,
  }),
  reply: pageOf(leaderboardEntrySchema).extend({
    /** The caller's own entry, wherever it ranks. On the first page only. */
    own: leaderboardEntrySchema.nullable(),
  }),
});
