import * as z from 'zod';

const listSchema = z.array(z.looseObject({}).catch({})).catch([]);
const serverPartSchema = z.object({
  workouts: listSchema,
  runs: listSchema,
  attempts: listSchema,
  /** Every other kind, each record with its kind and format. */
  records: listSchema,
});

interface ServerPart {
  /** By kind, as a device stores them. */
  records: Map<string, unknown[]>;
  tracks: Map<string, unknown>;
}

/** What the account held at an export, which the device may not have fetched. */
export function readServerPart(server: object | null, formats: Record<string, number>): ServerPart {
  const { workouts, runs, attempts, records } = serverPartSchema.parse(server ?? {});
  const part: ServerPart = { records: new Map(), tracks: new Map() };
  function add(kind: string, data: unknown, format: unknown = formats[kind] ?? 1): void {
    if (!part.records.has(kind)) part.records.set(kind, []);
    part.records.get(kind)?.push({ format, data });
  }
  for (const workout of workouts) add('workouts', workout);
  for (const run of runs) add('runs', { ...run, mine: true, uploaded: true });
  for (const { track, ...attempt } of attempts) {
    add('attempts', { ...attempt, uploaded: true, refusal: null });
    part.tracks.set(String(attempt.id), track);
  }
  for (const { kind, data, format } of records) if (typeof kind === 'string') add(kind, data, format);
  return part;
}
