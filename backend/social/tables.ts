import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';
import { instant } from '../db/columns';

export const friendCodes = pgTable('friend_codes', {
  userId: ownedBy().primaryKey(),
  code: text().notNull().unique(),
});

/** One row a pair: `userA` asked, `userB` was asked. */
export const friendships = pgTable(
  'friendships',
  {
    userA: ownedBy(),
    userB: ownedBy(),
    status: text().$type<'pending' | 'accepted'>().notNull(),
    /** The code that `userA` entered. Null for friends by an invite link. */
    inviteCode: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index().on(table.userB),
    uniqueIndex('friendships_pair').on(sql`least(user_a, user_b)`, sql`greatest(user_a, user_b)`),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: ownedBy(), blockedId: ownedBy(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
