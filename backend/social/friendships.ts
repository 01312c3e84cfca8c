import { and, eq, inArray, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { blocks, friendships } from './tables';

/** Rows that hold two athletes in two columns, in either order. */
export function eitherWay(columns: [PgColumn, PgColumn], one: string, other: string | PgColumn): SQL {
  const [first, second] = columns;
  return or(and(eq(first, one), eq(second, other)), and(eq(first, other), eq(second, one)))!;
}

export function friendshipOf(one: string, other: string): SQL {
  return eitherWay([friendships.userA, friendships.userB], one, other);
}

/** A subquery of an athlete's friends' ids, in brackets, for `inArray`. */
export function friendIdsOf(userId: string | Placeholder): SQL {
  const { userA, userB, status } = friendships;
  return sql`(select ${userB} from ${friendships} where ${userA} = ${userId} and ${status} = 'accepted'
    union all select ${userA} from ${friendships} where ${userB} = ${userId} and ${status} = 'accepted')`;
}

export async function isBlocked(db: Db, one: string, other: string): Promise<boolean> {
  return (await db.$count(blocks, eitherWay([blocks.blockerId, blocks.blockedId], one, other))) > 0;
}

/** Changes between athletes take turns. Their rows are locked in id order, so two changes cannot deadlock. */
export function whileLocked<Result>(
  db: Db,
  userIds: string[],
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
    return change(tx);
  });
}

/** Makes two athletes friends at once, unless one has blocked the other. Safe to repeat. */
export async function befriend(db: Db, userA: string, userB: string, now: string): Promise<void> {
  if (userA === userB) return;
  await whileLocked(db, [userA, userB], async (tx) => {
    if (await isBlocked(tx, userA, userB)) return;
    await tx.update(friendships).set({ status: 'accepted' }).where(friendshipOf(userA, userB));
    await tx
      .insert(friendships)
      .values({ userA, userB, status: 'accepted', createdAt: now })
      .onConflictDoNothing();
  });
}
