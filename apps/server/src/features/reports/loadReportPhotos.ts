import sharp from 'sharp';
import { runReadTransaction } from '../../database/transactions';
import { MissingFileError } from '../../ports/FileStore';
import type { ServerContext } from '../../ServerContext';
import type { Report } from './queryReport';
import { getPhotoIds } from './reportSummary';

// Keeps the e-mail under 10 MB after base64 encoding.
const MAX_TOTAL_PHOTO_BYTES = 6_500_000;
const LONG_EDGES_PX = [1200, 900, 700, 560, 440, 340, 260];
const TYPICAL_BYTES_PER_PIXEL = 0.1;
// Leaves two of libuv's four threads to requests.
const CONCURRENT_PHOTO_COUNT = 2;

/** Returns an upright JPEG without metadata, at the largest size that fits in `maxBytes`. */
export async function shrinkPhoto(original: Buffer, maxBytes: number): Promise<Buffer> {
  let jpeg = original;
  for (const edge of LONG_EDGES_PX.filter((size) => size ** 2 * TYPICAL_BYTES_PER_PIXEL <= maxBytes)) {
    jpeg = await sharp(jpeg)
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 })
      .toBuffer();
    if (jpeg.length <= maxBytes) break;
  }
  return jpeg;
}

/** Returns null for a missing or damaged file. An outage of the file store throws, or a report would lose every photo. */
async function loadPhoto(context: ServerContext, objectKey: string, maxBytes: number): Promise<Buffer | null> {
  function skipPhoto(error: unknown): null {
    context.logger.warn({ err: error, objectKey }, 'report photo is unreadable');
    return null;
  }

  try {
    const stream = await context.fileStore.readFile(objectKey);
    // The `buffer` stream consumer copies through a Blob, which takes a third more of the event loop.
    const original = Buffer.concat(await stream.toArray());
    return await shrinkPhoto(original, maxBytes).catch(skipPhoto);
  } catch (error) {
    if (error instanceof MissingFileError) return skipPhoto(error);
    throw error;
  }
}

/** Returns data URLs by attachment id. A photo that cannot be read is left out, and the PDF says so in its place. */
export async function loadReportPhotos(context: ServerContext, report: Report): Promise<Record<string, string>> {
  const photoIds = getPhotoIds(report);
  if (photoIds.length === 0) return {};
  const attachments = await runReadTransaction(context, { companyId: report.company.id }, (scope) =>
    scope.transaction
      .selectFrom('attachments')
      .select(['id', 'object_key'])
      .where('company_id', '=', scope.companyId)
      .where('id', 'in', photoIds)
      .execute(),
  );

  const dataUrlsById: Record<string, string> = {};
  for (let index = 0; index < attachments.length; index += CONCURRENT_PHOTO_COUNT) {
    await Promise.all(
      attachments.slice(index, index + CONCURRENT_PHOTO_COUNT).map(async ({ id, object_key }) => {
        const jpeg = await loadPhoto(context, object_key, MAX_TOTAL_PHOTO_BYTES / photoIds.length);
        if (jpeg) dataUrlsById[id] = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
      }),
    );
  }
  return dataUrlsById;
}
