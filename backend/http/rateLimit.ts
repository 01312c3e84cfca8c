import { type RateName, RATES } from '@ows/core/contract/api/endpoint';
import { inArray, lte, sql } from 'drizzle-orm';
import { hashOf } from '../accounts/tokens';
import { type Context, MINUTE_MS, shifted } from '../services';
import { tooManyCalls } from './refusal';
import { rateCounts } from './tables';

/** Counts a call in the database, so that the limit holds across processes, and refuses it when over. */
export async function spendRate(
  { db, now, config }: Context,
  rate: RateName,
  subject: string,
): Promise<void> {
  const resetsAt = shifted(now, RATES[rate].minutes * MINUTE_MS);
  const lapsed = lte(rateCounts.resetsAt, now);
  const [count] = await db
    .insert(rateCounts)
    .values({ subject: hashOf(subject), rate, calls: 1, resetsAt })
    .onConflictDoUpdate({
      target: [rateCounts.subject, rateCounts.rate],
      set: {
        calls: sql`case when ${lapsed} then 1 else ${rateCounts.calls} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounts.resetsAt} end`,
      },
    })
    .returning();
  if (count && count.calls > RATES[rate].max * config.RATE_LIMIT_SCALE) {
    throw tooManyCalls(Date.parse(count.resetsAt) - Date.parse(now));
  }
}

export async function forgetRates({ db }: Context, subjects: readonly (string | null)[]): Promise<void> {
  await db
    .delete(rateCounts)
    .where(inArray(rateCounts.subject, subjects.filter((subject) => subject !== null).map(hashOf)));
}

export async function dropLapsedRates({ db, now }: Context): Promise<void> {
  await db.delete(rateCounts).where(lte(rateCounts.resetsAt, now));
}
