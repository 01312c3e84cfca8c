import { Mutex } from 'async-mutex';
import { freeBytes, MB } from '../../disk';
import { type EmbeddedClient, unavailable } from './client';
import { Engine } from './engine';

/** The log grows 16 MB at a time. With less than this free, only reading goes on. */
export const RESERVE_BYTES = 48 * MB;
const RESTART_PAUSE_MS = 2000;

/** The embedded database in `folder`, kept from filling the disk, and started again if it stops even so. */
export async function startGuarded(folder: string): Promise<EmbeddedClient> {
  const turns = new Mutex();
  let engine: Engine | null = await Engine.start(folder);
  let readOnly = false;
  let nextStartMs = 0;

  async function restarted(): Promise<Engine> {
    if (performance.now() < nextStartMs) throw unavailable('The embedded database is not running.');
    readOnly = false;
    return Engine.start(folder).catch(() => {
      nextStartMs = performance.now() + RESTART_PAUSE_MS;
      throw unavailable(`The embedded database cannot start. Is the disk of ${folder} full?`);
    });
  }

  function inTurn<Result>(work: (running: Engine) => Promise<Result>): Promise<Result> {
    return turns.runExclusive(async () => {
      const running = (engine ??= await restarted());
      try {
        const nearlyFull = freeBytes(folder) < RESERVE_BYTES;
        if (nearlyFull !== readOnly) {
          await running.exec(`set default_transaction_read_only = ${nearlyFull}`);
          readOnly = nearlyFull;
          if (nearlyFull)
            console.error(`The disk of ${folder} is nearly full. Writes fail until it has room.`);
        }
        return await work(running);
      } finally {
        if (running.crashed) {
          engine = null;
          await running.close();
        }
      }
    });
  }

  return {
    query: (text, params, options) => inTurn((running) => running.query(text, params, options)),
    transaction: (work) => inTurn((running) => running.transaction(work)),
    close: () =>
      turns.runExclusive(async () => {
        nextStartMs = Infinity;
        await engine?.close();
        engine = null;
      }),
  };
}
