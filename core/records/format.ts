import * as z from 'zod';
import { withUnknownFields } from './unknownFields';

/** How one kind of record is written, on the device, on the server and in an export. */
export interface RecordFormat<T> {
  schema: z.ZodType<T>;
  /** The first turns format 1 into format 2, and so on. Each keeps the fields that it does not know. */
  migrations?: readonly ((data: Record<string, unknown>) => Record<string, unknown>)[];
}

/** A record as it is stored and sent. Its data is not looked at, so anything can carry a newer one. */
export const versionedSchema = z.object({ format: z.int().min(1), data: z.record(z.string(), z.unknown()) });
export type Versioned = z.infer<typeof versionedSchema>;

/** `newer`: a later release wrote it, in a later format or with an exercise, fault or other word that this one lacks. */
export type Unreadable = 'newer' | 'damaged';
export type Decoded<T> = { status: 'readable'; record: T } | { status: Unreadable };

export function formatNumberOf({ migrations = [] }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

function isUnknownWord(issue: z.core.$ZodIssue): boolean {
  if (issue.code === 'invalid_union') return issue.errors.flat().some(isUnknownWord);
  if (issue.code === 'invalid_key') return issue.issues.some(isUnknownWord);
  if (issue.code === 'unrecognized_keys') return true;
  // An exercise id is no enum, since athletes name their own.
  const isChoice =
    issue.code === 'invalid_value' || (issue.code === 'custom' && issue.path.at(-1) === 'exerciseId');
  return isChoice && typeof issue.input === 'string' && issue.input !== '';
}

/** In today's format, unchecked. One that is newer, or that a migration fails on, comes back as it is. */
export function upgradeRecord(kind: RecordFormat<unknown>, stored: Versioned): Versioned {
  const pending = kind.migrations?.slice(stored.format - 1) ?? [];
  try {
    const data = pending.reduce((older, migrate) => migrate(older), stored.data);
    return { format: stored.format + pending.length, data };
  } catch {
    return stored;
  }
}

/** Never throws. A readable record is in today's format, and still has the fields that this release does not know. */
export function decodeRecord<T>(kind: RecordFormat<T>, stored: unknown): Decoded<T> {
  const versioned = versionedSchema.safeParse(stored).data;
  if (!versioned) return { status: 'damaged' };
  if (versioned.format > formatNumberOf(kind)) return { status: 'newer' };
  const { format, data } = upgradeRecord(kind, versioned);
  if (format < formatNumberOf(kind)) return { status: 'damaged' };
  const parsed = kind.schema.safeParse(data, { reportInput: true });
  if (parsed.success)
    return { status: 'readable', record: withUnknownFields(parsed.data, data, parsed.data) };
  return { status: parsed.error.issues.some(isUnknownWord) ? 'newer' : 'damaged' };
}

/**
 * Throws when the record breaks its schema. Unknown fields stay, both its own and those of the record that
 * it `replaces`, which a form that builds the record afresh has dropped.
 */
export function encodeRecord<T>(kind: RecordFormat<T>, record: T, replaces?: T): Versioned {
  const known = kind.schema.parse(record);
  const own = withUnknownFields(known, record, known);
  const data = replaces ? withUnknownFields(own, replaces, kind.schema.parse(replaces)) : own;
  return { format: formatNumberOf(kind), data: data as Versioned['data'] };
}
