import { create } from 'zustand';

export interface SyncStatus {
  phase: 'idle' | 'running' | 'failed';
  /** Why the last try failed. */
  failure: string | null;
  /** False until this device has once taken all that the account holds. */
  isComplete: boolean;
  /** The backup switch. */
  automatic: boolean;
  /** The switch is on from release 0.1.0, and covers no more than it did there. */
  workoutsOnly: boolean;
  /** The records with a change to send, by `addressKey`. */
  waiting: ReadonlySet<string>;
  /** The records that the account would not take or has let go of, by `addressKey`. */
  refused: ReadonlyMap<string, { code: string; message: string }>;
}

export const AT_REST: SyncStatus = {
  phase: 'idle',
  failure: null,
  isComplete: true,
  automatic: false,
  workoutsOnly: false,
  waiting: new Set(),
  refused: new Map(),
};

export const useSyncStatus = create<SyncStatus>(() => AT_REST);

export const addressKey = (kind: string, id: string): string => `${kind}/${id}`;

export function useIsWaiting(kind: string, id: string): boolean {
  return useSyncStatus(({ waiting }) => waiting.has(addressKey(kind, id)));
}
