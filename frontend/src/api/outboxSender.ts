import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { useCameraOpen } from '@/data/cameraOpen';
import { useConnection } from '@/data/connection';
import { ApiError, messageOf } from './failure';
import { itemsOldestFirst, type OutboxItem, outboxItems, useOutboxActivity } from './outboxStore';
import { LONGEST_WAIT_MS, retryWaitMs } from './retryWait';
import { useSession } from './session';

export interface Sender {
  lane: string;
  send: (payload: unknown, onProgress: (share: number) => void) => Promise<unknown>;
  dropped: (payload: unknown, refusal: ApiError | null) => Promise<unknown>;
}

export const senders = new Map<string, Sender>();

let loadJobs: () => Promise<unknown> = async () => undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
const draining = new Mutex();
let nextDrain: Promise<void> | undefined;

function maySend(): boolean {
  return useSession.getState().token !== null && useConnection.getState().online && !useCameraOpen.getState();
}

async function senderOf({ kind }: OutboxItem): Promise<Sender | undefined> {
  if (!senders.has(kind)) await loadJobs();
  return senders.get(kind);
}

function putOff({ id }: OutboxItem, error: unknown): void {
  useOutboxActivity.setState(({ setbacks }) => {
    const tries = (setbacks[id]?.tries ?? 0) + 1;
    return {
      setbacks: {
        ...setbacks,
        [id]: { tries, message: messageOf(error), retryAtMs: Date.now() + retryWaitMs(tries, error) },
      },
    };
  });
}

/** The item leaves only after its send has ended, so a killed app repeats it rather than loses it. */
async function deliver(item: OutboxItem, sender: Sender): Promise<void> {
  const onProgress = (progress: number): void =>
    useOutboxActivity.setState({ sending: { id: item.id, progress } });
  onProgress(0);
  try {
    await sender.send(item.payload, onProgress);
  } catch (error) {
    if (!(error instanceof ApiError) || error.retry) throw error;
    toast(t('outbox:refused', { label: item.label, reason: error.message }), 'fault');
    await sender.dropped(item.payload, error);
  } finally {
    useOutboxActivity.setState({ sending: null });
  }
  await outboxItems.remove(item.id);
}

async function drain(): Promise<void> {
  clearTimeout(timer);
  if (!maySend()) return;
  const heldLanes = new Set<string>();
  let wakeAtMs = Infinity;
  const retryAtMs = ({ id }: OutboxItem): number => useOutboxActivity.getState().setbacks[id]?.retryAtMs ?? 0;

  for (const item of await itemsOldestFirst()) {
    if (!maySend()) return;
    const sender = await senderOf(item);
    // Since the list was read, the item may have been discarded, or another account signed in.
    if (!sender || heldLanes.has(sender.lane) || !(await outboxItems.get(item.id))) continue;
    if (retryAtMs(item) <= Date.now()) {
      try {
        await deliver(item, sender);
        continue;
      } catch (error) {
        putOff(item, error);
      }
    }
    heldLanes.add(sender.lane);
    wakeAtMs = Math.min(wakeAtMs, retryAtMs(item));
  }
  if (wakeAtMs < Infinity) timer = setTimeout(sendWhatIsDue, wakeAtMs - Date.now());
}

/** Resolves once everything that is due has been tried. It never rejects. */
export function sendWhatIsDue(): Promise<void> {
  nextDrain ??= draining.runExclusive(() => {
    nextDrain = undefined;
    return drain().catch(() => void (timer = setTimeout(sendWhatIsDue, LONGEST_WAIT_MS)));
  });
  return nextDrain;
}

export function retryNow(): Promise<void> {
  useOutboxActivity.setState({ setbacks: {} });
  return sendWhatIsDue();
}

export async function discardItem(item: OutboxItem): Promise<void> {
  await outboxItems.remove(item.id);
  await (await senderOf(item))?.dropped(item.payload, null);
  void sendWhatIsDue();
}

/** `load` imports every module that defines a job. It runs only when an item needs it. */
export function startOutbox(load: () => Promise<unknown>): void {
  loadJobs = load;
  useSession.subscribe((now, before) => now.token !== before.token && retryNow());
  useConnection.subscribe((now, before) => now.online && !before.online && retryNow());
  useCameraOpen.subscribe(sendWhatIsDue);
  void sendWhatIsDue();
}
