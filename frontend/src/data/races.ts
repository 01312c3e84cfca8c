import {
  attemptSummarySchema,
  runSchema,
  trackPointSchema,
  type RaceAttempt,
  type TrackPoint,
} from '@ows/core/contract/race';
import * as z from 'zod';
import { readText, removeFolder, writeFile } from '@/platform/files';
import { Collection } from './collection';

const savedRunSchema = runSchema.extend({
  /** False for someone else's run that was opened from a link or raced. */
  mine: z.boolean(),
  /** It is in the account, or on its way. */
  uploaded: z.boolean(),
  /** For someone else's: when this copy was known to be current. */
  asOfMs: z.number().optional(),
  /** For someone else's: the server no longer has it, so only its link and results lead to it. */
  withdrawn: z.boolean().optional(),
});
export type SavedRun = z.infer<typeof savedRunSchema>;

const savedAttemptSchema = attemptSummarySchema.extend({
  /** As for a run. */
  uploaded: z.boolean(),
  /** Why the server would not rank it. */
  refusal: z.string().nullable(),
});
export type SavedAttempt = z.infer<typeof savedAttemptSchema>;

export const runs = new Collection({ name: 'runs', scope: 'athlete', schema: savedRunSchema });

/** Finished and aborted races. The one under way is not here. */
export const attempts = new Collection({ name: 'attempts', scope: 'athlete', schema: savedAttemptSchema });

/** Every file of an attempt lives here, and goes when the attempt does. */
export function attemptFolder(attemptId: string): string {
  return `races/${attemptId}`;
}

const trackFile = (attemptId: string): string => `${attemptFolder(attemptId)}/track.json`;
const trackFileSchema = z.object({ format: z.literal(1), track: z.array(trackPointSchema) });

export function writeTrack(attemptId: string, track: readonly TrackPoint[]): Promise<void> {
  return writeFile(trackFile(attemptId), JSON.stringify({ format: 1, track }));
}

/** Rejects when the file is damaged. */
export async function readTrack(attemptId: string): Promise<TrackPoint[]> {
  const text = await readText(trackFile(attemptId));
  return text === null ? [] : trackFileSchema.parse(JSON.parse(text)).track;
}

export const isDamagedTrack = (error: unknown): boolean =>
  error instanceof SyntaxError || error instanceof z.ZodError;

/** An attempt with its track. */
export async function loadAttempt(id: string): Promise<RaceAttempt | null> {
  const saved = await attempts.get(id);
  return saved && { ...attemptSummarySchema.parse(saved), track: await readTrack(id) };
}

/** Files first: a record without them still opens, but files without a record could never be deleted. */
export async function removeAttempt(id: string): Promise<void> {
  await removeFolder(attemptFolder(id));
  await attempts.remove(id);
}
