import type { Profile, Session } from '@ows/core/contract/api/accounts';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { GUEST, loadOwner, setOwner, useOwner } from '@/data/owner';
import { tellOtherTabs, watchOtherTabs } from '@/platform/storageTabs';
import { readSecret, removeSecret, writeSecret } from '@/platform/tokenStore';

interface SessionState {
  /** Null for a guest, and after the server has refused the token. */
  profile: Profile | null;
  token: string | null;
}

const SIGNED_OUT: SessionState = { profile: null, token: null };

export const useSession = create<SessionState>(() => SIGNED_OUT);

export function useSignedIn(): boolean {
  return useSession(({ token }) => token !== null);
}

// Android's keystore can lose its key. That costs a sign-in, and must not keep the app from opening.
function storedSession(): Promise<Session | null> {
  return readSecret('session')
    .then((text) => JSON.parse(text ?? 'null') as Session | null)
    .catch(() => null);
}

const isOwners = (session: Session | null): session is Session =>
  session?.profile.userId === useOwner.getState().owner;

async function andTellTabs(saving: Promise<unknown>): Promise<void> {
  await saving.finally(() => tellOtherTabs('session', []));
}

export async function loadSession(): Promise<void> {
  const session = await storedSession();
  // The iOS keychain outlives the app, so a session counts only beside its account's records.
  if (isOwners(session)) useSession.setState(session);
  else if (session) await removeSecret('session').catch(() => undefined);
}

/** A browser's tabs share one store, so they are signed in and out together. */
export function followSessionOfOtherTabs(): void {
  async function follow(): Promise<void> {
    const session = await storedSession();
    // Dropped before the owner changes, so that no call sends one account's records with another's token.
    if (session?.token !== useSession.getState().token) useSession.setState(SIGNED_OUT);
    await loadOwner();
    if (isOwners(session)) useSession.setState(session);
  }
  const following = new Mutex();
  watchOtherTabs('session', () => void following.runExclusive(follow).catch(() => undefined));
}

export async function beginSession(session: Session): Promise<void> {
  useSession.setState(SIGNED_OUT);
  const ownerSaved = setOwner(session.profile.userId);
  useSession.setState(session);
  await andTellTabs(Promise.all([ownerSaved, writeSecret('session', JSON.stringify(session))]));
}

export async function storeProfile(profile: Profile): Promise<void> {
  const { token, profile: before } = useSession.getState();
  if (before?.userId !== profile.userId) return;
  useSession.setState({ profile });
  if ((await storedSession())?.token !== token) return;
  await andTellTabs(writeSecret('session', JSON.stringify({ token, profile })));
}

/** Drops the token. The account's history stays in view, and its outbox waits for the next sign-in. */
export async function expireSession(): Promise<void> {
  const { token } = useSession.getState();
  useSession.setState(SIGNED_OUT);
  // Another tab may have signed in since.
  if ((await storedSession())?.token === token) await andTellTabs(removeSecret('session'));
}

/** Becomes a guest, without telling the server. The account's records stay on the device, out of view. */
export async function forgetSession(): Promise<void> {
  useSession.setState(SIGNED_OUT);
  await andTellTabs(Promise.all([removeSecret('session'), setOwner(GUEST)]));
}
