import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import { runs } from '../races/tables';
import type { Resource } from '../resource';
import { MINUTE_MS } from '../services';
import { challengeHandlers } from './challenges';
import { challengeViewHandlers } from './challengeViews';
import { contactsOf, friendHandlers } from './friends';
import { settleDue, takesPart } from './progress';
import { challengeEntries, challenges, friendCodes } from './tables';

export const socialResource: Resource = {
  handlers: [...friendHandlers, ...challengeViewHandlers, ...challengeHandlers],

  jobs: [
    { name: 'settle-challenges', everyMs: MINUTE_MS, run: ({ db, now }) => settleDue(db, now) },
    {
      name: 'purge-challenges-on-deleted-runs',
      everyMs: 60 * MINUTE_MS,
      async run({ db }) {
        const deleted = db.select({ id: runs.id }).from(runs).where(isNotNull(runs.deletedAt));
        await db.delete(challenges).where(inArray(challenges.runId, deleted));
      },
    },
  ],

  exportFor: async ({ db }, userId) => ({
    friendCodes: await db.select().from(friendCodes).where(eq(friendCodes.userId, userId)),
    friends: await contactsOf(db, userId),
    challenges: await db
      .select()
      .from(challenges)
      .where(or(takesPart(db, userId), eq(challenges.creatorId, userId))),
    challengeEntries: await db.select().from(challengeEntries).where(eq(challengeEntries.userId, userId)),
  }),

  async beforeErase({ db }, userId) {
    await db
      .delete(challenges)
      .where(and(eq(challenges.creatorId, userId), eq(challenges.kind, 'headToHead')));
  },
};
