import {
  type AnyInput,
  type Endpoint,
  type InputOf,
  problemSchema,
  type ReplyOf,
} from '@ows/core/contract/api/endpoint';
import type { AxiosResponse } from 'axios';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { useCameraOpen } from '@/data/cameraOpen';
import { ownerUserId } from '@/data/owner';
import { formFile } from '@/platform/formFile';
import { API_ORIGIN } from './address';
import { ApiError, reportFailure } from './failure';
import { expireSession, useSession } from './session';

export interface CallOptions {
  /** For an upload: the name of a file in `platform/files`. */
  file?: string;
  /** The share of the body that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** A token that is no longer this device's session. */
  formerToken?: string;
}

type Arguments<E extends Endpoint> = keyof InputOf<E> extends never
  ? [input?: InputOf<E>, options?: CallOptions]
  : [input: InputOf<E>, options?: CallOptions];

/** A run of timeouts, such as the outbox's retries, shows one toast. */
let timeoutWasShown = false;

function cameraClosed(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useCameraOpen.subscribe((open) => {
      if (open) return;
      unsubscribe();
      resolve();
    });
  });
}

async function formWith(file: string): Promise<FormData> {
  const part = await formFile(file);
  if (!part) throw new ApiError('refused', { message: t('account:failure.fileGone') });
  const form = new FormData();
  form.append('file', part);
  return form;
}

function failureOf({ status, data, headers }: AxiosResponse<unknown>, withToken: boolean): ApiError {
  const details = { ...problemSchema.safeParse(data).data, status };
  if (status === 401 && withToken) return new ApiError('signedOut', { status });
  if (status === 408) return new ApiError('timeout', { status });
  if (status === 429)
    return new ApiError('busy', { ...details, retryAfterMs: Number(headers['retry-after']) * 1000 });
  return status >= 400 && status < 500
    ? new ApiError('refused', details)
    : new ApiError('server', { status });
}

async function call(
  endpoint: Endpoint,
  input: AnyInput,
  { file, onProgress, formerToken }: CallOptions,
): Promise<unknown> {
  const token = endpoint.access === 'athlete' ? (formerToken ?? useSession.getState().token) : null;
  const owner = ownerUserId();
  // A guest's call ends here, before any request.
  if (endpoint.access === 'athlete' && !token) throw new ApiError('signedOut');
  if (!API_ORIGIN) throw new ApiError('noServer');
  const body = file ? await formWith(file) : input.body;

  // The form check makes no request, and loading the transport is one on the web.
  if (useCameraOpen.getState()) await cameraClosed();
  const { exchange } = await import('./transport').catch(() => Promise.reject(new ApiError('offline')));
  if (useCameraOpen.getState()) await cameraClosed();

  const response = await exchange({
    origin: API_ORIGIN,
    endpoint,
    input: { ...input, body },
    token,
    onProgress,
  });
  timeoutWasShown = false;
  // The reply is for an account that has since signed out, and must not reach the next one's records.
  if (token && !formerToken && owner !== ownerUserId()) throw new ApiError('signedOut');

  if (!endpoint.reply && response.status === 204) return undefined;
  const reply = response.status === 200 ? endpoint.reply?.safeParse(response.data) : undefined;
  if (reply?.success) return reply.data;

  const failure = failureOf(response, token !== null);
  if (failure.kind === 'signedOut' && token === useSession.getState().token) {
    await expireSession().catch(() => undefined);
    toast(t('account:expired'), 'caution');
  }
  throw failure;
}

/** Calls an endpoint, and resolves to its checked reply or rejects with an `ApiError`. */
export async function api<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E>
): Promise<ReplyOf<E>> {
  try {
    return (await call(endpoint, (input ?? {}) as AnyInput, options ?? {})) as ReplyOf<E>;
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'timeout' && !timeoutWasShown) {
      timeoutWasShown = true;
      reportFailure(error);
    }
    throw error;
  }
}

/** `api` for code that is generic in the endpoint. */
export const apiWith = api as <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<ReplyOf<E>>;
