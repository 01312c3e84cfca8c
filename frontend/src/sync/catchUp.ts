import { getProfile } from '@ows/core/contract/api/accounts';
import { type SyncRefusal, type SyncReply, type SyncRequest, syncRecords } from '@ows/core/contract/api/sync';
import { exchangeAll } from '@ows/core/sync/exchange';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { api } from '@/api/client';
import { ApiError, messageOf } from '@/api/failure';
import { retryWaitMs } from '@/api/retryWait';
import { storeProfile, useSession } from '@/api/session';
import { toast } from '@/components/ui/toast';
import { useConnection } from '@/data/connection';
import { withLock } from '@/platform/storage';
import { tellOtherTabs, watchOtherTabs } from '@/platform/storageTabs';
import { type AccountDevice, openDevice, showLedger } from './device';
import { SYNCED_KINDS } from './kinds';
import { refreshRunLists } from './runLists';
import { useSyncStatus } from './status';

/** A run of saves, as when a file is restored, makes one call. */
const AFTER_CHANGE_MS = 300;

const running = new Mutex();
let nextRun: Promise<void> | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

function syncAfter(ms: number): void {
  clearTimeout(timer);
  timer = setTimeout(catchUp, ms);
}

/** What stays on the device alone is listed under Account. This is for a change that the athlete sees undone. */
function reportUndone(refusals: readonly SyncRefusal[]): void {
  const undone = refusals.find(({ kind, standing }) => standing || kind === 'runs');
  if (undone) toast(t('account:backup.notSent', { reason: undone.message }), 'fault');
}

async function exchange(device: AccountDevice): Promise<void> {
  async function send(body: SyncRequest): Promise<SyncReply> {
    await showLedger(device);
    device.checkOwner();
    const reply = await api(syncRecords, { body });
    if (body.records.some(({ kind }) => kind === 'runs' || kind === 'attempts')) refreshRunLists();
    return reply;
  }
  await withLock('sync', () => exchangeAll(device, send, reportUndone)).finally(() =>
    tellOtherTabs('sync', []),
  );
}

async function run(): Promise<void> {
  clearTimeout(timer);
  let device: AccountDevice | undefined;
  try {
    device = await openDevice();
    if (!useSession.getState().token) throw new ApiError('signedOut');
    if (!useConnection.getState().online) throw new ApiError('offline');
    await showLedger(device, { phase: 'running' });
    await exchange(device);
    failures = 0;
    await showLedger(device, { phase: 'idle', failure: null });
  } catch (error) {
    if (device) await showLedger(device).catch(() => undefined);
    const isOffline = !useConnection.getState().online;
    const isSignedOut = error instanceof ApiError && error.kind === 'signedOut';
    // Having no connection is no fault, unless it leaves the history looking empty.
    const isExpected =
      isSignedOut || (isOffline && error instanceof ApiError && useSyncStatus.getState().isComplete);
    useSyncStatus.setState(
      isExpected ? { phase: 'idle', failure: null } : { phase: 'failed', failure: messageOf(error) },
    );
    if (!isSignedOut && !isOffline) syncAfter(retryWaitMs(++failures, error));
    throw error;
  }
}

/** Resolves once the account has all that waited when it was called, or has refused it. */
export function syncNow(): Promise<void> {
  nextRun ??= running.runExclusive(() => {
    nextRun = undefined;
    return run();
  });
  return nextRun;
}

/** A failure shows in `useSyncStatus`, and is tried again. */
export function catchUp(): Promise<void> {
  return syncNow().catch(() => undefined);
}

/** Also takes a name or an email that another device has changed. */
export async function catchUpWithProfile(): Promise<void> {
  await syncNow()
    .then(async () => storeProfile(await api(getProfile)))
    .catch(() => undefined);
}

/** Makes no call unless one of the changes may go. */
async function followChanges(): Promise<void> {
  await showLedger(await openDevice());
  if (useSyncStatus.getState().waiting.size > 0) await catchUp();
}

let changeTimer: ReturnType<typeof setTimeout> | undefined;
for (const { collection } of SYNCED_KINDS.values()) {
  collection.subscribe((change) => {
    if (!change || change.origin === 'sync' || change.origin === 'tab') return;
    clearTimeout(changeTimer);
    changeTimer = setTimeout(() => followChanges().catch(() => undefined), AFTER_CHANGE_MS);
  });
}
watchOtherTabs(
  'sync',
  () =>
    void openDevice()
      .then(showLedger)
      .catch(() => undefined),
);
