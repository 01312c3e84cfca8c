import { promisifyRequest, type UseStore } from 'idb-keyval';

/** Browsers only. A key range costs what it returns, not what the store holds. */
export function keysStartingWith(prefix: string, store: UseStore): Promise<string[]> {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return store('readonly', (values) => promisifyRequest(values.getAllKeys(range))) as Promise<string[]>;
}
