import { detectDocumentMime, FILE_HEADER_BYTES } from '@groundworks/domain/attachments/detectDocumentMime';
import { isImageMime } from '@groundworks/domain/attachments/mimeTypes';
import { fileTypeFromBuffer } from 'file-type';
import { type Actor, runWriteTransaction } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { type FileStore, MissingFileError } from '../../ports/FileStore';
import type { ServerContext } from '../../ServerContext';
import { getObjectKey, insertAttachment } from './queries';
import { deleteUpload, getChunkKey, type UploadRow } from './uploadQueries';

async function* readContent(fileStore: FileStore, upload: UploadRow): AsyncGenerator<Uint8Array> {
  for (const chunkId of upload.chunk_ids) yield* await fileStore.readFile(getChunkKey(upload, chunkId));
}

async function readHeader(fileStore: FileStore, upload: UploadRow): Promise<Buffer> {
  let header = Buffer.alloc(0);
  for await (const bytes of readContent(fileStore, upload)) {
    header = Buffer.concat([header, bytes]);
    if (header.length >= FILE_HEADER_BYTES) break;
  }
  return header;
}

/** Returns null for a type that is not allowed. */
async function detectMime(header: Buffer): Promise<string | null> {
  const fileType = await fileTypeFromBuffer(header);
  return fileType && isImageMime(fileType.mime) ? fileType.mime : detectDocumentMime(header);
}

/** Turns a fully received upload into an attachment. It may run again after a crash, or twice at once. */
export async function finishUpload(context: ServerContext, actor: Actor, upload: UploadRow): Promise<void> {
  const { fileStore } = context;
  const { id, file_name, size_bytes } = upload;
  const discardUpload = (): Promise<void> =>
    runWriteTransaction(context, actor, (scope) => deleteUpload(scope, upload));

  try {
    const mime = await detectMime(await readHeader(fileStore, upload));
    if (mime === null) {
      await discardUpload();
      throw new HttpError(415, 'unsupported_file_type', `content of upload ${id} must be an image, PDF, DWG or DXF`);
    }
    await fileStore.writeFile(getObjectKey(actor, id), readContent(fileStore, upload));
    await runWriteTransaction(context, actor, async (scope) => {
      await insertAttachment(scope, { id, mime, size_bytes, file_name });
      await deleteUpload(scope, upload);
    });
  } catch (error) {
    if (!(error instanceof MissingFileError)) throw error;
    // Either a concurrent request has finished the upload, or a restored database names chunks that no longer exist.
    await discardUpload();
  }
}
