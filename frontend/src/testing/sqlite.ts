import { Database } from 'node-sqlite3-wasm';

// expo-sqlite's calls, on a real SQLite.

type Values = (string | number)[];

export const sqlite = {
  database: new Database(),
  /** Called with each statement that writes. It throws to stand for a full disk or a killed app. */
  beforeWrite: (_statement: string): void => {},
};

/** In place of memory. Call it before the app's first read. */
export function openFile(path: string): void {
  sqlite.database = new Database(path);
  // This build locks by making a folder for each statement, which a phone's does not.
  sqlite.database.exec('PRAGMA locking_mode = EXCLUSIVE');
}

export async function openDatabaseAsync(): Promise<object> {
  const execAsync = async (statements: string): Promise<void> => sqlite.database.exec(statements);
  return {
    execAsync,
    getAllAsync: async (query: string, values: Values) => sqlite.database.all(query, values),
    async runAsync(statement: string, ...values: Values) {
      sqlite.beforeWrite(statement);
      return sqlite.database.run(statement, values);
    },
    async withTransactionAsync(task: () => Promise<void>) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Makes the next write of a value fail. */
export function fillDiskOnce(): void {
  sqlite.beforeWrite = (statement) => {
    if (!statement.startsWith('INSERT')) return;
    sqlite.beforeWrite = () => {};
    throw new Error('database or disk is full');
  };
}
