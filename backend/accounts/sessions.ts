import type { Profile, Session } from '@ows/core/contract/api/accounts';
import { eq, sql } from 'drizzle-orm';
import { preparedOnce } from '../db/database';
import { type Context, DAY_MS, shifted } from '../services';
import { sessions } from './tables';
import { hashOf, newToken } from './tokens';
import type { User } from './users';

/** A token lapses after this long unused. An account made by an invite has no other way in. */
const IDLE_LIFE_MS = 365 * DAY_MS;

export interface Caller {
  readonly userId: string;
  readonly tokenHash: string;
}

export function profileOf({ id, displayName, email, healthSync, units }: User): Profile {
  return { userId: id, displayName, email, healthSync, units };
}

export async function openSession({ db, now }: Context, user: User): Promise<Session> {
  const token = newToken();
  await db
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId: user.id, expiresAt: shifted(now, IDLE_LIFE_MS) });
  return { token, profile: profileOf(user) };
}

const sessionByHash = preparedOnce((db) =>
  db
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_hash'),
);

/** Who an Authorization header belongs to, or null. */
export async function findCaller({ db, now }: Context, authorization = ''): Promise<Caller | null> {
  const token = /^bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) return null;
  const tokenHash = hashOf(token);
  const [session] = await sessionByHash(db).execute({ tokenHash });
  if (!session || session.expiresAt <= now) return null;
  if (session.expiresAt < shifted(now, IDLE_LIFE_MS - DAY_MS)) {
    await db
      .update(sessions)
      .set({ expiresAt: shifted(now, IDLE_LIFE_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { userId: session.userId, tokenHash };
}
