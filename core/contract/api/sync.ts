import * as z from 'zod';
import { endpoint } from './endpoint';

export const SYNC_LIMITS = {
  /** A call and its reply each carry at most this many records. */
  pageRecords: 200,
  /** A page ends once it has passed this size. */
  pageBytes: 2 ** 20,
  recordBytes: 6 * 2 ** 20,
  accountBytes: 100 * 2 ** 20,
} as const;

export const addressSchema = z.object({
  kind: z.string().regex(/^[a-zA-Z][\w-]{0,39}$/),
  id: z.string().regex(/^[\w.:-]{1,80}$/),
});
export type Address = z.infer<typeof addressSchema>;

const copySchema = z.object({
  format: z.int().min(1).max(1_000_000),
  /** Null once deleted. */
  data: z.record(z.string(), z.unknown()).nullable(),
  /** How often each part has been changed, by a path such as `/sets/ID/reps`. `""` counts deletions and returns. */
  edits: z.record(z.string(), z.int().min(0)),
});
export type Copy = z.infer<typeof copySchema>;

const syncRecordSchema = z.object({
  ...addressSchema.shape,
  ...copySchema.shape,
  /** Large, and never edited: a result's track. */
  attachment: z.unknown().optional(),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** The code for a result whose run is gone. The server never takes it again. */
export const WITHDRAWN = 'withdrawn';

const syncRefusalSchema = addressSchema.extend({
  code: z.string(),
  message: z.string(),
  /** The server's copy, when it has one, which stands. */
  standing: syncRecordSchema.optional(),
});
export type SyncRefusal = z.infer<typeof syncRefusalSchema>;

export const syncRecords = endpoint({
  method: 'POST',
  path: '/sync',
  summary: 'Merge changed records, and get those that changed since a cursor',
  access: 'athlete',
  maxBodyBytes: 10 * 2 ** 20,
  body: z.object({
    cursor: z.string().max(120).nullable().default(null),
    records: z.array(syncRecordSchema).max(SYNC_LIMITS.pageRecords).default([]),
  }),
  reply: z.object({
    records: z.array(syncRecordSchema),
    refused: z.array(syncRefusalSchema),
    cursor: z.string(),
    more: z.boolean(),
    /** The server has no trace of the cursor, as after a restore from a dump. The feed has begun again. */
    restarted: z.boolean(),
  }),
});
export type SyncRequest = z.output<typeof syncRecords.body>;
export type SyncReply = z.output<typeof syncRecords.reply>;
