import type * as Storage from '@/platform/storage';
import { startingWith, type KeyRange, type Writes } from '@/platform/storageTypes';

/** `platform/storage` on a map that outlives a relaunch. `write` can delay or refuse the writing of values. */
export function memoryStorage(
  values: Map<string, string>,
  write = async (commit: () => void): Promise<void> => commit(),
): typeof Storage {
  const keysIn = ({ from, to }: KeyRange): string[] =>
    [...values.keys()].filter((key) => key >= from && key < to).sort();
  async function writeBatch(writes: Writes): Promise<void> {
    const commit = (): void =>
      writes.forEach((value, key) => (value === null ? values.delete(key) : values.set(key, value)));
    return [...writes.values()].some((value) => value !== null) ? write(commit) : commit();
  }
  return {
    readValue: async (key) => values.get(key) ?? null,
    readValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    readRange: async (range) =>
      keysIn(range)
        .reverse()
        .slice(0, range.limit)
        .map((key) => [key, values.get(key)!]),
    listKeys: async (prefix) => keysIn(startingWith(prefix)),
    writeBatch,
    writeValue: (key, value) => writeBatch(new Map([[key, value]])),
    removeValues: (keys) => writeBatch(new Map(keys.map((key) => [key, null]))),
    withLock: jest.requireActual('@/platform/storageLocks').takeTurn,
  };
}
