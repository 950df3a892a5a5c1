import * as v from 'valibot';

export const AttachmentSchema = v.object({
  id: v.string(),
  mime: v.string(),
  size_bytes: v.number(),
  file_name: v.string(),
});
export type Attachment = v.InferOutput<typeof AttachmentSchema>;
