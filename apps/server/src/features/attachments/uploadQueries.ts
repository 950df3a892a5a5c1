import { randomUUID } from 'node:crypto';
import type { UploadMetadata } from '@groundworks/domain/attachments/schemas';
import type { Selectable } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { enqueueTask } from '../../tasks/enqueueTask';
import { deleteUploadChunksTask } from './deleteUploadChunks';
import { findAttachment, getExpiryTimestamp } from './queries';

export type UploadRow = Selectable<DB['uploads']>;

export function getChunkKey(upload: UploadRow, chunkId: string): string {
  return `${upload.chunk_directory}/${chunkId}`;
}

export function findUpload(scope: TenantScope, id: string): Promise<UploadRow | undefined> {
  return scope.transaction
    .selectFrom('uploads')
    .selectAll()
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** `chunk_directory` tells this upload from a later one with the same id. */
export async function deleteUpload(scope: TenantScope, { id, chunk_directory }: UploadRow): Promise<void> {
  const { companyId, transaction } = scope;
  await transaction
    .deleteFrom('uploads')
    .where((builder) => builder.and({ company_id: companyId, id, chunk_directory }))
    .execute();
  await enqueueTask(transaction, deleteUploadChunksTask, { companyId, chunkDirectory: chunk_directory });
}

/** Starts the upload from offset 0, unless all of it has arrived: the content of an attachment never changes. */
export async function createUpload(scope: ActorScope, metadata: UploadMetadata, sizeBytes: number): Promise<void> {
  const id = metadata.attachment_id;
  const attachment = await findAttachment(scope, id);
  const upload = await findUpload(scope, id);
  const uploaderId = (attachment ?? upload)?.uploader_id ?? scope.userId;
  if (uploaderId !== scope.userId) throw new HttpError(403, 'forbidden', `attachment ${id} belongs to another user`);
  if (attachment?.is_expired) {
    throw new HttpError(429, 'rate_limited', `attachment ${id} is being deleted, and can be uploaded after that`);
  }
  if (attachment || (upload && upload.offset_bytes === upload.size_bytes)) return;

  if (upload) await deleteUpload(scope, upload);
  await scope.transaction
    .insertInto('uploads')
    .values({
      id,
      company_id: scope.companyId,
      uploader_id: scope.userId,
      file_name: metadata.file_name,
      size_bytes: sizeBytes,
      chunk_directory: `${scope.companyId}/uploads/${randomUUID()}`,
      expires_at: getExpiryTimestamp(scope.now),
    })
    .execute();
}

/** Returns undefined when another request has changed the upload since it was read. */
export function appendChunk(
  scope: TenantScope,
  { id, chunk_directory, chunk_ids, offset_bytes }: UploadRow,
  chunk: { id: string; sizeBytes: number },
): Promise<UploadRow | undefined> {
  return scope.transaction
    .updateTable('uploads')
    .set({
      chunk_ids: [...chunk_ids, chunk.id],
      offset_bytes: offset_bytes + chunk.sizeBytes,
      expires_at: getExpiryTimestamp(scope.now),
    })
    .where((builder) => builder.and({ company_id: scope.companyId, id, chunk_directory, offset_bytes }))
    .returningAll()
    .executeTakeFirst();
}
