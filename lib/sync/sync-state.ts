import { create } from 'zustand';

export type SyncState = {
  isSyncing: boolean;
  /** Why the last sync stopped short. */
  failure: { message: string; isOffline: boolean } | null;
};

export const useSyncState = create<SyncState>(() => ({ isSyncing: false, failure: null }));
