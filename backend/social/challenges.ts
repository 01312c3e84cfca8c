import {
  answerChallenge,
  createChallenge,
  joinChallenge,
  leaveChallenge,
  SOCIAL_LIMITS,
  withdrawChallenge,
} from '@ows/core/contract/api/social';
import { type ChallengeDates, isLive, outcomeOfAnswer } from '@ows/core/social/challenge';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '../db/database';
import { handle } from '../http/handler';
import { conflict, forbidden, idTaken, invalid, notFound } from '../http/refusal';
import { runs } from '../races/tables';
import { DAY_MS, MINUTE_MS } from '../services';
import { challengeDetail, isSharedRun, visibleTo } from './challengeViews';
import { friendshipOf, whileLocked } from './friendships';
import {
  type ChallengeRow,
  enterBest,
  isUnfinished,
  lockChallenges,
  saveOutcome,
  settle,
  twoFastest,
} from './progress';
import { challengeEntries, challenges, friendships } from './tables';

const MAX_SPAN_MS = SOCIAL_LIMITS.challengeDays * DAY_MS;

function checkedDates(asked: { startsAt: string | null; endsAt: string }, now: string): ChallengeDates {
  const startMs = Math.max(Date.parse(asked.startsAt ?? now), Date.parse(now));
  const spanMs = Date.parse(asked.endsAt) - startMs;
  if (startMs - Date.parse(now) > MAX_SPAN_MS)
    throw invalid(`A challenge starts within ${SOCIAL_LIMITS.challengeDays} days.`, 'startsAt');
  if (spanMs < MINUTE_MS || spanMs > MAX_SPAN_MS)
    throw invalid(`A challenge lasts from a minute to ${SOCIAL_LIMITS.challengeDays} days.`, 'endsAt');
  return { startsAt: new Date(startMs).toISOString(), endsAt: asked.endsAt };
}

/** The run is locked before the challenge, as a submission does it, so that each sees all of the other. */
async function lockVisible(
  tx: Db,
  id: string,
  userId: string,
  now: string,
): Promise<ChallengeRow | undefined> {
  const isWanted = and(eq(challenges.id, id), visibleTo(tx, userId));
  const runId = tx.select({ id: challenges.runId }).from(challenges).where(isWanted);
  const [run] = await tx
    .select({ id: runs.id })
    .from(runs)
    .where(and(inArray(runs.id, runId), isSharedRun))
    .for('share');
  const [challenge] = run ? await lockChallenges(tx, isWanted) : [];
  return challenge && settle(tx, challenge, now);
}

async function lockOpenToAll(tx: Db, id: string, userId: string, now: string): Promise<ChallengeRow> {
  const challenge = await lockVisible(tx, id, userId, now);
  if (!challenge) throw notFound('challenge');
  if (challenge.kind !== 'community') throw forbidden('Only a community challenge can be joined or left.');
  if (!isLive(challenge.state)) throw conflict('This challenge has ended.');
  return challenge;
}

export const challengeHandlers = [
  handle(createChallenge, ({ db, now, userId, params: { id }, body }) => {
    const { runId, opponentId } = body;
    const athletes = opponentId ? [userId, opponentId] : [userId];
    return whileLocked(db, athletes, async (tx) => {
      const [saved] = await tx
        .select({ creatorId: challenges.creatorId })
        .from(challenges)
        .where(eq(challenges.id, id));
      if (saved?.creatorId === userId) return challengeDetail(tx, id, userId);

      const dates = checkedDates(body, now);
      const [run] = await tx
        .select({ id: runs.id })
        .from(runs)
        .where(and(eq(runs.id, runId), isSharedRun))
        .for('share');
      if (!run)
        throw conflict('A challenge needs a shared run. Share this run first, or choose another.', 'runId');
      if (
        opponentId &&
        !(await tx.$count(
          friendships,
          and(friendshipOf(userId, opponentId), eq(friendships.status, 'accepted')),
        ))
      ) {
        throw forbidden('You can challenge only a friend.');
      }
      if (
        (await tx.$count(challenges, and(eq(challenges.creatorId, userId), isUnfinished))) >=
        SOCIAL_LIMITS.liveChallenges
      ) {
        throw conflict(
          `You have opened ${SOCIAL_LIMITS.liveChallenges} challenges. Wait for one to end, or withdraw one.`,
        );
      }

      const kind = opponentId ? 'headToHead' : 'community';
      const [created] = await tx
        .insert(challenges)
        .values({ id, kind, runId, creatorId: userId, opponentId, ...dates, state: 'open', createdAt: now })
        .onConflictDoNothing()
        .returning();
      if (!created) throw idTaken();
      await tx
        .insert(challengeEntries)
        .values(athletes.map((athlete) => ({ challengeId: id, userId: athlete })));
      await settle(tx, created, now);
      return challengeDetail(tx, id, userId);
    });
  }),

  handle(answerChallenge, ({ db, now, userId, params: { id }, body: { accept } }) =>
    db.transaction(async (tx) => {
      const challenge = await lockVisible(tx, id, userId, now);
      if (!challenge) throw notFound('challenge');
      if (challenge.opponentId !== userId) throw forbidden('Only the athlete who was challenged can answer.');
      const outcome = outcomeOfAnswer(challenge, accept, await twoFastest(tx, id), now);
      if (outcome) await saveOutcome(tx, challenge, outcome);
      else if (challenge.state === 'expired') throw conflict('This challenge has expired.');
      // The same answer again is a retry, and changes nothing.
      else if (accept === (challenge.state === 'declined'))
        throw conflict(`This challenge has already been ${accept ? 'declined' : 'accepted'}.`);
      return challengeDetail(tx, id, userId);
    }),
  ),

  handle(withdrawChallenge, ({ db, now, userId, params: { id } }) =>
    db.transaction(async (tx) => {
      const challenge = await lockVisible(tx, id, userId, now);
      if (!challenge) return;
      if (challenge.creatorId !== userId) throw forbidden('Only its creator can withdraw a challenge.');
      const isTakenUp =
        challenge.kind === 'headToHead'
          ? challenge.state !== 'open'
          : (await tx.$count(
              challengeEntries,
              and(eq(challengeEntries.challengeId, id), ne(challengeEntries.userId, userId)),
            )) > 0;
      if (isTakenUp) throw conflict('This challenge can no longer be withdrawn.');
      await tx.delete(challenges).where(eq(challenges.id, id));
    }),
  ),

  handle(joinChallenge, ({ db, now, userId, params: { id } }) =>
    db.transaction(async (tx) => {
      await enterBest(tx, await lockOpenToAll(tx, id, userId, now), userId);
      return challengeDetail(tx, id, userId);
    }),
  ),

  handle(leaveChallenge, ({ db, now, userId, params: { id } }) =>
    db.transaction(async (tx) => {
      await lockOpenToAll(tx, id, userId, now);
      await tx
        .delete(challengeEntries)
        .where(and(eq(challengeEntries.challengeId, id), eq(challengeEntries.userId, userId)));
    }),
  ),
];
