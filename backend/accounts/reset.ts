import { RESET_LINK_MINUTES, requestReset, resetPassword } from '@ows/core/contract/api/accounts';
import { and, eq, gt } from 'drizzle-orm';
import { type Config, publicLink } from '../config';
import { handle } from '../http/handler';
import { forgetRates, spendRate } from '../http/rateLimit';
import { deadLink } from '../http/refusal';
import { sendMail } from '../mail';
import { type Context, MINUTE_MS, shifted } from '../services';
import { hashPassword } from './passwords';
import { openSession } from './sessions';
import { passwordResets, sessions } from './tables';
import { hashOf, newToken } from './tokens';
import { findUserByEmail, updateUser } from './users';

/** A new link that replaces any older one, or null when the email has no account. */
export async function issueResetLink(
  { db, now, config }: Context,
  email: string,
  minutes = RESET_LINK_MINUTES,
): Promise<string | null> {
  const user = await findUserByEmail(db, email);
  if (!user) return null;
  const token = newToken();
  const link = { tokenHash: hashOf(token), expiresAt: shifted(now, minutes * MINUTE_MS) };
  await db
    .insert(passwordResets)
    .values({ userId: user.id, ...link })
    .onConflictDoUpdate({ target: passwordResets.userId, set: link });
  return publicLink(config, `/reset/${token}`);
}

function mailResetLink(config: Config, to: string, link: string): Promise<void> {
  return sendMail(config, {
    to,
    subject: 'Reset your Outdoor Workout Station password',
    text: [
      `Open this link within ${RESET_LINK_MINUTES} minutes to choose a new password:`,
      link,
      'If you did not ask for it, ignore this mail. Your password stays as it is.',
    ].join('\n\n'),
  });
}

export const resetHandlers = [
  handle(requestReset, async (call) => {
    const { config, body, request } = call;
    if (!config.SMTP_URL) return { delivery: 'operator' as const };
    await spendRate(call, 'mail', body.email);
    const link = await issueResetLink(call, body.email);
    // Not awaited: a slow mail server would show which emails have accounts.
    if (link) {
      mailResetLink(config, body.email, link).catch((error: NodeJS.ErrnoException) =>
        request.log.error({ code: error.code }, 'A reset link could not be mailed. Check SMTP_URL'),
      );
    }
    return { delivery: 'mail' as const };
  }),

  handle(resetPassword, async (call) => {
    const passwordHash = await hashPassword(call.body.password);
    return call.db.transaction(async (db) => {
      const [link] = await db
        .delete(passwordResets)
        .where(
          and(eq(passwordResets.tokenHash, hashOf(call.body.token)), gt(passwordResets.expiresAt, call.now)),
        )
        .returning();
      if (!link) throw deadLink();
      const user = await updateUser(db, link.userId, { passwordHash });
      await db.delete(sessions).where(eq(sessions.userId, user.id));
      await forgetRates({ ...call, db }, [user.email]);
      return openSession({ ...call, db }, user);
    });
  }),
];
