import { AttachmentSchema } from '@groundworks/domain/attachments/schemas';
import * as v from 'valibot';

/** A picked file. The row is deleted when the server has stored a record that holds it, or when nothing names it. */
export const UploadSchema = v.object({ ...AttachmentSchema.entries, is_uploaded: v.boolean() });
export type Upload = v.InferOutput<typeof UploadSchema>;
