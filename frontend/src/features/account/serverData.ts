import { deleteMe, exportMyData } from '@ows/core/contract/api/accounts';
import { postFeedback } from '@ows/core/contract/api/feedback';
import { api } from '@/api/client';

/** Resolves only when the server has confirmed it. */
export function deleteOnServer(): Promise<void> {
  return api(deleteMe);
}

export function fetchMyExport(): Promise<Record<string, unknown>> {
  return api(exportMyData);
}

/** Pass the same `id` when trying again, so that the operator gets it once. */
export function sendFeedback(id: string, message: string): Promise<void> {
  return api(postFeedback, { body: { id, message } });
}
