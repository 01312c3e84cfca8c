import {
  type Challenge,
  type ChallengeDetail,
  getChallenge,
  listChallenges,
  SOCIAL_LIMITS,
  type Standing,
} from '@ows/core/contract/api/social';
import { idSchema, instantSchema } from '@ows/core/contract/fields';
import { and, desc, eq, getTableColumns, isNull, lte, not, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/cursor';
import { handle } from '../http/handler';
import { notFound } from '../http/refusal';
import { runs } from '../races/tables';
import { eitherWay } from './friendships';
import { isUndecided, isUnfinished, rankByTime, settleDue, takesPart } from './progress';
import { blocks, challengeEntries, challenges } from './tables';

export const isSharedRun = and(isNull(runs.deletedAt), eq(runs.visibility, 'shared'));

/** An athlete's own challenges, and community ones unless a block stands between them and the creator. */
export function visibleTo(db: Db, userId: string): SQL | undefined {
  const block = db
    .select({ one: sql`1` })
    .from(blocks)
    .where(eitherWay([blocks.blockerId, blocks.blockedId], userId, challenges.creatorId));
  return or(takesPart(db, userId), and(eq(challenges.kind, 'community'), notExists(block)));
}

function nameOf(userId: PgColumn): SQL<string | null> {
  return sql`(select ${users.displayName} from ${users} where ${users.id} = ${userId})`;
}

function newestChallenges(
  db: Db,
  userId: string,
  filter: SQL | undefined,
  limit: number,
): Promise<Challenge[]> {
  return db
    .select({
      ...getTableColumns(challenges),
      runTitle: runs.title,
      creatorName: nameOf(challenges.creatorId),
      opponentName: nameOf(challenges.opponentId),
      winnerName: nameOf(challenges.winnerId),
      athleteCount: db.$count(challengeEntries, eq(challengeEntries.challengeId, challenges.id)),
      joined: sql<boolean>`${takesPart(db, userId)}`,
    })
    .from(challenges)
    .innerJoin(runs, eq(runs.id, challenges.runId))
    .where(and(isSharedRun, filter))
    .orderBy(desc(challenges.createdAt), desc(challenges.id))
    .limit(limit);
}

async function standingsOf(db: Db, challengeId: string, viewerId: string): Promise<Standing[]> {
  const { userId, attemptId, totalMs, manual, finalRank } = challengeEntries;
  const ranked = db
    .select({
      userId,
      attemptId,
      totalMs,
      manual,
      rank: sql<number | null>`coalesce(${finalRank}, ${rankByTime})`.as('rank'),
      line: sql<number>`row_number() over (order by ${finalRank}, ${totalMs}, ${userId})`.as('line'),
    })
    .from(challengeEntries)
    .where(eq(challengeEntries.challengeId, challengeId))
    .as('ranked');
  return db
    .select({
      userId: ranked.userId,
      displayName: users.displayName,
      attemptId: ranked.attemptId,
      totalMs: ranked.totalMs,
      manual: ranked.manual,
      rank: ranked.rank,
    })
    .from(ranked)
    .innerJoin(users, eq(users.id, ranked.userId))
    .where(or(lte(ranked.line, SOCIAL_LIMITS.standings), eq(ranked.userId, viewerId)))
    .orderBy(ranked.line);
}

export async function challengeDetail(db: Db, id: string, userId: string): Promise<ChallengeDetail> {
  const [challenge] = await newestChallenges(
    db,
    userId,
    and(eq(challenges.id, id), visibleTo(db, userId)),
    1,
  );
  if (!challenge) throw notFound('challenge');
  return { ...challenge, standings: await standingsOf(db, id, userId) };
}

export const challengeViewHandlers = [
  handle(getChallenge, async ({ db, now, userId, params }) => {
    await settleDue(db, now);
    return challengeDetail(db, params.id, userId);
  }),

  handle(listChallenges, async ({ db, now, userId, query: { list, runId, limit, cursor } }) => {
    const after = cursor === undefined ? undefined : readCursor(z.tuple([instantSchema, idSchema]), cursor);
    const isOwn = takesPart(db, userId);
    const lists = {
      current: and(isOwn, isUndecided),
      past: and(isOwn, not(isUndecided)),
      community: and(not(isOwn), isUnfinished, visibleTo(db, userId)),
    };
    await settleDue(db, now);
    const isOlder = after && sql`(${challenges.createdAt}, ${challenges.id}) < (${after[0]}, ${after[1]})`;
    const isOnRun = runId === undefined ? undefined : eq(challenges.runId, runId);
    const rows = await newestChallenges(db, userId, and(lists[list], isOnRun, isOlder), limit + 1);
    return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  }),
];
