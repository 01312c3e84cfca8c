import type * as z from 'zod';

export interface RecordFormat<T> {
  schema: z.ZodType<T>;
  /** A quicker check for reading, where a record is large and `schema` has passed it on writing. */
  readSchema?: z.ZodType<T>;
  /** The first turns format 1 into format 2, and so on. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export function encodeRecord<T>({ migrations = [] }: RecordFormat<T>, owner: string, data: T): string {
  return JSON.stringify({ format: migrations.length + 1, owner, data });
}

/** Null for a record that is damaged or comes from a newer release. */
export function decodeRecord<T>(
  { schema, readSchema = schema, migrations = [] }: RecordFormat<T>,
  text: string,
): T | null {
  try {
    const { format, data } = JSON.parse(text) as { format: number; data: unknown };
    if (!(format >= 1 && format <= migrations.length + 1)) return null;
    return readSchema.parse(migrations.slice(format - 1).reduce((older, migrate) => migrate(older), data));
  } catch {
    return null;
  }
}
