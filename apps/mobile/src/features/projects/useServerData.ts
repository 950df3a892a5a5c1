import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type * as v from 'valibot';
import { useSession } from '../../session/SessionContext';
import { useIsOnline, useSyncStatus } from '../../sync/useSyncStatus';

export interface ServerData<Data> {
  /** Undefined while loading, and offline, where the last answer would lack the records queued since. */
  data: Data | undefined;
  error: Error | null;
  refreshData: () => void;
}

/** Fetches what the server computes from more records than the phone holds, and again after each pull. */
export function useServerData<Data>(path: string, schema: v.GenericSchema<unknown, Data>): ServerData<Data> {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const { data, error, refetch } = useQuery({
    queryKey: ['server-data', path, lastSyncedAt],
    queryFn: () => api.fetchJson({ method: 'GET', path }, schema),
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
  return { data: isOnline ? data : undefined, error, refreshData: () => void refetch() };
}
