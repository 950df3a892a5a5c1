import { createListSchema, type List } from '@groundworks/domain/common/lists';
import type { SyncRecord, SyncTable } from '@groundworks/domain/sync/records';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { localSchemas } from '../database/tables';
import { createUpsert } from '../database/writeChanges';
import { useSession } from '../session/SessionContext';
import type { UserSession } from '../session/UserSession';
import { fetchMissingProjects } from './fetchArchive';

/** Stores one page of a list route, with its records' projects, in the local database, and returns it. */
async function fetchHistoryPage(
  { api, database, sync }: UserSession,
  table: SyncTable,
  path: string,
  parameters: Record<string, string>,
): Promise<List<SyncRecord>> {
  let page: List<SyncRecord> = { items: [], next_cursor: null };
  await sync.runner.storeFetchedChanges(async () => {
    const request = { method: 'GET', path: `${path}?${new URLSearchParams(parameters).toString()}` } as const;
    page = await api.fetchJson(request, createListSchema<unknown, SyncRecord>(localSchemas[table]));
    const projectChanges = await fetchMissingProjects({ api, database }, page.items);
    return [...page.items.map((record) => createUpsert(table, record)), ...projectChanges];
  });
  return page;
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
  /** The end of the latest page. The phone holds every record of the list up to it. */
  lastRecord: SyncRecord | undefined;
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
    getNextPageParam: (page) => page.next_cursor,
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
    lastRecord: data?.pages.at(-1)?.items.at(-1),
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
