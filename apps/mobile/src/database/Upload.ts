import { AttachmentSchema } from '@groundworks/domain/attachments/schemas';
import * as v from 'valibot';

/** An attachment that the server doesn't have yet. The row is deleted when its upload completes. */
export const UploadSchema = v.object({ ...AttachmentSchema.entries });
export type Upload = v.InferOutput<typeof UploadSchema>;
