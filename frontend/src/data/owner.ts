import { create } from 'zustand';
import { readValue, removeValues, writeValue } from '@/platform/storage';

export const GUEST = 'guest';
const KEY = 'owner';

/**
 * Whose records the app shows: `GUEST` or an account's id. An expired session leaves it alone, so
 * history stays in view until the athlete signs out or another account signs in.
 */
export const useOwner = create<{ owner: string }>(() => ({ owner: GUEST }));

export async function loadOwner(): Promise<void> {
  useOwner.setState({ owner: (await readValue(KEY)) ?? GUEST });
}

export async function setOwner(owner: string): Promise<void> {
  // Switched first: a full disk must not leave one account's records in front of another.
  useOwner.setState({ owner });
  // A guest has no entry, because removing one works on a full disk too.
  if (owner === GUEST) return removeValues([KEY]);
  await writeValue(KEY, owner).catch(async (error: unknown) => {
    await removeValues([KEY]);
    throw error;
  });
}

/** The `userId` that a new record gets. */
export function ownerUserId(): string | null {
  const { owner } = useOwner.getState();
  return owner === GUEST ? null : owner;
}
