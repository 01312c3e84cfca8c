import { listKeys, readValues, writeValue } from '@/platform/storage';
import { recordKey } from '../collectionKeys';
import { newId } from '../ids';
import { GUEST } from '../owner';
import { workouts } from '../workouts';

// A guest can restore a file of workouts that an account on this device has too. That account sees the
// guest's workouts beside its own, and would count these twice.

/** The guest's last restore, and for an account the last one that it has looked through. */
const restoreKey = (owner: string): string => `restored/${owner}/last`;

export function noteGuestRestore(): Promise<void> {
  return writeValue(restoreKey(GUEST), newId());
}

/** The account's copies stay, and the guest's go. */
export async function dropGuestTwins(account: string): Promise<void> {
  const [last, checked] = await readValues([restoreKey(GUEST), restoreKey(account)]);
  if (!last || last === checked) return;
  const guestKeys = new Set(await listKeys(recordKey('workouts', GUEST, '')));
  const twins = (await workouts.ownIds()).filter((id) => guestKeys.has(recordKey('workouts', GUEST, id)));
  if (workouts.owners()[0] !== account) return;
  await workouts.rewrite(twins, (_, stored) => stored ?? undefined);
  await writeValue(restoreKey(account), last);
}
