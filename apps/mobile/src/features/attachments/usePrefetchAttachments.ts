import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { useQuery } from '@tanstack/react-query';
import { isRejection } from '../../api/errors';
import { useSession } from '../../session/SessionContext';
import { useIsOnline } from '../../sync/useSyncStatus';

/** Downloads the files one at a time while there is coverage, so that they open offline later. */
export function usePrefetchAttachments(attachments: Attachment[]): void {
  const { files } = useSession();
  useQuery({
    queryKey: ['prefetch-attachments', attachments.map(({ id }) => id)],
    enabled: useIsOnline() && attachments.length > 0,
    async queryFn(): Promise<null> {
      for (const attachment of attachments) {
        await files.fetchOriginal(attachment).catch((error: unknown) => {
          // A file that the server refuses shows its error when it is opened, and must not block the others.
          if (!isRejection(error)) throw error;
        });
      }
      return null;
    },
  });
}
