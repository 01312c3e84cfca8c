import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { startingWith, type Entry, type KeyRange, type Writes } from './storageTypes';

export { takeTurn as withLock } from './storageLocks';

const MOVE_BATCH = 200;

// Without secure_delete, a deleted record could still be read from the file's free pages.
const SETUP = `PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;

// Many rows cross to the native side as one JSON text, since each crossing costs more than a row does.
const ROWS = 'SELECT key, value FROM json_each(?) WHERE value IS NOT NULL';
const KEYS = 'SELECT value FROM json_each(?)';

type Row = { key: string; value: string };

/**
 * Release 0.1.0 kept everything in AsyncStorage. A batch leaves there only once it is here, and nothing else
 * is read or written meanwhile, so after a kill the move simply goes on. A row that cannot be read stays.
 */
async function moveInOldEntries(database: SQLiteDatabase): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  for (let start = 0; start < keys.length; start += MOVE_BATCH) {
    const reads = keys
      .slice(start, start + MOVE_BATCH)
      .map(async (key) => [key, await AsyncStorage.getItem(key)]);
    const read = await Promise.allSettled(reads);
    const values = Object.fromEntries(read.flatMap((row) => (row.status === 'fulfilled' ? [row.value] : [])));
    await database.runAsync(`INSERT OR IGNORE INTO entries ${ROWS}`, JSON.stringify(values));
    if (Object.keys(values).length > 0) await AsyncStorage.multiRemove(Object.keys(values));
  }
}

async function open(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('records.db');
  await database.execAsync(SETUP);
  await moveInOldEntries(database);
  return database;
}

const connection = new Mutex();
let opened: SQLiteDatabase | undefined;

/** One job at a time, because expo-sqlite lets any query on the connection into an open transaction. */
function withDatabase<T>(job: (database: SQLiteDatabase) => Promise<T>): Promise<T> {
  return connection.runExclusive(async () => job((opened ??= await open())));
}

function select<T>(query: string, ...values: (string | number)[]): Promise<T[]> {
  return withDatabase((database) => database.getAllAsync<T>(query, values));
}

export async function readValue(key: string): Promise<string | null> {
  return (await readValues([key]))[0] ?? null;
}

export async function readValues(keys: readonly string[]): Promise<(string | null)[]> {
  const rows = await select<Row>(
    `SELECT key, value FROM entries WHERE key IN (${KEYS})`,
    JSON.stringify(keys),
  );
  const found = new Map(rows.map(({ key, value }) => [key, value]));
  return keys.map((key) => found.get(key) ?? null);
}

/** Highest key first. */
export async function readRange({ from, to, limit = -1 }: KeyRange): Promise<Entry[]> {
  const query = 'SELECT key, value FROM entries WHERE key >= ? AND key < ? ORDER BY key DESC LIMIT ?';
  return (await select<Row>(query, from, to, limit)).map(({ key, value }) => [key, value]);
}

export async function listKeys(prefix: string): Promise<string[]> {
  const { from, to } = startingWith(prefix);
  const query = 'SELECT key FROM entries WHERE key >= ? AND key < ? ORDER BY key';
  return (await select<Pick<Row, 'key'>>(query, from, to)).map(({ key }) => key);
}

/** All of them or none. */
export function writeBatch(writes: Writes): Promise<void> {
  const removed = [...writes].flatMap(([key, value]) => (value === null ? [key] : []));
  return withDatabase((database) =>
    database.withTransactionAsync(async () => {
      if (removed.length > 0)
        await database.runAsync(`DELETE FROM entries WHERE key IN (${KEYS})`, JSON.stringify(removed));
      if (removed.length < writes.size)
        await database.runAsync(
          `INSERT OR REPLACE INTO entries ${ROWS}`,
          JSON.stringify(Object.fromEntries(writes)),
        );
    }),
  );
}

export function writeValue(key: string, value: string): Promise<void> {
  return writeBatch(new Map([[key, value]]));
}

export function removeValues(keys: readonly string[]): Promise<void> {
  return writeBatch(new Map(keys.map((key) => [key, null])));
}
