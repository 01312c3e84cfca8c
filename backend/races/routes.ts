import { and, desc, eq, inArray, isNotNull, isNull, ne } from 'drizzle-orm';
import { inPages } from '../db/inPages';
import type { Job } from '../jobs/scheduler';
import type { Resource } from '../resource';
import { HOUR_MS } from '../services';
import { attemptHandlers, toAttempt } from './attempts';
import { leaderboardHandler } from './leaderboard';
import { untallyAthlete } from './ranking';
import { runColumns, runHandlers } from './runs';
import { attempts, leaderboardTallies, runs } from './tables';
import { withdrawPurgedAttempts } from './withdrawal';

/** Each can be 6 MB. */
const ATTEMPTS_READ_AT_ONCE = 4;

/** Leaderboard entries go with their attempts. What is due is read from the runs, so a restart loses nothing. */
const purgeDeletedRuns: Job = {
  name: 'purge-deleted-runs',
  everyMs: HOUR_MS,
  async run({ db }) {
    const isDeleted = isNotNull(runs.deletedAt);
    const deleted = db.select({ id: runs.id }).from(runs).where(isDeleted);
    await db.delete(attempts).where(inArray(attempts.runId, deleted));
    await db.delete(leaderboardTallies).where(inArray(leaderboardTallies.runId, deleted));
    await db
      .update(runs)
      .set({ title: '', stops: [], stationIds: [], startLat: null, startLon: null })
      .where(and(isDeleted, ne(runs.title, '')));
    await withdrawPurgedAttempts(db);
  },
};

export const racesResource: Resource = {
  handlers: [...runHandlers, ...attemptHandlers, leaderboardHandler],
  jobs: [purgeDeletedRuns],

  async exportFor({ db }, userId) {
    const own = eq(attempts.userId, userId);
    const listed = await db
      .select({ id: attempts.id })
      .from(attempts)
      .where(own)
      .orderBy(attempts.startedAt, desc(attempts.id));
    return {
      runs: await db
        .select(runColumns)
        .from(runs)
        .where(and(eq(runs.ownerId, userId), isNull(runs.deletedAt))),
      attempts: inPages(
        listed.map(({ id }) => id),
        ATTEMPTS_READ_AT_ONCE,
        async (ids) => {
          const rows = await db
            .select()
            .from(attempts)
            .where(and(own, inArray(attempts.id, ids)));
          return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(toAttempt);
        },
      ),
    };
  },

  async beforeErase({ db }, userId) {
    await untallyAthlete(db, userId);
    // The athlete's runs go with the account, and other athletes' attempts hold copies of them.
    const owned = db.select({ id: runs.id }).from(runs).where(eq(runs.ownerId, userId));
    await db.delete(attempts).where(inArray(attempts.runId, owned));
  },

  afterErase: ({ db }) => withdrawPurgedAttempts(db),
};
