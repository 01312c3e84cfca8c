import { noteChanges } from '@ows/core/sync/choice';
import { byKind, type Device, type DeviceKind } from '@ows/core/sync/device';
import { type Entry, Ledger } from '@ows/core/sync/ledger';
import { ApiError } from '@/api/failure';
import { changeNotePrefix } from '@/data/collection';
import { ownerUserId } from '@/data/owner';
import { listKeys, readValues, withLock, writeBatch } from '@/platform/storage';
import { takeOverFirstRelease } from './firstRelease';
import { SYNCED_KINDS } from './kinds';
import { addressKey, type SyncStatus, useSyncStatus } from './status';

export interface AccountDevice extends Device {
  /** Throws once its account is no longer the one in view, so that no step reaches the next one's records. */
  checkOwner: () => void;
}

function deviceOf(userId: string): AccountDevice {
  function checkOwner(): void {
    if (ownerUserId() !== userId) throw new ApiError('signedOut');
  }
  const kinds = [...SYNCED_KINDS].map(([name, kind]): [string, DeviceKind] => [
    name,
    {
      ...kind,
      async rewrite(ids, change) {
        checkOwner();
        await kind.collection.rewrite(ids, change);
      },
    },
  ]);
  async function writeWhileOwner(entries: Map<string, string | null>): Promise<void> {
    checkOwner();
    await writeBatch(entries);
  }
  return {
    checkOwner,
    kinds: new Map(kinds),
    ledger: new Ledger({ readValues, listKeys, writeBatch: writeWhileOwner }, userId),
    exclusively: (step) => withLock('sync-ledger', step),
  };
}

/** The account in view, with every change that the athlete has saved looked at. Rejects for a guest. */
export async function openDevice(): Promise<AccountDevice> {
  const userId = ownerUserId();
  if (!userId) throw new ApiError('signedOut');
  const device = deviceOf(userId);
  await device.exclusively(() => takeOverFirstRelease(device));
  for (const kind of SYNCED_KINDS.keys()) {
    const prefix = changeNotePrefix(userId, kind);
    const notes = await listKeys(prefix);
    if (notes.length === 0) continue;
    await noteChanges(
      device,
      kind,
      notes.map((key) => key.slice(prefix.length)),
      notes.map((key): Entry => [key, null]),
    );
  }
  return device;
}

/** Shows what the ledger holds now, along with `others`. */
export async function showLedger(
  { ledger, checkOwner }: AccountDevice,
  others: Partial<SyncStatus> = {},
): Promise<void> {
  const refused = new Map<string, { code: string; message: string }>();
  for (const [kind, ofKind] of byKind(await ledger.list('refused'))) {
    const reasons = await ledger.read(
      'refused',
      kind,
      ofKind.map(({ id }) => id),
    );
    for (const [id, reason] of reasons) refused.set(addressKey(kind, id), reason);
  }
  const shown = {
    refused,
    waiting: new Set((await ledger.list('waiting')).map(({ kind, id }) => addressKey(kind, id))),
    automatic: (await ledger.value('automatic')) ?? false,
    workoutsOnly: (await ledger.value('workoutsOnly')) ?? false,
    isComplete: (await ledger.value('complete')) ?? false,
  };
  checkOwner();
  useSyncStatus.setState({ ...shown, ...others });
}
