import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../session/SessionContext';
import type { AttachmentFile } from '../../sync/files/LocalFiles';
import { useIsOnline } from '../../sync/useSyncStatus';

export interface LocalFileState {
  /** Null until the phone has the file. */
  uri: string | null;
  error: Error | null;
  retryDownload: () => void;
}

function useLocalFile(key: string[], findFile: () => string | null, fetchFile: () => Promise<string>): LocalFileState {
  // Part of the query key, so that a failed download starts again when coverage returns.
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: ['local-file', ...key, isOnline],
    queryFn: fetchFile,
    initialData: () => findFile() ?? undefined,
    staleTime: Infinity,
  });
  return { uri: data ?? findFile(), error, retryDownload: () => void refetch() };
}

export function useThumbnail(id: string): LocalFileState {
  const { files } = useSession();
  return useLocalFile(
    ['thumbnail', id],
    () => files.findThumbnail(id),
    () => files.fetchThumbnail(id),
  );
}

export function useOriginal(file: AttachmentFile): LocalFileState {
  const { files } = useSession();
  return useLocalFile(
    ['original', file.id],
    () => files.findOriginal(file),
    () => files.fetchOriginal(file),
  );
}
