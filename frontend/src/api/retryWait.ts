import { ApiError } from './failure';

const FIRST_WAIT_MS = 2000;
export const LONGEST_WAIT_MS = 5 * 60_000;

/** How long to wait after this many failures in a row. */
export function retryWaitMs(failures: number, error: unknown): number {
  // The jitter keeps every phone from coming back at the moment that the server does.
  const backoffMs = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) * (1 - Math.random() / 4);
  return Math.max(Math.ceil(backoffMs), error instanceof ApiError ? error.retryAfterMs : 0);
}
