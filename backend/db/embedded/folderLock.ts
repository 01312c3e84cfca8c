import { readFile, rm, writeFile } from 'node:fs/promises';
import { hostname, uptime } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../../operatorError';

interface Holder {
  host: string;
  pid: number;
  sinceMs: number;
}

function isRunning({ pid, sinceMs }: Holder): boolean {
  // A restarted machine or container hands out the same process ids again.
  if (pid === process.pid || sinceMs < Date.now() - uptime() * 1000) return false;
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/**
 * Keeps a second process out of an embedded database, which two would corrupt. Returns the release.
 * The lock's heartbeat stops during a long query, so on this machine the holder's process decides.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const holderFile = join(folder, 'server.json');
  const holder = await readFile(holderFile, 'utf8')
    .then((text) => JSON.parse(text) as Holder)
    .catch(() => null);
  const taken = new OperatorError(
    `${folder} is in use by another server or command${holder ? ` (process ${holder.pid} on ${holder.host})` : ''}. ` +
      'Stop it, choose another DATA_DIR, or set DATABASE_URL so that several can share PostgreSQL.',
  );
  const heldHere = holder?.host === hostname();
  if (holder && heldHere && isRunning(holder)) throw taken;

  const release = await lockfile
    .lock(folder, {
      lockfilePath: join(folder, 'server.lock'),
      update: 1000,
      stale: heldHere ? 2000 : 30_000,
      retries: heldHere ? { retries: 16, factor: 1, minTimeout: 250 } : 0,
    })
    .catch((error: NodeJS.ErrnoException) => Promise.reject(error.code === 'ELOCKED' ? taken : error));
  const self: Holder = { host: hostname(), pid: process.pid, sinceMs: Date.now() };
  await writeFile(holderFile, JSON.stringify(self)).catch(async (error: unknown) => {
    await release();
    throw error;
  });
  return async () => {
    await rm(holderFile, { force: true });
    await release();
  };
}
