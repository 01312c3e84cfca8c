import type { Profile, Session } from '@ows/core/contract/api/accounts';
import { eq, sql } from 'drizzle-orm';
import { batched } from '../db/batched';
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

/** Nothing is cached, so a revoked token stops working at once in every process. */
const sessionFinder = preparedOnce((db) => {
  const withHashes = db
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')})`)
    .prepare('sessions_with_hashes');
  return batched(async (hashes: string[]) => {
    const found = new Map((await withHashes.execute({ hashes })).map((row) => [row.tokenHash, row]));
    return hashes.map((hash) => found.get(hash));
  });
});

/** Who an Authorization header belongs to, or null. */
export async function findCaller({ db, now }: Context, authorization = ''): Promise<Caller | null> {
  const token = /^bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) return null;
  const tokenHash = hashOf(token);
  const session = await sessionFinder(db)(tokenHash);
  if (!session || session.expiresAt <= now) return null;
  if (session.expiresAt < shifted(now, IDLE_LIFE_MS - DAY_MS)) {
    // A full disk refuses writes, and reading should go on.
    await db
      .update(sessions)
      .set({ expiresAt: shifted(now, IDLE_LIFE_MS) })
      .where(eq(sessions.tokenHash, tokenHash))
      .catch(() => undefined);
  }
  return { userId: session.userId, tokenHash };
}
