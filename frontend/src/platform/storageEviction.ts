import { create } from 'zustand';
import type { Eviction } from './storageTypes';

/** A phone keeps an app's documents. */
export const useEviction = create<Eviction>(() => ({ isPossible: false, install: null }));

export async function askToKeepStorage(): Promise<void> {}
