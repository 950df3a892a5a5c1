import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { isImageMime } from '@groundworks/domain/attachments/mimeTypes';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { HttpError } from '../../http/HttpError';
import { type FileStore, MissingFileError } from '../../ports/FileStore';
import { getThumbnailKey, type AttachmentRow } from './queries';

const THUMBNAIL_EDGE_PIXELS = 512;
// A file of a few kilobytes can declare dimensions that take gigabytes to decode.
const MAX_INPUT_PIXELS = 64_000_000;
const TIMEOUT_SECONDS = 20;

// Decoding needs the whole file in memory, so a process decodes two at a time.
const decoderSemaphore = new Semaphore(2);

function createUnavailableError({ id }: AttachmentRow, reason: string): HttpError {
  return new HttpError(404, 'thumbnail_unavailable', `attachment ${id} has no thumbnail: ${reason}`);
}

async function createThumbnail(fileStore: FileStore, attachment: AttachmentRow): Promise<Buffer> {
  const content = await buffer(await fileStore.readFile(attachment.object_key));
  try {
    return await sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'none', autoOrient: true })
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 })
      .timeout({ seconds: TIMEOUT_SECONDS })
      .toBuffer();
  } catch (error) {
    throw createUnavailableError(attachment, String(error));
  }
}

/** Returns a JPEG, which the first request creates and stores. */
export async function readThumbnail(fileStore: FileStore, attachment: AttachmentRow): Promise<Readable | Buffer> {
  if (!isImageMime(attachment.mime)) throw createUnavailableError(attachment, `its type is ${attachment.mime}`);
  const key = getThumbnailKey(attachment);
  try {
    return await fileStore.readFile(key);
  } catch (error) {
    if (!(error instanceof MissingFileError)) throw error;
    const thumbnail = await decoderSemaphore.runExclusive(() => createThumbnail(fileStore, attachment));
    await fileStore.writeFile(key, thumbnail);
    return thumbnail;
  }
}
