import { create } from 'zustand';

export interface Eviction {
  /** The system may clear the app's storage to make room. */
  isPossible: boolean;
  /** Offers to install the web app, after which browsers keep its storage. Null where they do not offer it. */
  install: (() => Promise<void>) | null;
}

/** A phone keeps an app's documents. */
export const useEviction = create<Eviction>(() => ({ isPossible: false, install: null }));

export async function askToKeepStorage(): Promise<void> {}
