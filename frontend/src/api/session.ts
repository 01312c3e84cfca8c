import type { Profile, Session } from '@ows/core/contract/api/accounts';
import { create } from 'zustand';
import { GUEST, setOwner, useOwner } from '@/data/owner';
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

export async function loadSession(): Promise<void> {
  // Android's keystore can lose its key. That costs a sign-in, and must not keep the app from opening.
  const session = await readSecret()
    .then((text) => JSON.parse(text ?? 'null') as Session | null)
    .catch(() => null);
  if (!session) return;
  // The iOS keychain outlives the app, so a session counts only beside its account's records.
  if (session.profile.userId === useOwner.getState().owner) useSession.setState(session);
  else await removeSecret().catch(() => undefined);
}

export async function beginSession(session: Session): Promise<void> {
  useSession.setState(SIGNED_OUT);
  const ownerSaved = setOwner(session.profile.userId);
  useSession.setState(session);
  await Promise.all([ownerSaved, writeSecret(JSON.stringify(session))]);
}

export async function storeProfile(profile: Profile): Promise<void> {
  const current = useSession.getState();
  if (current.profile?.userId !== profile.userId) return;
  useSession.setState({ profile });
  await writeSecret(JSON.stringify({ token: current.token, profile }));
}

/** Drops the token. The account's history stays in view, and its outbox waits for the next sign-in. */
export async function expireSession(): Promise<void> {
  useSession.setState(SIGNED_OUT);
  await removeSecret();
}

/** Becomes a guest, without telling the server. The account's records stay on the device, out of view. */
export async function forgetSession(): Promise<void> {
  await Promise.all([expireSession(), setOwner(GUEST)]);
}
