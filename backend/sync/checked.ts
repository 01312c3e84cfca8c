import * as z from 'zod';
import { invalid } from '../http/refusal';

/** As a `uuid` column gives it back. */
export const storedIdSchema = z.uuid().lowercase();

/** For the part of a synced record that the contract leaves open. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [issue] = error.issues;
  throw invalid(`${issue?.path.join('.') || 'id'}: ${issue?.message}`);
}
