import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { type UploadMetadata, UploadMetadataSchema } from '@groundworks/domain/attachments/schemas';
import { DataStore, Upload } from '@tus/server';
import * as v from 'valibot';
import {
  type Actor,
  runReadTransaction,
  runUnsyncedTransaction,
  runWriteTransaction,
} from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { createValidationError } from '../../http/validation';
import { MissingFileError } from '../../ports/FileStore';
import type { ServerContext } from '../../ServerContext';
import { finishUpload } from './finishUpload';
import { findAttachment } from './queries';
import { appendChunk, createUpload, findUpload, getChunkKey, type UploadRow } from './uploadQueries';

const MAX_CHUNK_COUNT = 2000;

export function parseUploadMetadata(metadata: unknown): UploadMetadata {
  const result = v.safeParse(UploadMetadataSchema, metadata);
  if (!result.success) throw createValidationError('upload-metadata', result.issues[0]);
  return result.output;
}

/**
 * One user's uploads, as the tus server sees them. Each request body becomes a chunk in the `FileStore`, and counts
 * once the database has advanced the offset. Of two requests at one offset only the first advances it, so several
 * server processes need no lock, and a dead connection never blocks its retry.
 */
export class UploadStore extends DataStore {
  override extensions = ['creation', 'creation-with-upload'];

  constructor(
    private readonly context: ServerContext,
    private readonly actor: Actor,
  ) {
    super();
  }

  override async create(upload: Upload): Promise<Upload> {
    const { size } = upload;
    if (!size) throw new HttpError(400, 'invalid_request', 'upload-length must be at least 1, received 0');
    const metadata = parseUploadMetadata(upload.metadata);
    await runWriteTransaction(this.context, this.actor, (scope) => createUpload(scope, metadata, size));
    return upload;
  }

  /** Reports the full length as the offset only when the attachment exists. */
  override async getUpload(id: string): Promise<Upload> {
    const upload = await this.findOwnUpload(id);
    if (upload && upload.offset_bytes < upload.size_bytes) return describeUpload(upload, upload.offset_bytes);
    if (upload) await finishUpload(this.context, this.actor, upload);

    const attachment = await runReadTransaction(this.context, this.actor, (scope) => findAttachment(scope, id));
    if (attachment?.uploader_id !== this.actor.userId || attachment.is_expired) throw new NotFoundError('upload', id);
    return describeUpload(attachment, attachment.size_bytes);
  }

  override async write(body: Readable, id: string, offset: number): Promise<number> {
    const upload = await this.findOwnUpload(id);
    if (upload?.offset_bytes !== offset) throw createOffsetError(id, offset);
    if (upload.chunk_ids.length >= MAX_CHUNK_COUNT) {
      throw new HttpError(400, 'invalid_request', `upload ${id} must arrive in at most ${MAX_CHUNK_COUNT} requests`);
    }

    const chunkId = randomUUID();
    const chunkKey = getChunkKey(upload, chunkId);
    const sizeBytes = await this.writeChunk(chunkKey, body).catch((error: unknown) => {
      // While this request stalled, a retry finished or restarted the upload, which deleted the chunk directory.
      throw error instanceof MissingFileError ? createOffsetError(id, offset) : error;
    });
    const advancedUpload = await runUnsyncedTransaction(this.context, this.actor, (scope) =>
      appendChunk(scope, upload, { id: chunkId, sizeBytes }),
    );
    if (!advancedUpload) {
      await this.context.fileStore.deleteFile(chunkKey);
      throw createOffsetError(id, offset);
    }
    if (advancedUpload.offset_bytes < upload.size_bytes) return advancedUpload.offset_bytes;
    return (await this.getUpload(id)).offset;
  }

  private async findOwnUpload(id: string): Promise<UploadRow | undefined> {
    const upload = await runReadTransaction(this.context, this.actor, (scope) => findUpload(scope, id));
    return upload?.uploader_id === this.actor.userId ? upload : undefined;
  }

  /** Returns the number of bytes written. The tus server ends `body` early when the connection is cut. */
  private async writeChunk(key: string, body: AsyncIterable<Uint8Array>): Promise<number> {
    let sizeBytes = 0;
    async function* countBytes(): AsyncGenerator<Uint8Array> {
      for await (const bytes of body) {
        sizeBytes += bytes.length;
        yield bytes;
      }
    }
    await this.context.fileStore.writeFile(key, countBytes());
    return sizeBytes;
  }
}

function describeUpload(file: Pick<UploadRow, 'id' | 'file_name' | 'size_bytes'>, offset: number): Upload {
  const metadata = { attachment_id: file.id, file_name: file.file_name };
  return new Upload({ id: file.id, size: file.size_bytes, offset, metadata });
}

function createOffsetError(id: string, offset: number): HttpError {
  return new HttpError(409, 'offset_mismatch', `upload ${id} is no longer at offset ${offset}`);
}
