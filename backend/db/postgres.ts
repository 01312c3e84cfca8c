import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { sqlStateOf } from '../http/errors';
import { OperatorError } from '../operatorError';
import type { Database, Db, Purpose } from './database';
import { DRIZZLE_OPTIONS, MIGRATIONS } from './options';

const MIGRATION_LOCK = 7_101_964;
const LOCK_NOT_AVAILABLE = '55P03';
/** Longer than athletes wait for each other's rows, and much shorter than an import. */
const BRIEF_WAIT_MS = 200;

function poolOf(settings: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ keepAlive: true, keepAliveInitialDelayMillis: 10_000, ...settings });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  return pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
}

async function migrateOn(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`The database at DATABASE_URL cannot be opened: ${error.message || error.code}`);
  });
  try {
    // Processes that start together take turns. Closing the connection frees the lock.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    client.release(true);
  }
}

/**
 * Work that meets a lasting lock, such as an import's, is undone and run again on a small pool that waits.
 * So however much of it there is, the main pool stays free for everything else.
 */
export async function openPostgres(
  connectionString: string,
  purpose: Purpose = 'command',
): Promise<Database> {
  const waiting = poolOf({ connectionString, max: 2, connectionTimeoutMillis: 10_000 });
  const main = poolOf({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 5000,
    // A command holds nobody up, and should not do its long work twice.
    onConnect: (client) => client.query(`set lock_timeout = ${purpose === 'server' ? BRIEF_WAIT_MS : 0}`),
  });
  await migrateOn(waiting);

  const onEitherPool = <Result>(work: (pool: pg.Pool) => Promise<Result>): Promise<Result> =>
    work(main).catch((error: unknown) =>
      sqlStateOf(error) === LOCK_NOT_AVAILABLE ? work(waiting) : Promise.reject(error),
    );

  const query = (statement: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> =>
    onEitherPool((pool) => pool.query(statement, values));
  const db = drizzle({ client: { query } as pg.Pool, ...DRIZZLE_OPTIONS });
  // Drizzle's own never returns a connection that dies on BEGIN, so each outage would shrink the pool for good.
  db.transaction = (work, config) =>
    onEitherPool(async (pool) => {
      const connection = await pool.connect();
      return drizzle(connection, DRIZZLE_OPTIONS)
        .transaction(work, config)
        .finally(() => connection.release());
    });
  return { db: db as unknown as Db, close: () => main.end().then(() => waiting.end()) };
}
