import { createStore, delMany, get, getMany, set } from 'idb-keyval';
import { keysStartingWith } from './indexedDbKeys';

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
