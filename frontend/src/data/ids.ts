import { v7 } from 'uuid';
import { randomBytes } from '@/platform/random';

let lastMs = 0;

/** A UUID that sorts by when it was made, so storage keys alone put records in order. */
export function newId(): string {
  lastMs = Math.max(Date.now(), lastMs + 1);
  return v7({ msecs: lastMs, random: randomBytes(16) });
}
