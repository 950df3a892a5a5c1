import type { SyncTable } from '@groundworks/domain/sync/records';
import { useState } from 'react';
import { type History, useHistory } from '../sync/useHistory';

const INITIAL_RECORD_COUNT = 50;
// The size of a list route's page.
const PAGE_RECORD_COUNT = 200;

export interface OlderRecords {
  /** The limit of the screen's local query. */
  maxCount: number;
  hasMore: boolean;
  lastRecord: History['lastRecord'];
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
}

/** Extends a newest-first list by one page of the list route at `path` each time that the user asks for it. */
export function useOlderRecords(table: SyncTable, path: string, parameters: Record<string, string>): OlderRecords {
  const key = JSON.stringify(parameters);
  const [state, setState] = useState({ key, pageCount: 0 });
  const pageCount = state.key === key ? state.pageCount : 0;
  const { isLoading, error, hasNextPage, lastRecord, loadNextPage } = useHistory({
    table,
    path,
    parameters,
    isEnabled: pageCount > 0,
  });

  return {
    maxCount: Math.max(INITIAL_RECORD_COUNT, pageCount * PAGE_RECORD_COUNT),
    hasMore: pageCount === 0 || hasNextPage || isLoading || error !== null,
    isLoading,
    error,
    lastRecord,
    loadMore(): void {
      if (pageCount > 0) loadNextPage();
      setState({ key, pageCount: pageCount + 1 });
    },
  };
}
