import { idSchema, instantSchema } from '@ows/core/contract/fields';
import * as z from 'zod';
import { create } from 'zustand';
import { Collection } from '@/data/collection';

const outboxItemSchema = z.object({
  id: idSchema,
  kind: z.string(),
  /** What the outbox screen calls it. */
  label: z.string(),
  payload: z.unknown(),
  queuedAt: instantSchema,
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const outboxItems = new Collection({ name: 'outbox', scope: 'account', schema: outboxItemSchema });

export interface Setback {
  tries: number;
  message: string;
  retryAtMs: number;
}

interface Activity {
  sending: { id: string; progress: number } | null;
  /** By item id. Kept in memory only, so each launch tries at once. */
  setbacks: Record<string, Setback | undefined>;
}

export const useOutboxActivity = create<Activity>(() => ({ sending: null, setbacks: {} }));

export async function itemsOldestFirst(): Promise<OutboxItem[]> {
  return (await outboxItems.list()).records.reverse();
}
