import { useStore } from 'zustand';
import { useSession } from '../session/SessionContext';
import type { SyncStatus } from './SyncEngine';

/** Renders again only when the selected value changes. */
export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useSession().sync.status, selectValue);
}

export function useIsOnline(): boolean {
  return useSyncStatus((status) => status.isOnline);
}
