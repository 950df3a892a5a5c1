import * as v from 'valibot';
import { IdSchema } from '../common/fields';

export const MAX_ATTACHMENT_MEGABYTES = 25;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 500;

export const AttachmentSchema = v.object({
  id: v.string(),
  mime: v.string(),
  size_bytes: v.number(),
  file_name: v.string(),
});
export type Attachment = v.InferOutput<typeof AttachmentSchema>;

export const UploadMetadataSchema = v.object({
  attachment_id: IdSchema,
  file_name: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(MAX_FILE_NAME_LENGTH),
    v.excludes('\0', 'text must not contain a NUL character'),
  ),
});
export type UploadMetadata = v.InferOutput<typeof UploadMetadataSchema>;
