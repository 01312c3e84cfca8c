import { readConfig } from './config';
import { openDatabase } from './db/database';
import { type Context, contextOf } from './services';

/** Runs an operator's command on the database that the server would use, and closes it after. */
export async function withContext<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const config = readConfig();
  const { db, close } = await openDatabase(config, 'command');
  try {
    return await work(contextOf({ config, db, clock: Date.now }));
  } finally {
    await close();
  }
}
