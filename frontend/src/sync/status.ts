import { create } from 'zustand';

export interface SyncStatus {
  phase: 'idle' | 'running' | 'failed';
  /** Why the last try failed. */
  failure: string | null;
  /** False until this device has once taken all that the account holds. */
  isComplete: boolean;
}

export const AT_REST: SyncStatus = { phase: 'idle', failure: null, isComplete: true };

export const useSyncStatus = create<SyncStatus>(() => AT_REST);
