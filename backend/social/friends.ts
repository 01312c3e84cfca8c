import { randomBytes } from 'node:crypto';
import {
  acceptFriend,
  blockAthlete,
  type Contact,
  listFriends,
  removeFriend,
  renewFriendCode,
  requestFriend,
  SOCIAL_LIMITS,
  unblockAthlete,
} from '@ows/core/contract/api/social';
import { FRIEND_CODE_LENGTH, friendCodeFrom, readFriendCode } from '@ows/core/social/friendCode';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { handle } from '../http/handler';
import { conflict, invalid, notFound, Refusal } from '../http/refusal';
import { eitherWay, friendshipOf, isBlocked, whileLocked } from './friendships';
import { blocks, challenges, friendCodes, friendships } from './tables';

/** Also the answer to someone who is blocked, so that they cannot tell. */
const unknownCode = (): Refusal =>
  new Refusal(404, 'notFound', 'Nobody has this code. Check it with your friend.', { field: 'code' });

function involves(userId: string): SQL | undefined {
  return or(eq(friendships.userA, userId), eq(friendships.userB, userId));
}

function blockOf(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

/** Makes the code on first use, and draws again should another athlete have it. */
async function codeOf(db: Db, userId: string): Promise<string> {
  for (;;) {
    const [saved] = await db.select().from(friendCodes).where(eq(friendCodes.userId, userId));
    if (saved) return saved.code;
    await db
      .insert(friendCodes)
      .values({ userId, code: friendCodeFrom(randomBytes(FRIEND_CODE_LENGTH)) })
      .onConflictDoNothing();
  }
}

export async function contactsOf(db: Db, userId: string): Promise<Contact[]> {
  const { userA, userB, status } = friendships;
  const athlete = { userId: users.id, displayName: users.displayName };
  const relation = sql<
    Contact['relation']
  >`case when ${status} = 'accepted' then 'friend' when ${userA} = ${userId} then 'outgoing' else 'incoming' end`;
  const known = await db
    .select({ ...athlete, relation })
    .from(friendships)
    .innerJoin(users, eq(users.id, sql`case when ${userA} = ${userId} then ${userB} else ${userA} end`))
    .where(involves(userId));
  const blocked = await db
    .select(athlete)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, userId));
  return [...known, ...blocked.map((contact) => ({ ...contact, relation: 'blocked' as const }))].sort(
    (a, b) => a.displayName.localeCompare(b.displayName),
  );
}

async function ask(
  tx: Db,
  userA: string,
  userB: string,
  inviteCode: string,
  now: string,
): Promise<Contact['relation']> {
  if (await tx.$count(blocks, blockOf(userA, userB)))
    throw conflict('You have blocked this athlete. Unblock them first.', 'code');
  if (await isBlocked(tx, userA, userB)) throw unknownCode();
  const [saved] = await tx.select().from(friendships).where(friendshipOf(userA, userB));
  if (saved?.status === 'pending' && saved.userA === userA) return 'outgoing';
  if (saved) {
    await tx.update(friendships).set({ status: 'accepted' }).where(friendshipOf(userA, userB));
    return 'friend';
  }
  for (const athlete of [userA, userB]) {
    if ((await tx.$count(friendships, involves(athlete))) < SOCIAL_LIMITS.friends) continue;
    throw conflict(
      `${athlete === userA ? 'You have' : 'This athlete has'} reached the limit of ${SOCIAL_LIMITS.friends} friends and requests.`,
    );
  }
  await tx.insert(friendships).values({ userA, userB, status: 'pending', inviteCode, createdAt: now });
  return 'outgoing';
}

/** Unanswered challenges end with the friendship. Accepted ones run on, or this would be a way out of losing. */
async function endFriendship(tx: Db, one: string, other: string): Promise<boolean> {
  const ended = await tx.delete(friendships).where(friendshipOf(one, other)).returning();
  await tx
    .update(challenges)
    .set({ state: 'declined' })
    .where(
      and(eitherWay([challenges.creatorId, challenges.opponentId], one, other), eq(challenges.state, 'open')),
    );
  return ended.length > 0;
}

export const friendHandlers = [
  handle(listFriends, async ({ db, userId }) => ({
    code: await codeOf(db, userId),
    contacts: await contactsOf(db, userId),
  })),

  handle(renewFriendCode, async ({ db, userId }) => {
    await db.delete(friendCodes).where(eq(friendCodes.userId, userId));
  }),

  handle(requestFriend, async ({ db, now, userId, body }) => {
    const code = readFriendCode(body.code)!;
    const [owner] = await db
      .select({ userId: users.id, displayName: users.displayName })
      .from(friendCodes)
      .innerJoin(users, eq(users.id, friendCodes.userId))
      .where(eq(friendCodes.code, code));
    if (!owner) throw unknownCode();
    if (owner.userId === userId) throw invalid("This is your own code. Enter your friend's.", 'code');
    return {
      ...owner,
      relation: await whileLocked(db, [userId, owner.userId], (tx) =>
        ask(tx, userId, owner.userId, code, now),
      ),
    };
  }),

  handle(acceptFriend, async ({ db, userId, params: { id } }) => {
    const accepted = await db
      .update(friendships)
      .set({ status: 'accepted' })
      .where(
        and(friendshipOf(userId, id), or(eq(friendships.userB, userId), eq(friendships.status, 'accepted'))),
      )
      .returning();
    if (accepted.length === 0) throw notFound('friend request');
  }),

  handle(removeFriend, async ({ db, userId, params: { id } }) => {
    await whileLocked(db, [userId, id], (tx) => endFriendship(tx, userId, id));
  }),

  handle(blockAthlete, ({ db, now, userId, params: { id } }) =>
    whileLocked(db, [userId, id], async (tx) => {
      if (await tx.$count(blocks, blockOf(userId, id))) return;
      // A block shows a name, so it must not be a way to look up a stranger's.
      if (!(await endFriendship(tx, userId, id))) throw notFound('friend');
      if ((await tx.$count(blocks, eq(blocks.blockerId, userId))) >= SOCIAL_LIMITS.blocks) {
        throw conflict(
          `You have blocked ${SOCIAL_LIMITS.blocks} athletes. Get a new friend code, and unblock some.`,
        );
      }
      await tx.insert(blocks).values({ blockerId: userId, blockedId: id, createdAt: now });
    }),
  ),

  handle(unblockAthlete, async ({ db, userId, params: { id } }) => {
    await db.delete(blocks).where(blockOf(userId, id));
  }),
];
