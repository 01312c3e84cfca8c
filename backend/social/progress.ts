import { isDeepStrictEqual } from 'node:util';
import {
  countsFor,
  DELIVERY_MS,
  type Finish,
  isFinal,
  LIVE_STATES,
  type Outcome,
  outcomeAt,
} from '@ows/core/social/challenge';
import { and, eq, exists, gte, inArray, isNotNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { attempts } from '../races/tables';
import { shifted } from '../services';
import { challengeEntries, challenges } from './tables';

export type ChallengeRow = typeof challenges.$inferSelect;

export const isUnfinished = inArray(challenges.state, LIVE_STATES);
const isProvisional = sql`${challenges.provisional}`;
/** A result can still change it. */
export const isUndecided = sql`(${isUnfinished} or ${isProvisional})`;

/** Among the entries selected. Null without a time. */
export const rankByTime = sql<number | null>`case when ${challengeEntries.totalMs} is not null
  then rank() over (order by ${challengeEntries.totalMs})::int end`;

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
  const { userId, totalMs } = challengeEntries;
  return db
    .select({ userId, totalMs: sql<number>`${totalMs}` })
    .from(challengeEntries)
    .where(and(eq(challengeEntries.challengeId, challengeId), isNotNull(totalMs)))
    .orderBy(totalMs)
    .limit(2);
}

async function fixRanks(tx: Db, challengeId: string): Promise<void> {
  const isEntry = eq(challengeEntries.challengeId, challengeId);
  const ranked = tx
    .select({ userId: challengeEntries.userId, rank: rankByTime.as('rank') })
    .from(challengeEntries)
    .where(isEntry)
    .as('ranked');
  await tx
    .update(challengeEntries)
    .set({ finalRank: sql`${ranked.rank}` })
    .from(ranked)
    .where(and(isEntry, eq(challengeEntries.userId, ranked.userId)));
}

export async function saveOutcome(tx: Db, challenge: ChallengeRow, outcome: Outcome): Promise<ChallengeRow> {
  const changed = { ...challenge, ...outcome };
  if (isDeepStrictEqual(changed, challenge)) return challenge;
  await tx.update(challenges).set(outcome).where(eq(challenges.id, challenge.id));
  if (outcome.state === 'completed' && !outcome.provisional) await fixRanks(tx, challenge.id);
  return changed;
}

/** Brings a locked challenge up to date with the clock and its entries. */
export async function settle(tx: Db, challenge: ChallengeRow, now: string): Promise<ChallengeRow> {
  if (isFinal(challenge)) return challenge;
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
    and(isProvisional, lte(challenges.endsAt, shifted(now, -DELIVERY_MS))),
    and(waitsForStart, lte(challenges.startsAt, now)),
  );
  if ((await db.$count(challenges, isDue)) === 0) return;
  await db.transaction(async (tx) => {
    for (const challenge of await lockChallenges(tx, isDue)) await settle(tx, challenge, now);
  });
}

/** Enters an athlete's best attempt that counts into a locked challenge. */
export async function enterBest(tx: Db, challenge: ChallengeRow, userId: string): Promise<void> {
  const { id, startedAt, totalMs, manual, submittedAt } = attempts;
  const fastestFirst = await tx
    .select({ id, startedAt, totalMs, manual, submittedAt })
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
  const entry = { attemptId: best?.id ?? null, totalMs: best?.totalMs ?? null, manual: best?.manual ?? null };
  await tx
    .insert(challengeEntries)
    .values({ challengeId: challenge.id, userId, ...entry })
    .onConflictDoUpdate({
      target: [challengeEntries.challengeId, challengeEntries.userId],
      set: entry,
    });
}

/** Call it in the transaction that verifies or deletes one of the athlete's attempts, with the run's row locked. */
export async function recountChallenges(tx: Db, runId: string, userId: string, now: string): Promise<void> {
  const isAffected = and(eq(challenges.runId, runId), isUndecided, takesPart(tx, userId));
  for (const locked of await lockChallenges(tx, isAffected)) {
    // One whose time ran out before the job came round is final as it stood.
    const challenge = await settle(tx, locked, now);
    if (isFinal(challenge)) continue;
    await enterBest(tx, challenge, userId);
    await settle(tx, challenge, now);
  }
}
