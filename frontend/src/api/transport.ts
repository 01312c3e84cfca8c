import { type AnyInput, type Endpoint, urlOf } from '@ows/core/contract/api/endpoint';
import { create, type AxiosResponse } from 'axios';
import { ApiError } from './failure';

/** Counted from the last byte that moved, so a photo can still get through a weak signal. */
const TIMEOUT_MS = 15_000;

const http = create({ validateStatus: null, headers: { Accept: 'application/json' } });

interface Exchange {
  origin: string;
  endpoint: Endpoint;
  input: AnyInput;
  token: string | null;
  onProgress?: (share: number) => void;
}

/** One request and its response, whatever the status. */
export async function exchange({
  origin,
  endpoint,
  input,
  token,
  onProgress,
}: Exchange): Promise<AxiosResponse<unknown>> {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waiting = true;
  function restartTimer(): void {
    clearTimeout(timer);
    if (waiting) timer = setTimeout(() => stalled.abort(), TIMEOUT_MS);
  }
  const bodyType = endpoint.upload ? 'multipart/form-data' : 'application/json';
  restartTimer();
  try {
    return await http.request({
      baseURL: origin,
      method: endpoint.method,
      url: urlOf(endpoint, input),
      // OkHttp sends a POST only with a body, and a body only with a type.
      data: input.body ?? (/^P/.test(endpoint.method) ? {} : undefined),
      headers: { 'Content-Type': bodyType, ...(token && { Authorization: `Bearer ${token}` }) },
      signal: stalled.signal,
      onDownloadProgress: restartTimer,
      onUploadProgress: ({ progress = 0 }) => {
        restartTimer();
        if (waiting) onProgress?.(progress);
      },
    });
  } catch {
    throw new ApiError(stalled.signal.aborted ? 'timeout' : 'offline');
  } finally {
    waiting = false;
    clearTimeout(timer);
  }
}
