import { statfsSync } from 'node:fs';
import { access, constants, mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';

export const MB = 2 ** 20;

export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** Puts a file, or the names in a folder, on the disk. A new file survives a power cut only with its name. */
export async function syncPath(path: string): Promise<void> {
  // Windows cannot sync through a handle that only reads.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Makes the folder if it is missing, and fails as a write into it would. */
export async function checkWritable(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch(async (error: NodeJS.ErrnoException) => {
    // Node reports a read-only disk as a missing folder here, and asking the parent gives the true cause.
    if (error.code === 'ENOENT') await checkWritable(dirname(folder));
    throw error;
  });
  await access(folder, constants.W_OK);
}
