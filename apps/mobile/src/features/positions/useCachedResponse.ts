import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { useRecord } from '../../database/useRecords';
import { createUpsert, writeChanges } from '../../database/writeChanges';
import { useSession } from '../../session/SessionContext';
import { useIsOnline } from '../../sync/useSyncStatus';

interface CachedResponse<Body> {
  /** The server's answer, or else the one that was stored last. */
  body: Body | undefined;
  isCacheLoaded: boolean;
  error: Error | null;
  refreshResponse: () => void;
}

/** Fetches `path` on mount and on reconnect, and stores the answer for a start without coverage. */
export function useCachedResponse<Body>(
  path: string,
  schema: v.GenericSchema<unknown, Body>,
  staleTimeMs = 0,
): CachedResponse<Body> {
  const { api, database } = useSession();
  const storedResponse = useRecord('cached_responses', path);
  const { data, error, refetch } = useQuery({
    queryKey: ['cached-response', path],
    async queryFn(): Promise<Body> {
      const body = await api.fetchJson({ method: 'GET', path }, schema);
      await writeChanges(database, () => [createUpsert('cached_responses', { id: path, body })]);
      return body;
    },
    enabled: useIsOnline(),
    staleTime: staleTimeMs,
  });

  const body = useMemo(() => {
    if (data !== undefined) return data;
    // Another version of the app may have stored it.
    const result = v.safeParse(schema, storedResponse?.body);
    return result.success ? result.output : undefined;
  }, [data, schema, storedResponse]);
  const refreshResponse = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);

  return { body, isCacheLoaded: storedResponse !== undefined, error, refreshResponse };
}
