import { mkdir, open, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { eq, lte } from 'drizzle-orm';
import type { Db } from '../db/database';
import { syncPath } from '../disk';
import { type Context, HOUR_MS, shifted } from '../services';
import { mediaTrash } from './tables';

/** Writes a file through to the disk. Unless `keepFile` follows, it is deleted after an hour. */
export async function writeProvisionally(
  { db, now, config }: Context,
  path: string,
  bytes: Buffer,
): Promise<void> {
  await db.insert(mediaTrash).values({ path, dueAt: shifted(now, HOUR_MS) });
  const fullPath = join(config.MEDIA_DIR, path);
  await mkdir(dirname(fullPath), { recursive: true });
  const file = await open(fullPath, 'wx');
  try {
    await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
  // Each folder on the way may be new as well.
  const folders = path.split('/').map((_, depth, names) => join(config.MEDIA_DIR, ...names.slice(0, depth)));
  await Promise.all(folders.map(syncPath));
}

/** Call it in the transaction that stores the row which points at the file. */
export async function keepFile(db: Db, path: string): Promise<void> {
  await db.delete(mediaTrash).where(eq(mediaTrash.path, path));
}

/** Call it in the transaction that deletes the row, and `removeTrashed` once that has committed. */
export async function moveToTrash({ db, now }: Context, path: string): Promise<void> {
  await db.insert(mediaTrash).values({ path, dueAt: now }).onConflictDoNothing();
}

export async function removeTrashed({ db, config }: Context, path: string): Promise<void> {
  await rm(join(config.MEDIA_DIR, path), { recursive: true, force: true });
  await db.delete(mediaTrash).where(eq(mediaTrash.path, path));
}

export async function emptyTrash(context: Context): Promise<void> {
  const due = await context.db.select().from(mediaTrash).where(lte(mediaTrash.dueAt, context.now));
  for (const { path } of due) await removeTrashed(context, path);
}

export function readMedia({ config }: Context, path: string): Promise<Buffer> {
  return readFile(join(config.MEDIA_DIR, path));
}
