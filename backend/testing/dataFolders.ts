import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { onTestFinished, type TestContext } from 'vitest';
import { markScrubbed } from '../db/embedded/upkeep';
import { freeBytes, MB } from '../disk';
import { blankCluster } from './testDatabase';

/** Deleted when the test ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'ows-scratch-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A data folder with an empty embedded database, made more quickly than the server would. */
export async function embeddedSettings(DATA_DIR = scratchFolder()): Promise<{ DATA_DIR: string }> {
  const client = await PGlite.create({
    dataDir: join(DATA_DIR, 'database'),
    loadDataDir: await blankCluster(),
  });
  await client.close();
  await markScrubbed(join(DATA_DIR, 'scrubbed'));
  return { DATA_DIR };
}

interface SmallDisk {
  readonly folder: string;
  leaveFree(megabytes: number): void;
  makeRoom(): void;
  makeReadOnly(): void;
}

/** A file system of its own, in memory. Skips the test where it cannot be mounted. */
export function smallDisk({ skip }: Pick<TestContext, 'skip'>, megabytes: number): SmallDisk {
  const folder = scratchFolder();
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder]);
  if (status !== 0) skip('A full disk is made by mounting a tmpfs, which needs root on Linux.');
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  const filler = join(folder, 'filler');
  return {
    folder,
    leaveFree: (left) => writeFileSync(filler, Buffer.alloc(freeBytes(folder) - left * MB), { flag: 'a' }),
    makeRoom: () => rmSync(filler),
    makeReadOnly: () => void execFileSync('mount', ['-o', 'remount,ro', folder]),
  };
}
