import { v7 } from 'uuid';
import { randomBytes } from '@/platform/random';

let lastMs = 0;

/** A UUID that sorts by when this device made it, which keeps a queue in order. It says nothing of a record's date. */
export function newId(): string {
  lastMs = Math.max(Date.now(), lastMs + 1);
  return v7({ msecs: lastMs, random: randomBytes(16) });
}

/** When `newId` made an id, in ms since 1970. */
export function madeAtMs(id: string): number {
  return Number(`0x${id.slice(0, 8)}${id.slice(9, 13)}`);
}
