import { closeSync, fsyncSync, openSync, statfsSync } from 'node:fs';

export const MB = 2 ** 20;

export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** Puts a file, or the names in a folder, on the disk. A new file survives a power cut only with its name. */
export function syncPath(path: string): void {
  // Windows cannot sync through a handle that only reads, and journals names by itself.
  if (process.platform === 'win32') return;
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
