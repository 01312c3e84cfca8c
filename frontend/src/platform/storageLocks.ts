import { Mutex } from 'async-mutex';

const locks = new Map<string, Mutex>();

/** Jobs of one name take turns within this app or tab. */
export function takeTurn<T>(name: string, job: () => Promise<T>): Promise<T> {
  const lock = locks.get(name) ?? new Mutex();
  locks.set(name, lock);
  return lock.runExclusive(job);
}
