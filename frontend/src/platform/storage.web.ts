import { createStore, delMany, get, getMany, promisifyRequest, set } from 'idb-keyval';
import { keysStartingWith } from './indexedDbKeys';
import { takeTurn } from './storageLocks';
import type { Entry, KeyRange, Writes } from './storageTypes';

// AsyncStorage's web side is localStorage, which stops at 5 million characters.
const store = createStore('ows-records', 'values');

export async function readValue(key: string): Promise<string | null> {
  return (await get<string>(key, store)) ?? null;
}

export async function readValues(keys: readonly string[]): Promise<(string | null)[]> {
  return (await getMany<string | undefined>([...keys], store)).map((value) => value ?? null);
}

export function writeValue(key: string, value: string): Promise<void> {
  return set(key, value, store);
}

export function removeValues(keys: readonly string[]): Promise<void> {
  return delMany([...keys], store);
}

export function listKeys(prefix: string): Promise<string[]> {
  return keysStartingWith(prefix, store);
}

function readBackwards(values: IDBObjectStore, range: IDBKeyRange, limit: number): Promise<Entry[]> {
  return new Promise((resolve, reject) => {
    const entries: Entry[] = [];
    const request = values.openCursor(range, 'prev');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const cursor = request.result;
      if (cursor && entries.push([cursor.key as string, cursor.value as string]) < limit) cursor.continue();
      else resolve(entries);
    };
  });
}

/** Highest key first. */
export async function readRange({ from, to, limit }: KeyRange): Promise<Entry[]> {
  if (from >= to || limit === 0) return [];
  const range = IDBKeyRange.bound(from, to, false, true);
  return store('readonly', async (values) => {
    // A cursor costs a round trip a row, but `getAll` only reads forwards.
    if (limit !== undefined) return readBackwards(values, range, limit);
    const [keys, texts] = await Promise.all([
      promisifyRequest(values.getAllKeys(range)),
      promisifyRequest(values.getAll(range)),
    ]);
    return keys.map((key, index): Entry => [key as string, texts[index] as string]).reverse();
  });
}

/** All of them or none. */
export function writeBatch(writes: Writes): Promise<void> {
  return store('readwrite', (values) => {
    for (const [key, value] of writes) {
      if (value === null) values.delete(key);
      else values.put(value, key);
    }
    return promisifyRequest(values.transaction);
  });
}

/** Jobs of one name take turns, in all tabs. A page on plain HTTP has no Web Locks, and orders only its own. */
export function withLock<T>(name: string, job: () => Promise<T>): Promise<T> {
  return takeTurn(name, () => (isSecureContext ? navigator.locks.request(`ows-${name}`, job) : job()));
}
