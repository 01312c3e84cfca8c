import { InvalidArgumentError } from 'commander';
import type * as z from 'zod';

export const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (text: string): Value => {
    const parsed = schema.safeParse(text);
    if (!parsed.success) throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
    return parsed.data;
  };

/** One JSON object a line, which also keeps athletes' text from steering the terminal. */
export function printRows(rows: readonly object[], whenEmpty: string): void {
  if (rows.length === 0) console.error(whenEmpty);
  for (const row of rows) console.log(JSON.stringify(row));
}
