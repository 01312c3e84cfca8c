import { checkAccount, deleteMe, exportMyData } from '@ows/core/contract/api/accounts';
import { postFeedback } from '@ows/core/contract/api/feedback';
import { api } from '@/api/client';
import { ApiError } from '@/api/failure';
import { ownerUserId } from '@/data/owner';

/** Resolves only when the server has confirmed that the account is gone. */
export async function deleteOnServer(): Promise<void> {
  const id = ownerUserId();
  try {
    await api(deleteMe);
  } catch (error) {
    // Its tokens went with it, if another device deleted it or the reply to this one was lost.
    const mayBeGone = id !== null && error instanceof ApiError && error.kind === 'signedOut';
    if (!mayBeGone || (await api(checkAccount, { params: { id } })).exists) throw error;
  }
}

export function fetchMyExport(): Promise<Record<string, unknown>> {
  return api(exportMyData);
}

/** Pass the same `id` when trying again, so that the operator gets it once. */
export function sendFeedback(id: string, message: string): Promise<void> {
  return api(postFeedback, { body: { id, message } });
}
