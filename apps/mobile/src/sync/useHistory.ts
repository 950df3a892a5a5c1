import { createListSchema } from '@groundworks/domain/common/lists';
import type { SyncRecords, SyncTable } from '@groundworks/domain/sync/records';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { localSchemas } from '../database/tables';
import { createUpsert } from '../database/writeChanges';
import { useSession } from '../session/SessionContext';
import type { UserSession } from '../session/UserSession';

/** Stores one page of a list route in the local database, and returns the next page's cursor. */
export async function fetchHistoryPage(
  { api, sync }: UserSession,
  table: SyncTable,
  path: string,
  parameters: Record<string, string>,
): Promise<string | null> {
  let nextCursor: string | null = null;
  await sync.runner.storeFetchedChanges(async () => {
    const request = { method: 'GET', path: `${path}?${new URLSearchParams(parameters).toString()}` } as const;
    const page = await api.fetchJson(request, createListSchema<unknown, SyncRecords[SyncTable]>(localSchemas[table]));
    nextCursor = page.next_cursor;
    return page.items.map((record) => createUpsert(table, record));
  });
  return nextCursor;
}

interface HistoryOptions {
  table: SyncTable;
  path: string;
  parameters: Record<string, string>;
  isEnabled: boolean;
  /** For a bounded range, such as one month. Otherwise the screen calls `loadNextPage`. */
  loadsAllPages?: boolean;
}

export interface History {
  isLoading: boolean;
  error: Error | null;
  hasNextPage: boolean;
  /** Also retries after an error. */
  loadNextPage: () => void;
}

/** Loads records older than the first pull's window into the local database, where the screen's query finds them. */
export function useHistory({ table, path, parameters, isEnabled, loadsAllPages = false }: HistoryOptions): History {
  const session = useSession();
  const { data, isFetching, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', path, parameters],
    queryFn: ({ pageParam }) => fetchHistoryPage(session, table, path, { ...parameters, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (nextCursor) => nextCursor,
    enabled: isEnabled,
    // Pulls keep the stored records current.
    staleTime: Infinity,
  });

  const shouldContinue = isEnabled && loadsAllPages && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldContinue) void fetchNextPage();
  }, [shouldContinue, fetchNextPage, data]);

  return {
    isLoading: isFetching || shouldContinue,
    error,
    hasNextPage,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
