import type { BrowserContext, Page } from '@playwright/test';

/** A storage entry as the app's collections write it. */
export function storedRecord(
  collection: string,
  owner: string,
  data: { id: string } & Record<string, unknown>,
): [string, string] {
  return [`${collection}/${owner}/${data.id}`, JSON.stringify({ format: 1, owner, data })];
}

/** Runs in the page. */
function putEntries({
  database,
  entries,
  replace,
}: {
  database: string;
  entries: [string, string][];
  replace: boolean;
}): Promise<void> {
  return new Promise((resolve) => {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('values', 'readwrite');
      const values = transaction.objectStore('values');
      for (const [key, value] of entries) {
        (replace ? values.put(value, key) : values.add(value, key)).onerror = (event) =>
          event.preventDefault();
      }
      // Workouts that go in behind the app's back are not in its index, which it builds again when it is gone.
      if (entries.some(([key]) => key.startsWith('workouts/')))
        values.delete(IDBKeyRange.bound('history/', 'history0'));
      transaction.oncomplete = () => resolve(opening.result.close());
    };
  });
}

/** Writes into the store of a page that is on the app's origin. Reload to see it. */
export function seedStore(page: Page, entries: [string, string][], database = 'ows-records'): Promise<void> {
  return page.evaluate(putEntries, { database, entries, replace: true });
}

export async function skipOnboarding(context: BrowserContext): Promise<void> {
  const entries = [storedRecord('settings', 'device', { id: 'settings', onboarded: true })];
  const seed = JSON.stringify({ database: 'ows-records', entries, replace: false });
  // tsx wraps named functions in a `__name` helper that a page does not have.
  await context.addInitScript(`globalThis.__name = (f) => f;
    if (top === self && location.protocol === 'http:') (${putEntries.toString()})(${seed});`);
}

/** Every entry of one of the app's IndexedDB stores. */
export function readStore(page: Page, database = 'ows-records'): Promise<Record<string, unknown>> {
  return page.evaluate(
    (name) =>
      new Promise<Record<string, unknown>>((resolve) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const values = opening.result.transaction('values').objectStore('values');
          const [keys, contents] = [values.getAllKeys(), values.getAll()];
          contents.onsuccess = () =>
            resolve(Object.fromEntries(keys.result.map((key, i) => [key, contents.result[i]])));
        };
      }),
    database,
  );
}
