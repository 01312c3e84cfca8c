import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Database, Db } from '../db/database';
import { openPglite } from '../db/embedded/open';
import { openPostgres } from '../db/postgres';
import { PACKAGE_ROOT } from '../paths';

export interface TestDatabase extends Database {
  /** Where other processes reach it. The embedded one has none. */
  readonly url?: string;
}

/** An empty cluster, made once and cached, because initdb takes most of PGlite's start-up. */
export async function blankCluster(): Promise<Blob> {
  const manifest = await readFile(join(PACKAGE_ROOT, 'backend/package.json'));
  const file = join(PACKAGE_ROOT, `.cache/pglite-${createHash('sha1').update(manifest).digest('hex')}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    await mkdir(dirname(file), { recursive: true });
    await writeFile(`${file}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    await rename(`${file}.${process.pid}`, file);
  }
  return new Blob([await readFile(file)]);
}

/** A new, empty database on a PostgreSQL server. */
export async function createScratchDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  async function administer(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** In-memory PGlite, or a new database when `TEST_DATABASE_URL` names a PostgreSQL server. */
export async function openTestDatabase(): Promise<TestDatabase> {
  if (!process.env.TEST_DATABASE_URL) {
    return openPglite(await PGlite.create({ loadDataDir: await blankCluster() }));
  }
  const { url, drop } = await createScratchDatabase(process.env.TEST_DATABASE_URL);
  const { db, close } = await openPostgres(url);
  return { db, url, close: () => close().then(drop) };
}

async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  return rows.map(({ tablename }) => tablename);
}

export async function emptyTables(db: Db): Promise<void> {
  // On small tables this is much quicker than TRUNCATE. As a replica, foreign keys are not checked.
  const deletes = (await tableNames(db)).map((name) => `delete from "${name}";`).join(' ');
  await db.execute(sql.raw(`do $$ begin set local session_replication_role = replica; ${deletes} end $$`));
}

/** Every row of every table, as JSON text, found from the database's own catalogue. */
export async function dumpTables(db: Db): Promise<Record<string, string[]>> {
  const dump: Record<string, string[]> = {};
  for (const name of await tableNames(db)) {
    const { rows } = await db.execute<{ json: string }>(
      sql`select row_to_json(t)::text as json from ${sql.identifier(name)} t`,
    );
    dump[name] = rows.map(({ json }) => json).sort();
  }
  return dump;
}
