import {
  acceptInvite,
  createInvite,
  INVITE_DAYS,
  joinByInvite,
  previewInvite,
} from '@ows/core/contract/api/accounts';
import { eq } from 'drizzle-orm';
import { publicLink } from '../config';
import { handle } from '../http/handler';
import { conflict, deadLink } from '../http/refusal';
import { type Context, DAY_MS, MINUTE_MS, shifted } from '../services';
import { befriend, isBlocked } from '../social/friendships';
import { openSession } from './sessions';
import { invites } from './tables';
import { hashOf, newToken } from './tokens';
import { createUser, getUser } from './users';

/** How long the device that used an invite may repeat its call, in case the reply was lost. */
const REPEAT_MS = 10 * MINUTE_MS;

type Invite = typeof invites.$inferSelect;

async function lockInvite({ db, now }: Context, token: string): Promise<Invite> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(eq(invites.tokenHash, hashOf(token)))
    .for('update');
  if (!invite || invite.expiresAt <= now) throw deadLink();
  return invite;
}

async function spendInvite(
  { db, now }: Context,
  invite: Invite,
  usedBy: string,
  requestHash?: string,
): Promise<void> {
  if (invite.usedBy) throw deadLink();
  await db
    .update(invites)
    .set({ usedBy, requestHash, expiresAt: shifted(now, REPEAT_MS) })
    .where(eq(invites.tokenHash, invite.tokenHash));
  await befriend(db, invite.senderId, usedBy, now);
}

export const inviteHandlers = [
  handle(createInvite, async ({ db, now, config, userId }) => {
    const token = newToken();
    const expiresAt = shifted(now, INVITE_DAYS * DAY_MS);
    await db.insert(invites).values({ tokenHash: hashOf(token), senderId: userId, expiresAt });
    return { url: publicLink(config, `/invite/${token}`), expiresAt };
  }),

  handle(previewInvite, async (call) => {
    const invite = await lockInvite(call, call.body.token);
    if (invite.usedBy) throw deadLink();
    return { senderName: (await getUser(call.db, invite.senderId)).displayName };
  }),

  handle(joinByInvite, (call) =>
    call.db.transaction(async (db) => {
      const context = { ...call, db };
      const { token, requestId, displayName } = call.body;
      const invite = await lockInvite(context, token);
      if (invite.usedBy && invite.requestHash === hashOf(requestId)) {
        return openSession(context, await getUser(db, invite.usedBy));
      }
      const user = await createUser(context, { displayName });
      await spendInvite(context, invite, user.id, hashOf(requestId));
      return openSession(context, user);
    }),
  ),

  handle(acceptInvite, (call) =>
    call.db.transaction(async (db) => {
      const context = { ...call, db };
      const invite = await lockInvite(context, call.body.token);
      if (invite.senderId === call.userId) throw conflict('This is your own invite. Send it to a friend.');
      // The same words either way, so that neither athlete learns who blocked whom.
      if (await isBlocked(db, invite.senderId, call.userId))
        throw conflict('You cannot become friends with this athlete.');
      if (invite.usedBy !== call.userId) await spendInvite(context, invite, call.userId);
      return { senderName: (await getUser(db, invite.senderId)).displayName };
    }),
  ),
];
