import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getUser } from '../accounts/users';
import type { Db } from '../db/database';
import { forbidden, Refusal } from '../http/refusal';
import { type Context, DAY_MS, HOUR_MS, shifted } from '../services';
import { contributors } from './tables';

export const NEW_ACCOUNT_MS = 7 * DAY_MS;

/** How many an account may contribute in a day, while it is new and later. */
export const DAILY_LIMITS = {
  stations: { fresh: 5, settled: 20, words: 'new stations' },
  edits: { fresh: 10, settled: 40, words: 'edits' },
  answers: { fresh: 10, settled: 40, words: "answers to others' stations and edits" },
  reports: { fresh: 3, settled: 10, words: 'station reports' },
  marks: { fresh: 6, settled: 30, words: 'broken or repaired pieces' },
  photos: { fresh: 20, settled: 60, words: 'photos' },
  tips: { fresh: 5, settled: 20, words: 'tips' },
  postReports: { fresh: 5, settled: 30, words: 'reports of photos and tips' },
} as const;

export interface Contribution extends Context {
  readonly userId: string;
}

type Contributor = typeof contributors.$inferSelect;

/** Makes the row when it is missing, and locks it. */
export async function lockContributor(db: Db, userId: string): Promise<Contributor> {
  const [contributor] = await db
    .insert(contributors)
    .values({ alias: randomUUID(), userId })
    .onConflictDoUpdate({ target: contributors.userId, set: { userId } })
    .returning();
  return contributor!;
}

export async function aliasesOf(db: Db, userIds: readonly string[]): Promise<string[]> {
  const aliases = [];
  for (const userId of new Set(userIds)) {
    // Read first: locking another athlete's row could deadlock with their own call.
    const [known] = await db.select().from(contributors).where(eq(contributors.userId, userId));
    aliases.push((known ?? (await lockContributor(db, userId))).alias);
  }
  return aliases;
}

/** Counts a contribution, or refuses it. Call it in the contribution's transaction, once it is known not to be a repeat. */
export async function spendAllowance(
  { db, now, config, userId }: Contribution,
  kind: keyof typeof DAILY_LIMITS,
): Promise<void> {
  const contributor = await lockContributor(db, userId);
  if (contributor.barredAt) throw forbidden('This account is barred from changing the map.');

  const { dayEndsAt, spent }: Pick<Contributor, 'spent'> & { dayEndsAt: string } =
    contributor.dayEndsAt && contributor.dayEndsAt > now
      ? { dayEndsAt: contributor.dayEndsAt, spent: contributor.spent }
      : { dayEndsAt: shifted(now, DAY_MS), spent: {} };
  const isNew = shifted((await getUser(db, userId)).createdAt, NEW_ACCOUNT_MS) > now;
  const limit = DAILY_LIMITS[kind][isNew ? 'fresh' : 'settled'] * config.RATE_LIMIT_SCALE;
  const count = (spent[kind] ?? 0) + 1;
  if (count > limit) {
    const waitMs = Date.parse(dayEndsAt) - Date.parse(now);
    const rule = `${isNew ? 'A new' : 'An'} account can send ${limit} ${DAILY_LIMITS[kind].words} a day.`;
    throw new Refusal(429, 'dailyLimit', `${rule} Try again in ${Math.ceil(waitMs / HOUR_MS)} h.`, {
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    });
  }
  await db
    .update(contributors)
    .set({ dayEndsAt, spent: { ...spent, [kind]: count } })
    .where(eq(contributors.userId, userId));
}
