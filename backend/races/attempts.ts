import type { ReplyOf } from '@ows/core/contract/api/endpoint';
import {
  attemptBodySchema,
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
import { and, eq, gt, inArray, isNotNull, isNull, not, type SQL, sum } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/cursor';
import { type Call, handle } from '../http/handler';
import { conflict, idTaken, notFound, Refusal } from '../http/refusal';
import { recountChallenges } from '../social/progress';
import { checked, storedIdSchema } from '../sync/checked';
import { type Athlete, changeRuled, deleteRuled, isDeleted, type RuledKind } from '../sync/store';
import { syncedRecords } from '../sync/tables';
import { reranking } from './ranking';
import { runColumns, runRules, visibleRun } from './runs';
import { attempts, runs } from './tables';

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

/** An attempt on a deleted run is not kept: it would only be purged. */
async function keepPrivately({ db, userId }: Athlete, id: string, body: AttemptBody): Promise<void> {
  const runIsDeleted = await db.$count(runs, and(eq(runs.id, body.runId), isNotNull(runs.deletedAt)));
  if (!runIsDeleted) await keepAttempt(db, id, userId, body);
}

export const attemptRules: RuledKind = {
  kind: 'attempts',
  async read({ db, userId }, ids) {
    const rows = await db
      .select()
      .from(attempts)
      .where(and(inArray(attempts.id, ids), eq(attempts.userId, userId)));
    return new Map(
      rows.map(({ id, status, body: { track, ...body } }) => [
        id,
        { data: { ...body, id, submitted: status === 'verified' }, attachment: track },
      ]),
    );
  },
  save: (athlete, { id, data, attachment }) =>
    keepPrivately(
      athlete,
      checked(storedIdSchema, id),
      checked(attemptBodySchema, { ...data, track: attachment }),
    ),
  async remove({ db, now, userId }, id) {
    const own = and(eq(attempts.id, checked(storedIdSchema, id)), eq(attempts.userId, userId));
    const [attempt] = await db.select({ runId: attempts.runId }).from(attempts).where(own);
    if (!attempt) return;
    await db.select({ id: runs.id }).from(runs).where(eq(runs.id, attempt.runId)).for('no key update');
    await reranking(db, attempt.runId, userId, () => db.delete(attempts).where(own));
    await recountChallenges(db, attempt.runId, userId, now);
  },
};

async function ownIds(
  table: typeof attempts | typeof syncedRecords,
  { db, userId, query: { limit, cursor } }: Call<typeof listAttempts>,
  filter?: SQL,
): Promise<ReplyOf<typeof listAttempts>> {
  const after = cursor === undefined ? undefined : readCursor(z.tuple([idSchema]), cursor);
  const rows = await db
    .selectDistinct({ id: table.id })
    .from(table)
    .where(and(eq(table.userId, userId), filter, after && gt(table.id, after[0])))
    .orderBy(table.id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.id]);
}

const isRaceDeletion = and(
  inArray(syncedRecords.kind, [runRules.kind, attemptRules.kind]),
  isNull(syncedRecords.data),
  not(syncedRecords.withdrawn),
);

export const attemptHandlers = [
  handle(backUpAttempt, (call) =>
    changeRuled(call, attemptRules, call.params.id, async (db, before) => {
      if (!before || before.data) await keepPrivately({ ...call, db }, call.params.id, call.body);
    }),
  ),

  handle(submitAttempt, async ({ db, now, userId, params: { id }, body: sent }) => {
    const verdict = await changeRuled({ db, userId }, attemptRules, id, async (tx, before) => {
      // The run's row lock puts submissions, edits and its deletion in one order.
      const [run] = await tx
        .select(runColumns)
        .from(runs)
        .where(visibleRun(sent.runId, userId))
        .for('no key update');
      if (!run) throw notFound('run');
      if (isDeleted(before)) throw notFound('attempt');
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

  handle(listRaceDeletions, (call) => ownIds(syncedRecords, call, isRaceDeletion)),

  handle(getAttempt, async ({ db, userId, params }) => {
    const [row] = await db
      .select()
      .from(attempts)
      .where(and(eq(attempts.id, params.id), eq(attempts.userId, userId)));
    if (!row) throw notFound('attempt');
    return toAttempt(row);
  }),

  handle(deleteAttempt, (call) => deleteRuled(call, attemptRules, call.params.id)),
];
