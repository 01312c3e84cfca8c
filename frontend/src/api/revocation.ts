import { signOut } from '@ows/core/contract/api/accounts';
import { useConnection } from '@/data/connection';
import { withLock } from '@/platform/storage';
import { readSecret, removeSecret, writeSecret } from '@/platform/tokenStore';
import { api } from './client';
import { ApiError } from './failure';
import { retryWaitMs } from './retryWait';
import { forgetSession, useSession } from './session';

const LIST = 'tokens-to-revoke';

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

async function listed(): Promise<string[]> {
  return (await readSecret(LIST))?.split(' ') ?? [];
}

function changeList(change: (tokens: string[]) => string[]): Promise<void> {
  return withLock(LIST, async () => {
    const tokens = change(await listed());
    await (tokens.length > 0 ? writeSecret(LIST, tokens.join(' ')) : removeSecret(LIST));
  });
}

async function revoke(formerToken: string): Promise<void> {
  await api(signOut, {}, { formerToken }).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.kind === 'signedOut')) throw error;
  });
}

/** Revokes the tokens of sessions that ended out of the server's reach. It never rejects. */
export async function revokeFormerTokens(): Promise<void> {
  clearTimeout(retry);
  if (!useConnection.getState().online) return;
  try {
    for (const token of await listed()) {
      await revoke(token);
      await changeList((tokens) => tokens.filter((other) => other !== token));
    }
    failures = 0;
  } catch (error) {
    if (error instanceof ApiError) retry = setTimeout(revokeFormerTokens, retryWaitMs(++failures, error));
  }
}

/** Becomes a guest at once. The token is revoked now, or at the next connection. */
export async function endSession(): Promise<void> {
  const { token } = useSession.getState();
  // A full disk leaves one try.
  if (token)
    await changeList((tokens) => [...tokens, token]).catch(() => void revoke(token).catch(() => undefined));
  await forgetSession();
  void revokeFormerTokens();
}
