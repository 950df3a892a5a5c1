import { FILE_HEADER_BYTES } from '@groundworks/domain/attachments/detectDocumentMime';
import { detectImageMime } from '@groundworks/domain/attachments/detectImageMime';
import { getSafeFileName } from '@groundworks/domain/attachments/fileNames';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../ports/Dependencies';
import { useSession } from '../../session/SessionContext';
import type { AttachmentFile } from '../../sync/files/LocalFiles';

/** Opens the share sheet with a copy that has the attachment's own name. */
export function useShareAttachment(): UseMutationResult<void, Error, AttachmentFile> {
  const { fileSharer, fileStorage } = useDependencies();
  const { files } = useSession();
  return useMutation({
    async mutationFn(file): Promise<void> {
      const originalUri = await files.fetchOriginal(file);
      // A record names its photos by id alone, so only their content tells their type.
      const mime = detectImageMime(await fileStorage.readHeader(originalUri, FILE_HEADER_BYTES)) ?? file.mime;
      const uri = await files.copyToExports(originalUri, getSafeFileName({ ...file, mime }));
      await fileSharer.shareFile(uri, mime);
    },
  });
}
