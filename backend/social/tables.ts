import type { Challenge } from '@ows/core/contract/api/social';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownedBy, users } from '../accounts/tables';
import { instant } from '../db/columns';
import { attempts, runs } from '../races/tables';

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

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    kind: text().$type<Challenge['kind']>().notNull(),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    /** A community challenge outlives its creator's account. */
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    opponentId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    state: text().$type<Challenge['state']>().notNull(),
    winnerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    draw: boolean().notNull().default(false),
    provisional: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.runId),
    index().on(table.creatorId),
    index().on(table.opponentId),
    index().on(table.winnerId),
    index().on(table.state, table.endsAt),
    index('challenges_provisional')
      .on(table.endsAt)
      .where(sql`provisional`),
  ],
);

/** Who takes part, with their best attempt that counts once they have one. */
export const challengeEntries = pgTable(
  'challenge_entries',
  {
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    userId: ownedBy(),
    attemptId: uuid().references(() => attempts.id, { onDelete: 'set null' }),
    /** Copied from the attempt, which its athlete may delete once the challenge is over. */
    totalMs: integer(),
    manual: boolean(),
    /** Set when the outcome is final, so that nobody moves up when a rival deletes a result or an account. */
    finalRank: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.userId] }),
    index().on(table.userId),
    index().on(table.attemptId),
  ],
);
