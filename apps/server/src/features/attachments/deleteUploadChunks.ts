import * as v from 'valibot';
import type { Task } from '../../tasks/Task';

const PayloadSchema = v.object({ companyId: v.string(), chunkDirectory: v.string() });

export const deleteUploadChunksTask: Task<v.InferOutput<typeof PayloadSchema>> = {
  name: 'delete_upload_chunks',
  payloadSchema: PayloadSchema,
  run: ({ fileStore }, { chunkDirectory }) => fileStore.deleteDirectory(chunkDirectory),
};
