import { useCallback, useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Change, Collection, Listing, StoredRecord } from './collection';

type Status = 'loading' | 'ready' | 'failed';

export interface LiveListing<T> extends Listing<T> {
  status: Status;
  reload: () => void;
}

const listings = new WeakMap<object, unknown>();

function withChange<T extends StoredRecord>(records: T[], { id, record }: NonNullable<Change<T>>): T[] {
  const place = records.findIndex((other) => other.id <= id);
  const at = place < 0 ? records.length : place;
  const after = records.slice(records[at]?.id === id ? at + 1 : at);
  return records.slice(0, at).concat(record ? [record] : [], after);
}

/** Read once, when a screen first asks, and kept up to date from the writes. */
function createListing<T extends StoredRecord>(collection: Collection<T>): StoreApi<LiveListing<T>> {
  let missed: NonNullable<Change<T>>[] = [];
  const store = createStore<LiveListing<T>>(() => ({
    status: 'loading',
    records: [],
    damaged: 0,
    newer: 0,
    reload,
  }));

  function reload(): void {
    const changes = (missed = []);
    store.setState({ status: 'loading', records: [], damaged: 0, newer: 0 });
    collection.list().then(
      ({ records, ...counts }) =>
        changes === missed &&
        store.setState({ status: 'ready', ...counts, records: missed.reduce(withChange, records) }),
      () => changes === missed && store.setState({ status: 'failed' }),
    );
  }

  collection.subscribe((change) => {
    if (!change) reload();
    else if (store.getState().status !== 'ready') missed.push(change);
    else store.setState(({ records }) => ({ records: withChange(records, change) }));
  });
  reload();
  return store;
}

function listingOf<T extends StoredRecord>(collection: Collection<T>): StoreApi<LiveListing<T>> {
  if (!listings.has(collection)) listings.set(collection, createListing(collection));
  return listings.get(collection) as StoreApi<LiveListing<T>>;
}

/** Every record of a collection, highest id first, kept up to date. */
export function useRecords<T extends StoredRecord>(collection: Collection<T>): LiveListing<T> {
  return useStore(listingOf(collection));
}

/** The same records outside a component. Empty when storage cannot be read. */
export function loadedRecords<T extends StoredRecord>(collection: Collection<T>): Promise<T[]> {
  const listing = listingOf(collection);
  return new Promise((resolve) => {
    const check = ({ status, records }: LiveListing<T>): void => {
      if (status === 'loading') return;
      unsubscribe();
      resolve(records);
    };
    const unsubscribe = listing.subscribe(check);
    check(listing.getState());
  });
}

export interface LiveRecord<T> {
  status: Status;
  /** Null while loading, and when there is no such record. */
  record: T | null;
  reload: () => void;
}

/** One record, kept up to date, without reading the others. */
export function useRecord<T extends StoredRecord>(collection: Collection<T>, id: string): LiveRecord<T> {
  const [found, setFound] = useState<{ id: string; status: Status; record: T | null }>();
  const [round, setRound] = useState(0);
  const reload = useCallback(() => setRound((count) => count + 1), []);

  useEffect(() => {
    let wanted = true;
    collection.get(id).then(
      (record) => wanted && setFound({ id, status: 'ready', record }),
      () => wanted && setFound({ id, status: 'failed', record: null }),
    );
    const unsubscribe = collection.subscribe((change) => {
      if (!change) return reload();
      if (change.id !== id) return;
      wanted = false;
      setFound({ id, status: 'ready', record: change.record });
    });
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [collection, id, round, reload]);

  return found?.id === id ? { ...found, reload } : { status: 'loading', record: null, reload };
}
