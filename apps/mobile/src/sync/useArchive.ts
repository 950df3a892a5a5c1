import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../database/useLocalQuery';
import { useSession } from '../session/SessionContext';
import { fetchArchive } from './fetchArchive';
import { querySyncState } from './querySyncState';

interface Archive extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  isMissing: boolean;
  loadArchive: () => void;
}

/** Loads the archived projects and their chats into the local database: on `loadArchive`, or once `isEnabled`. */
export function useArchive({ isEnabled }: { isEnabled: boolean }): Archive {
  const session = useSession();
  const isMissing =
    useLocalQuery({
      key: null,
      tables: ['sync_state'],
      runQuery: async (database) => (await querySyncState(database)).lacks_archive,
    }) ?? false;
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['archive', isMissing],
    async queryFn(): Promise<null> {
      await session.sync.runner.storeFetchedChanges(() => fetchArchive(session));
      return null;
    },
    enabled: isEnabled && isMissing,
  });
  return { isMissing, error, isFetching, loadArchive: () => void refetch({ cancelRefetch: false }) };
}
