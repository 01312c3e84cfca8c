import {
  checkAccount,
  getProfile,
  setCredentials,
  signIn,
  signOut,
  signUp,
  updateProfile,
} from '@ows/core/contract/api/accounts';
import { and, eq, lte, ne } from 'drizzle-orm';
import { handle } from '../http/handler';
import { dropLapsedRates, forgetRates, spendRate } from '../http/rateLimit';
import { invalid, Refusal } from '../http/refusal';
import type { Resource } from '../resource';
import { type Context, MINUTE_MS } from '../services';
import { inviteHandlers } from './invites';
import { hashPassword, isPasswordOf } from './passwords';
import { resetHandlers } from './reset';
import { openSession, profileOf } from './sessions';
import { invites, passwordResets, sessions, users } from './tables';
import { createUser, findUserByEmail, getUser, updateUser } from './users';

async function dropLapsed(context: Context): Promise<void> {
  for (const table of [sessions, passwordResets, invites]) {
    await context.db.delete(table).where(lte(table.expiresAt, context.now));
  }
  await dropLapsedRates(context);
}

export const accountsResource: Resource = {
  handlers: [
    handle(signUp, async (call) => {
      const { displayName, email, password } = call.body;
      const passwordHash = await hashPassword(password);
      return call.db.transaction(async (db) =>
        openSession({ ...call, db }, await createUser({ ...call, db }, { displayName, email, passwordHash })),
      );
    }),

    handle(checkAccount, async ({ db, params }) => ({
      exists: (await db.$count(users, eq(users.id, params.id))) > 0,
    })),

    handle(signIn, async (call) => {
      const { email, password } = call.body;
      // Guesses are limited for each account too, since they can come from many addresses.
      await spendRate(call, 'password', email);
      const user = await findUserByEmail(call.db, email);
      if (!(await isPasswordOf(user?.passwordHash, password)) || !user) {
        throw new Refusal(401, 'wrongPassword', 'The email or the password is wrong.', { field: 'password' });
      }
      await forgetRates(call, [email]);
      return openSession(call, user);
    }),

    handle(signOut, async ({ db, tokenHash }) => {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    }),

    handle(getProfile, async ({ db, userId }) => profileOf(await getUser(db, userId))),

    handle(updateProfile, async ({ db, userId, body }) => profileOf(await updateUser(db, userId, body))),

    handle(setCredentials, async ({ db, userId, tokenHash, body }) => {
      const before = await getUser(db, userId);
      if (before.passwordHash && !(await isPasswordOf(before.passwordHash, body.currentPassword ?? ''))) {
        // A retry after a lost reply asks for what the account already has.
        if (body.email === before.email && (await isPasswordOf(before.passwordHash, body.password ?? ''))) {
          return profileOf(before);
        }
        throw new Refusal(403, 'wrongPassword', 'This is not your current password.', {
          field: 'currentPassword',
        });
      }
      const passwordHash = body.password ? await hashPassword(body.password) : before.passwordHash;
      if (!passwordHash) throw invalid('Choose a password of at least 8 characters', 'password');
      return db.transaction(async (tx) => {
        await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
        await tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
        return profileOf(await updateUser(tx, userId, { email: body.email, passwordHash }));
      });
    }),

    ...resetHandlers,
    ...inviteHandlers,
  ],

  jobs: [{ name: 'drop-lapsed-tokens', everyMs: 10 * MINUTE_MS, run: dropLapsed }],

  async exportFor({ db }, userId) {
    const user = await getUser(db, userId);
    return { profile: { ...profileOf(user), createdAt: user.createdAt } };
  },

  async beforeErase(context, userId) {
    await forgetRates(context, [userId, (await getUser(context.db, userId)).email]);
  },
};
