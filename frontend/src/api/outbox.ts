import { useMemo } from 'react';
import type * as z from 'zod';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { useRecords } from '@/data/useRecords';
import { ApiError } from './failure';
import { senders, sendWhatIsDue } from './outboxSender';
import { itemsOldestFirst, type OutboxItem, outboxItems, useOutboxActivity } from './outboxStore';

interface Definition<Payload> {
  /** Stored with each item, so it never changes. */
  kind: string;
  /** Keep it small: ids and file names, from which `send` builds the body. */
  payload: z.ZodType<Payload>;
  /** Items of one lane go in order, and one that fails holds up only its lane. */
  lane?: string;
  /** May run more than once for an item, so every call in it must be safe to repeat. */
  send: (payload: Payload, tools: { onProgress: (share: number) => void }) => Promise<unknown>;
  /** The item will never be sent. `refusal` is the server's, or null when the athlete discarded it. */
  onRejected?: (payload: Payload, refusal: ApiError | null) => unknown;
}

export interface Queued<Payload> extends OutboxItem {
  payload: Payload;
  /** From 0 to 1 while it is being sent, and null while it waits. */
  progress: number | null;
}

export interface OutboxJob<Payload> {
  /** Resolves once the item is stored. Sending starts by itself. */
  enqueue: (payload: Payload, label: string) => Promise<void>;
  waiting: () => Promise<Payload[]>;
  /** This job's items, newest first, kept up to date. */
  useQueued: () => Queued<Payload>[];
}

/** Call it at the top of a module, and import that module in features/shell/outboxJobs.ts. */
export function defineOutboxJob<Payload>(definition: Definition<Payload>): OutboxJob<Payload> {
  const { kind, payload: schema, lane = 'main', send, onRejected } = definition;
  senders.set(kind, {
    lane,
    send: (payload, onProgress) => send(schema.parse(payload), { onProgress }),
    dropped: async (payload, refusal) => onRejected?.(schema.parse(payload), refusal),
  });
  const ofThisJob = (items: OutboxItem[]): (OutboxItem & { payload: Payload })[] =>
    items.flatMap((item) => {
      const parsed = item.kind === kind ? schema.safeParse(item.payload) : null;
      return parsed?.success ? { ...item, payload: parsed.data } : [];
    });

  return {
    async enqueue(payload, label) {
      if (!ownerUserId()) throw new ApiError('signedOut');
      await outboxItems.put({
        id: newId(),
        kind,
        label,
        payload: schema.parse(payload),
        queuedAt: new Date().toISOString(),
      });
      void sendWhatIsDue();
    },
    waiting: async () => ofThisJob(await itemsOldestFirst()).map(({ payload }) => payload),
    useQueued() {
      const { records } = useRecords(outboxItems);
      const sending = useOutboxActivity((activity) => activity.sending);
      return useMemo(
        () =>
          ofThisJob(records).map((item) => ({
            ...item,
            progress: sending?.id === item.id ? sending.progress : null,
          })),
        [records, sending],
      );
    },
  };
}
