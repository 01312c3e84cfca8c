import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { sqlStateOf, UNIQUE_VIOLATION } from '../http/errors';
import { conflict, signedOut } from '../http/refusal';
import type { Context } from '../services';
import { users } from './tables';

export type User = typeof users.$inferSelect;

function refuseTakenEmail(error: unknown): never {
  throw sqlStateOf(error) === UNIQUE_VIOLATION
    ? conflict('This email already has an account.', 'email')
    : error;
}

/** No row means that the account was deleted during this call. */
function only([user]: User[]): User {
  if (!user) throw signedOut();
  return user;
}

export function createUser(
  { db, now }: Context,
  fields: Pick<typeof users.$inferInsert, 'displayName' | 'email' | 'passwordHash'>,
): Promise<User> {
  return db
    .insert(users)
    .values({ ...fields, id: randomUUID(), createdAt: now })
    .returning()
    .then(only, refuseTakenEmail);
}

export function updateUser(db: Db, id: string, changes: Partial<User>): Promise<User> {
  return db
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id))
    .returning()
    .then(only, refuseTakenEmail);
}

export function getUser(db: Db, id: string): Promise<User> {
  return db.select().from(users).where(eq(users.id, id)).then(only);
}

export async function findUserByEmail(db: Db, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}
