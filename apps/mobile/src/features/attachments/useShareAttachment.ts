import { getSafeFileName } from '@groundworks/domain/attachments/fileNames';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../ports/Dependencies';
import { useSession } from '../../session/SessionContext';
import type { AttachmentFile } from '../../sync/files/LocalFiles';

/** Opens the share sheet with a copy that has the attachment's own name. */
export function useShareAttachment(): UseMutationResult<void, Error, AttachmentFile> {
  const { fileSharer } = useDependencies();
  const { files } = useSession();
  return useMutation({
    async mutationFn(file): Promise<void> {
      const uri = await files.copyToExports(await files.fetchOriginal(file), getSafeFileName(file));
      await fileSharer.shareFile(uri, file.mime);
    },
  });
}
