import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { useRecord } from '../database/useRecords';
import { createUpsert, writeChanges } from '../database/writeChanges';
import { useDependencies } from '../ports/Dependencies';
import { useSession } from '../session/SessionContext';
import { useIsOnline, useSyncStatus } from './useSyncStatus';

export interface CachedResponse<Body> {
  /** The server's response, or else the one that was stored last. */
  body: Body | undefined;
  /** When the stored `body` was fetched. Null while the server responds. */
  staleSince: string | null;
  isCacheLoaded: boolean;
  error: Error | null;
  refreshResponse: () => void;
}

/** Fetches `path` on mount and on reconnect, and stores the response for offline use. `path` must not change. */
export function useCachedResponse<Body>(
  path: string,
  schema: v.GenericSchema<unknown, Body>,
  { staleTimeMs = 0, refetchesAfterSync = false } = {},
): CachedResponse<Body> {
  const { api, database } = useSession();
  const { clock } = useDependencies();
  const isOnline = useIsOnline();
  const lastSyncedAt = useSyncStatus((status) => (refetchesAfterSync ? status.lastSyncedAt : null));
  const storedResponse = useRecord('cached_responses', path);
  const { data, error, refetch } = useQuery({
    queryKey: ['cached-response', path, lastSyncedAt],
    async queryFn(): Promise<Body> {
      const body = await api.fetchJson({ method: 'GET', path }, schema);
      const response = { id: path, body, fetched_at: clock.getCurrentTime().toISOString() };
      await writeChanges(database, () => [createUpsert('cached_responses', response)]);
      return body;
    },
    enabled: isOnline,
    staleTime: staleTimeMs,
    placeholderData: keepPreviousData,
  });

  const body = useMemo(() => {
    if (data !== undefined) return data;
    // Another version of the app may have stored it.
    const result = v.safeParse(schema, storedResponse?.body);
    return result.success ? result.output : undefined;
  }, [data, schema, storedResponse]);
  const staleSince = isOnline && data !== undefined ? null : (storedResponse?.fetched_at ?? null);
  const refreshResponse = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);

  return { body, staleSince, isCacheLoaded: storedResponse !== undefined, error, refreshResponse };
}
