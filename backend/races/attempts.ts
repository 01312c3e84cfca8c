import type { ReplyOf } from '@ows/core/contract/api/endpoint';
import {
  backUpAttempt,
  deleteAttempt,
  getAttempt,
  listAttempts,
  listRaceDeletions,
  RACE_STORAGE_LIMITS,
  submitAttempt,
  type AttemptBody,
} from '@ows/core/contract/api/races';
import { idSchema } from '@ows/core/contract/fields';
import type { RaceAttempt, UnverifiedReason } from '@ows/core/contract/race';
import { courseKey } from '@ows/core/races/course';
import { timesOf } from '@ows/core/races/splits';
import { verifyAttempt } from '@ows/core/races/verify';
import { and, eq, gt, isNotNull, sum } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/cursor';
import { type Call, handle } from '../http/handler';
import { conflict, idTaken, notFound, Refusal } from '../http/refusal';
import { recountChallenges } from '../social/progress';
import { lockAthlete, reranking } from './ranking';
import { runColumns, visibleRun } from './runs';
import { attempts, raceDeletions, runs } from './tables';

type AttemptRow = typeof attempts.$inferSelect;

const UNVERIFIED_MESSAGES: Record<UnverifiedReason, string> = {
  'not-finished': 'Only a finished race can be submitted.',
  'target-missed': 'Only a race that met every target can be submitted.',
  'times-out-of-order': 'Unverified and kept private: its times are out of order.',
  'manual-too-fast': 'Unverified and kept private: a manual set was faster than a second a rep.',
  'track-gap': 'Unverified and kept private: the GPS track has a gap of over two minutes.',
  'stop-not-reached': 'Unverified and kept private: the GPS track does not reach every stop.',
  'pace-too-fast': 'Unverified and kept private: the pace between stops was faster than a runner can hold.',
};

const unverified = (reason: UnverifiedReason): Refusal =>
  new Refusal(422, reason, UNVERIFIED_MESSAGES[reason]);

export function toAttempt({ id, userId, status, body }: AttemptRow): RaceAttempt {
  return { ...body, id, userId, submitted: status === 'verified', photos: [], reelPath: null };
}

/** Stores an attempt privately. The first copy of an id stands, so a retry changes nothing. */
async function keepAttempt(db: Db, id: string, userId: string, sent: AttemptBody): Promise<AttemptRow> {
  const body = { ...sent, ...timesOf(sent) };
  const { runId, startedAt } = body;
  const bytes = JSON.stringify(body).length;
  const row = { id, runId, userId, status: 'private' as const, startedAt, manual: false, body, bytes };
  const created = await db.insert(attempts).values(row).onConflictDoNothing().returning({ id: attempts.id });
  if (created.length === 0) {
    const [saved] = await db.select().from(attempts).where(eq(attempts.id, id));
    if (saved?.userId !== userId || saved.runId !== runId.toLowerCase()) throw idTaken();
    return saved;
  }
  const [used] = await db
    .select({ bytes: sum(attempts.bytes).mapWith(Number) })
    .from(attempts)
    .where(eq(attempts.userId, userId));
  if (used && used.bytes > RACE_STORAGE_LIMITS.attemptBytes) {
    throw conflict('This account has no room for more races. Delete an old result first.');
  }
  return { ...row, totalMs: null, submittedAt: null };
}

async function wasDeleted(db: Db, id: string, userId: string): Promise<boolean> {
  return (
    (await db.$count(raceDeletions, and(eq(raceDeletions.userId, userId), eq(raceDeletions.id, id)))) > 0
  );
}

async function ownIds(
  table: typeof attempts | typeof raceDeletions,
  { db, userId, query: { limit, cursor } }: Call<typeof listAttempts>,
): Promise<ReplyOf<typeof listAttempts>> {
  const after = cursor === undefined ? undefined : readCursor(z.tuple([idSchema]), cursor);
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.userId, userId), after && gt(table.id, after[0])))
    .orderBy(table.id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.id]);
}

export const attemptHandlers = [
  handle(backUpAttempt, ({ db, userId, params, body }) =>
    db.transaction(async (tx) => {
      const runIsDeleted = await tx.$count(runs, and(eq(runs.id, body.runId), isNotNull(runs.deletedAt)));
      if (runIsDeleted || (await wasDeleted(tx, params.id, userId))) return;
      await keepAttempt(tx, params.id, userId, body);
    }),
  ),

  handle(submitAttempt, async ({ db, now, userId, params: { id }, body: sent }) => {
    const verdict = await db.transaction(async (tx) => {
      await lockAthlete(tx, userId);
      // The run's row lock puts submissions, edits and its deletion in one order.
      const [run] = await tx
        .select(runColumns)
        .from(runs)
        .where(visibleRun(sent.runId, userId))
        .for('no key update');
      if (!run) throw notFound('run');
      if (await wasDeleted(tx, id, userId)) throw notFound('attempt');
      const { body, submittedAt } = await keepAttempt(tx, id, userId, sent);
      if (courseKey(body.stops) !== courseKey(run.stops)) {
        throw conflict('The stops or targets of this run have changed since this race.');
      }
      const verdict = verifyAttempt(body);
      if (!verdict.verified && ['not-finished', 'target-missed'].includes(verdict.reason)) {
        throw unverified(verdict.reason);
      }
      if (submittedAt) return verdict;

      const outcome = verdict.verified
        ? { status: 'verified' as const, totalMs: verdict.totalMs, manual: verdict.manual }
        : { status: 'unverified' as const };
      await reranking(tx, run.id, userId, () =>
        tx
          .update(attempts)
          .set({ ...outcome, submittedAt: now })
          .where(eq(attempts.id, id)),
      );
      if (!run.locked) await tx.update(runs).set({ locked: true }).where(eq(runs.id, run.id));
      if (verdict.verified) await recountChallenges(tx, run.id, userId, now);
      return verdict;
    });
    // Thrown once the transaction has committed, so that the attempt stays.
    if (!verdict.verified) throw unverified(verdict.reason);
    return verdict;
  }),

  handle(listAttempts, (call) => ownIds(attempts, call)),

  handle(listRaceDeletions, (call) => ownIds(raceDeletions, call)),

  handle(getAttempt, async ({ db, userId, params }) => {
    const [row] = await db
      .select()
      .from(attempts)
      .where(and(eq(attempts.id, params.id), eq(attempts.userId, userId)));
    if (!row) throw notFound('attempt');
    return toAttempt(row);
  }),

  handle(deleteAttempt, ({ db, now, userId, params }) =>
    db.transaction(async (tx) => {
      await lockAthlete(tx, userId);
      // Also for an attempt that is not here: its upload may be late, or its run purged.
      await tx.insert(raceDeletions).values({ userId, id: params.id }).onConflictDoNothing();
      const own = and(eq(attempts.id, params.id), eq(attempts.userId, userId));
      const [attempt] = await tx.select({ runId: attempts.runId }).from(attempts).where(own);
      if (!attempt) return;
      await tx.select({ id: runs.id }).from(runs).where(eq(runs.id, attempt.runId)).for('no key update');
      await reranking(tx, attempt.runId, userId, () => tx.delete(attempts).where(own));
      await recountChallenges(tx, attempt.runId, userId, now);
    }),
  ),
];
