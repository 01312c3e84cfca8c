import { postFeedback } from '@ows/core/contract/api/feedback';
import { eq } from 'drizzle-orm';
import { handle } from '../http/handler';
import type { Resource } from '../resource';
import { feedback } from './tables';

export const feedbackResource: Resource = {
  handlers: [
    handle(postFeedback, async ({ db, now, userId, body }) => {
      await db
        .insert(feedback)
        .values({ ...body, userId, createdAt: now })
        .onConflictDoNothing();
    }),
  ],
  exportFor: async ({ db }, userId) => ({
    feedback: await db.select().from(feedback).where(eq(feedback.userId, userId)),
  }),
};
