import type * as z from 'zod';
import { invalid } from './refusal';

/** Sorts before every real id. */
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** The sort key that a `cursor` holds, with commas between its parts. */
export function readCursor<Key extends z.ZodType>(key: Key, cursor: string): z.output<Key> {
  const parsed = key.safeParse(cursor.split(','));
  if (!parsed.success) throw invalid('Pass the `next` of the page before as the cursor.', 'cursor');
  return parsed.data;
}

/** A page from rows that were fetched with one more than `limit`. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => (string | number)[],
): { items: Row[]; next: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next: last ? keyOf(last).join(',') : null };
}
