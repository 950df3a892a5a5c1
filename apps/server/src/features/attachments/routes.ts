import { JPEG_MIME } from '@groundworks/domain/attachments/mimeTypes';
import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { type Actor, runReadTransaction } from '../../database/transactions';
import { sendDownload } from '../../documents/sendDownload';
import type { App } from '../../http/App';
import { NotFoundError } from '../../http/HttpError';
import { MissingFileError } from '../../ports/FileStore';
import type { ServerContext } from '../../ServerContext';
import { canReadAttachment } from './canReadAttachment';
import { findAttachment, type AttachmentRow } from './queries';
import { readThumbnail } from './readThumbnail';
import { registerUploadRoutes } from './uploadRoutes';

function getReadableAttachment(context: ServerContext, actor: Actor, id: string): Promise<AttachmentRow> {
  return runReadTransaction(context, actor, async (scope) => {
    const attachment = await findAttachment(scope, id);
    if (!attachment || !(await canReadAttachment(scope, attachment))) throw new NotFoundError('attachment', id);
    return attachment;
  });
}

/** A restored database can name a file that was deleted after the backup. */
function convertMissingFileError(error: unknown, { id }: AttachmentRow): never {
  throw error instanceof MissingFileError ? new NotFoundError('file of attachment', id) : error;
}

export function registerAttachmentRoutes(app: App, context: ServerContext): void {
  app.register((uploadApp: App, _options, done) => {
    registerUploadRoutes(uploadApp, context);
    done();
  });

  app.get(
    '/attachments/:id',
    { compress: false, schema: { summary: 'Download an attachment', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      const attachment = await getReadableAttachment(context, actor, params.id);
      const content = await context.fileStore
        .readFile(attachment.object_key)
        .catch((error: unknown) => convertMissingFileError(error, attachment));
      reply.header('content-length', attachment.size_bytes);
      return sendDownload(reply, { fileName: attachment.file_name, mime: attachment.mime, content });
    },
  );

  app.get(
    '/attachments/:id/thumbnail',
    { schema: { summary: 'Download a JPEG thumbnail of an image', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      const attachment = await getReadableAttachment(context, actor, params.id);
      const thumbnail = await readThumbnail(context.fileStore, attachment).catch((error: unknown) =>
        convertMissingFileError(error, attachment),
      );
      return sendDownload(reply, { fileName: 'thumbnail.jpg', mime: JPEG_MIME, content: thumbnail });
    },
  );
}
