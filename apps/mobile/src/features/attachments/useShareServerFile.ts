import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../ports/Dependencies';
import { useSession } from '../../session/SessionContext';

export interface ServerFile {
  /** A route that answers through `sendDownload`. */
  path: string;
  /** The result of `createFileName`, when it holds users' text. */
  fileName: string;
  mime: string;
}

/** Downloads a document that the server generates, and opens the share sheet. */
export function useShareServerFile(): UseMutationResult<void, Error, ServerFile> {
  const { fileSharer } = useDependencies();
  const { files } = useSession();
  return useMutation({
    mutationFn: async ({ path, fileName, mime }) => fileSharer.shareFile(await files.fetchExport(path, fileName), mime),
  });
}
