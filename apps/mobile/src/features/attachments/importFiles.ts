import { detectDocumentMime, FILE_HEADER_BYTES } from '@groundworks/domain/attachments/detectDocumentMime';
import { detectImageMime } from '@groundworks/domain/attachments/detectImageMime';
import { getFileExtension } from '@groundworks/domain/attachments/fileNames';
import { HEIC_MIME, JPEG_MIME, WEBP_MIME } from '@groundworks/domain/attachments/mimeTypes';
import { type Attachment, MAX_ATTACHMENT_BYTES } from '@groundworks/domain/attachments/schemas';
import type { Dependencies } from '../../ports/Dependencies';
import type { PickedFile } from '../../ports/FilePicker';
import type { OutputImageMime } from '../../ports/ImageConverter';
import type { UploadQueue } from '../../sync/files/UploadQueue';

const MAX_IMAGE_EDGE_PIXELS = 2048;

// Every image that the phone can decode is converted, even one of a raw format.
const CONVERTIBLE_MIME_PATTERN = /^image\/(?!svg|.*dwg|.*dxf)/;

export type AcceptedFiles = 'images' | 'all';

export interface FileRefusal {
  fileName: string;
  reason: 'wrong_type' | 'too_large' | 'unreadable_image' | 'too_many' | 'not_stored';
}

interface ImportContext extends Pick<Dependencies, 'errorReporter' | 'fileStorage' | 'idGenerator' | 'imageConverter'> {
  uploads: UploadQueue;
  accepts: AcceptedFiles;
}

type PreparedFile = Pick<Attachment, 'mime' | 'file_name'> & { uri: string };

/** Android's JPEG encoder makes transparent pixels black, so only a camera's formats become JPEG. */
function getOutputMime(header: Uint8Array): OutputImageMime {
  const mime = detectImageMime(header);
  return mime === JPEG_MIME || mime === HEIC_MIME ? JPEG_MIME : WEBP_MIME;
}

async function prepareFile(context: ImportContext, file: PickedFile): Promise<PreparedFile | FileRefusal> {
  const { uri, fileName } = file;
  const header = await context.fileStorage.readHeader(uri, FILE_HEADER_BYTES);
  const documentMime = detectDocumentMime(header);
  if (documentMime !== null && context.accepts === 'all') return { uri, mime: documentMime, file_name: fileName };
  if (!CONVERTIBLE_MIME_PATTERN.test(file.mime ?? '')) return { fileName, reason: 'wrong_type' };

  const mime = getOutputMime(header);
  const outputFileName = `${fileName.replace(/\.\w+$/, '')}.${getFileExtension(mime)}`;
  return context.imageConverter.convertImage(uri, mime, MAX_IMAGE_EDGE_PIXELS).then(
    (outputUri) => ({ uri: outputUri, mime, file_name: outputFileName }),
    () => ({ fileName, reason: 'unreadable_image' }),
  );
}

async function importFile(context: ImportContext, file: PickedFile): Promise<Attachment | FileRefusal> {
  const preparedFile = await prepareFile(context, file);
  if ('reason' in preparedFile) return preparedFile;

  const { uri, ...fields } = preparedFile;
  const attachment = {
    ...fields,
    id: context.idGenerator.generateId(),
    size_bytes: context.fileStorage.getFileSize(uri),
  };
  if (attachment.size_bytes > MAX_ATTACHMENT_BYTES) return { fileName: file.fileName, reason: 'too_large' };
  await context.uploads.addUpload(attachment, uri);
  return attachment;
}

/** Checks, converts, stores and queues picked files. One failure doesn't affect the other files. */
export async function importFiles(
  context: ImportContext,
  files: PickedFile[],
  maxCount: number,
): Promise<{ attachments: Attachment[]; refusals: FileRefusal[] }> {
  const attachments: Attachment[] = [];
  const refusals: FileRefusal[] = [];
  for (const file of files) {
    const { fileName } = file;
    try {
      // The picker of older Android versions has no limit of its own.
      const result: Attachment | FileRefusal =
        attachments.length < maxCount ? await importFile(context, file) : { fileName, reason: 'too_many' };
      if ('reason' in result) refusals.push(result);
      else attachments.push(result);
    } catch (error) {
      context.errorReporter.reportError(error);
      refusals.push({ fileName, reason: 'not_stored' });
    }
    context.fileStorage.deleteFile(file.uri);
  }
  return { attachments, refusals };
}
