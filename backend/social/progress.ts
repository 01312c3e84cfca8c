import {
  countsFor,
  type Finish,
  isLive,
  LIVE_STATES,
  type Outcome,
  outcomeAt,
} from '@ows/core/social/challenge';
import { and, eq, exists, gte, inArray, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { attempts } from '../races/tables';
import { challengeEntries, challenges } from './tables';

export type ChallengeRow = typeof challenges.$inferSelect;

export const isUnfinished = inArray(challenges.state, LIVE_STATES);

export function takesPart(db: Db, userId: string): SQL {
  const own = and(eq(challengeEntries.challengeId, challenges.id), eq(challengeEntries.userId, userId));
  return exists(
    db
      .select({ one: sql`1` })
      .from(challengeEntries)
      .where(own),
  );
}

/** Every change to a challenge holds its row until it commits. Rows are taken in id order, so none deadlock. */
export function lockChallenges(tx: Db, filter: SQL | undefined): Promise<ChallengeRow[]> {
  return tx.select().from(challenges).where(filter).orderBy(challenges.id).for('no key update');
}

export function twoFastest(db: Db, challengeId: string): Promise<Finish[]> {
  return db
    .select({ userId: challengeEntries.userId, totalMs: sql<number>`${attempts.totalMs}` })
    .from(challengeEntries)
    .innerJoin(attempts, eq(attempts.id, challengeEntries.attemptId))
    .where(eq(challengeEntries.challengeId, challengeId))
    .orderBy(attempts.totalMs)
    .limit(2);
}

export async function saveOutcome(tx: Db, challenge: ChallengeRow, outcome: Outcome): Promise<ChallengeRow> {
  if (outcome.state !== challenge.state)
    await tx.update(challenges).set(outcome).where(eq(challenges.id, challenge.id));
  return { ...challenge, ...outcome };
}

/** Brings a locked challenge up to date with the clock and its entries. */
export async function settle(tx: Db, challenge: ChallengeRow, now: string): Promise<ChallengeRow> {
  if (!isLive(challenge.state)) return challenge;
  return saveOutcome(tx, challenge, outcomeAt(challenge, await twoFastest(tx, challenge.id), now));
}

/** Starts and ends the challenges whose time has come. Reads call it too, so none waits for the job. */
export async function settleDue(db: Db, now: string): Promise<void> {
  const waitsForStart = or(
    eq(challenges.state, 'accepted'),
    and(eq(challenges.state, 'open'), ne(challenges.kind, 'headToHead')),
  );
  const isDue = or(
    and(isUnfinished, lte(challenges.endsAt, now)),
    and(waitsForStart, lte(challenges.startsAt, now)),
  );
  if ((await db.$count(challenges, isDue)) === 0) return;
  await db.transaction(async (tx) => {
    for (const challenge of await lockChallenges(tx, isDue)) await settle(tx, challenge, now);
  });
}

/** Enters an athlete's best attempt that counts into a locked challenge. */
export async function enterBest(tx: Db, challenge: ChallengeRow, userId: string): Promise<void> {
  const { id, startedAt, totalMs, submittedAt } = attempts;
  const fastestFirst = await tx
    .select({ id, startedAt, totalMs, submittedAt })
    .from(attempts)
    .where(
      and(
        eq(attempts.runId, challenge.runId),
        eq(attempts.userId, userId),
        eq(attempts.status, 'verified'),
        gte(startedAt, challenge.startsAt),
      ),
    )
    .orderBy(totalMs, submittedAt);
  const best = fastestFirst.find((row) =>
    countsFor(challenge, { ...row, totalMs: row.totalMs!, submittedAt: row.submittedAt! }),
  );
  const attemptId = best?.id ?? null;
  await tx
    .insert(challengeEntries)
    .values({ challengeId: challenge.id, userId, attemptId })
    .onConflictDoUpdate({
      target: [challengeEntries.challengeId, challengeEntries.userId],
      set: { attemptId },
    });
}

/** Call it in the transaction that verifies or deletes one of the athlete's attempts, with the run's row locked. */
export async function recountChallenges(tx: Db, runId: string, userId: string, now: string): Promise<void> {
  for (const challenge of await lockChallenges(
    tx,
    and(eq(challenges.runId, runId), isUnfinished, takesPart(tx, userId)),
  )) {
    await enterBest(tx, challenge, userId);
    await settle(tx, challenge, now);
  }
}
