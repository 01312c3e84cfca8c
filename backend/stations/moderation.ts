import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { findUserByEmail } from '../accounts/users';
import type { Db } from '../db/database';
import { OperatorError } from '../operatorError';
import type { Context } from '../services';
import { changeStation, patchStation } from './changes';
import { lockContributor } from './contributors';
import { contributors, stationHistory, stationRemovals } from './tables';

/** Undoes a removal and dismisses its reports. False when the station was not removed. */
export function restoreStation(context: Context, id: string): Promise<boolean> {
  return changeStation(context, id, async (locked, station) => {
    if (station.status !== 'removed') return false;
    const [removal] = await locked.db.select().from(stationRemovals).where(eq(stationRemovals.stationId, id));
    await patchStation(
      locked,
      station,
      { status: removal?.statusBefore ?? 'active' },
      { kind: 'restored', by: [] },
    );
    return true;
  });
}

/** Noted even for a station that is removed already, so that no undo brings it back. */
export async function removeStation(context: Context, id: string): Promise<void> {
  await changeStation(context, id, (locked, station) =>
    patchStation(locked, station, { status: 'removed' }, { kind: 'removed', by: [] }),
  );
}

/** The alias of an account, given as that alias, its email or its id. */
export async function aliasOf(db: Db, account: string): Promise<string> {
  const isEmail = account.includes('@');
  const [known] = isEmail ? [] : await db.select().from(contributors).where(eq(contributors.alias, account));
  if (known) return known.alias;
  const [user] = isEmail
    ? [await findUserByEmail(db, account)]
    : await db.select().from(users).where(eq(users.id, account));
  if (!user) throw new OperatorError(`No account has the email, id or alias ${account}.`);
  return (await lockContributor(db, user.id)).alias;
}

export async function setBarred({ db, now }: Context, aliases: string[], barred: boolean): Promise<void> {
  await db
    .update(contributors)
    .set({ barredAt: barred ? now : null })
    .where(inArray(contributors.alias, aliases));
}

/** Newest first. Each alias comes with its account for as long as that exists. */
export async function readHistory(db: Db, filters: (SQL | undefined)[], limit: number): Promise<object[]> {
  const entries = await db
    .select()
    .from(stationHistory)
    .where(and(...filters))
    .orderBy(desc(stationHistory.id))
    .limit(limit);
  const accounts = await db
    .select({ alias: contributors.alias, name: users.displayName, email: users.email })
    .from(contributors)
    .innerJoin(users, eq(users.id, contributors.userId))
    .where(inArray(contributors.alias, [...new Set(entries.flatMap(({ aliases }) => aliases))]));
  const byAlias = new Map(accounts.map((account) => [account.alias, account]));
  return entries.map(({ at, stationId, kind, aliases, before, after, subjectId, undoneAt }) => ({
    at,
    stationId,
    kind,
    by: aliases.length > 0 ? aliases.map((alias) => byAlias.get(alias) ?? { alias }) : 'operator',
    before,
    after,
    ...(subjectId && { subjectId }),
    ...(undoneAt && { undoneAt }),
  }));
}
