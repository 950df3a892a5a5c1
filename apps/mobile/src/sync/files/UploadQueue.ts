import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { ApiError, isRejection, isRequestFailure } from '../../api/errors';
import type { LocalDatabase } from '../../database/openDatabase';
import { queryRecords } from '../../database/queryRecords';
import type { Upload } from '../../database/Upload';
import { createDeletion, createUpsert, writeChanges } from '../../database/writeChanges';
import type { Dependencies } from '../../ports/Dependencies';
import { Backoff } from '../Backoff';
import { describePhoto, type LocalFiles } from './LocalFiles';
import { sendUpload } from './sendUpload';
import type { TransferClient } from './TransferClient';

// Larger than any converted photo.
const LARGE_FILE_BYTES = 3 * 1024 * 1024;

export interface UploadState {
  upload: Upload;
  /** Null unless the file is being sent. */
  sentBytes: number | null;
  /** The server's refusal of the file. */
  rejection: ApiError | null;
}

interface UploadContext extends Pick<Dependencies, 'clock' | 'errorReporter' | 'fileStorage'> {
  database: LocalDatabase;
  files: LocalFiles;
  transfers: TransferClient;
  /** An upload has completed or was rejected, so a record may be waiting for it no longer. */
  onUploadEnd: () => void;
}

/** Uploads picked files in the background: one small and one large file at a time, each kind in the order picked. */
export class UploadQueue {
  readonly statesById = createStore<Record<string, UploadState>>(() => ({}));
  private readonly smallFileMutex = new Mutex();
  private readonly largeFileMutex = new Mutex();
  private readonly controllersById = new Map<string, AbortController>();
  private readonly reportedRejections = new WeakSet<ApiError>();
  private readonly backoff: Backoff;
  private isStopped = false;

  constructor(private readonly context: UploadContext) {
    this.backoff = new Backoff(context.clock, () => this.resumeUploads());
  }

  async loadUploads(): Promise<void> {
    for (const upload of await queryRecords(this.context.database, 'uploads')) this.resetState(upload);
  }

  /** Starts every upload that is waiting, without its backoff delay. */
  resumeUploads(): void {
    for (const { upload, rejection } of Object.values(this.statesById.getState())) {
      if (this.isStopped || upload.is_uploaded || rejection || this.controllersById.has(upload.id)) continue;
      const controller = new AbortController();
      this.controllersById.set(upload.id, controller);
      const mutex = upload.size_bytes > LARGE_FILE_BYTES ? this.largeFileMutex : this.smallFileMutex;
      void mutex.runExclusive(() => this.runUpload(upload, controller.signal));
    }
  }

  /** Resolves when the uploads in progress have ended. */
  async stopUploads(): Promise<void> {
    this.isStopped = true;
    this.backoff.resetDelay();
    this.controllersById.forEach((controller) => controller.abort());
    await Promise.all([this.smallFileMutex.waitForUnlock(), this.largeFileMutex.waitForUnlock()]);
  }

  /** The row is written first, so that a crash leaves no file that the cleaner doesn't know of. */
  async addUpload(attachment: Attachment, temporaryUri: string): Promise<void> {
    const upload = { ...attachment, is_uploaded: false };
    await writeChanges(this.context.database, () => [createUpsert('uploads', upload)]);
    await this.context.files.storeOriginal(upload, temporaryUri);
    this.resetState(upload);
    this.resumeUploads();
  }

  /** Sends a file again that the server no longer has. Returns false when the phone doesn't have it either. */
  restartUpload(id: string): boolean {
    const { files, fileStorage } = this.context;
    // Only a record with photos can be edited, so an id that has no upload is a photo's.
    const file = this.statesById.getState()[id]?.upload ?? describePhoto(id);
    const uri = files.findOriginal(file);
    if (uri === null) return false;
    this.resetState({ ...file, size_bytes: fileStorage.getFileSize(uri), is_uploaded: false });
    this.resumeUploads();
    return true;
  }

  /**
   * Returns true when none of the files is still to be uploaded. It throws a rejection once. A later call means that
   * the user has asked to retry, and starts that upload again.
   */
  checkUploaded(ids: string[]): boolean {
    for (const id of ids) {
      const rejection = this.statesById.getState()[id]?.rejection;
      if (!rejection || (this.reportedRejections.has(rejection) && this.restartUpload(id))) continue;
      this.reportedRejections.add(rejection);
      throw rejection;
    }
    return ids.every((id) => this.statesById.getState()[id]?.upload.is_uploaded ?? true);
  }

  /** For a write that is not queued. It waits through lost connections, and rejects when the server refuses the file. */
  async waitForUpload(id: string): Promise<void> {
    while (!this.checkUploaded([id])) {
      await new Promise<void>((resolve) => {
        const unsubscribe = this.statesById.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
  }

  /** Stops and forgets the uploads. Their files stay on the phone, like downloaded ones. */
  async removeUploads(ids: string[]): Promise<void> {
    const states = { ...this.statesById.getState() };
    const removedIds = ids.filter((id) => id in states);
    if (removedIds.length === 0) return;
    for (const id of removedIds) {
      this.controllersById.get(id)?.abort();
      delete states[id];
    }
    this.statesById.setState(states, true);
    await writeChanges(this.context.database, () => removedIds.map((id) => createDeletion('uploads', id)));
  }

  deleteAttachments(ids: string[]): Promise<void> {
    for (const id of ids) this.context.files.deleteAttachment(id);
    return this.removeUploads(ids);
  }

  private resetState(upload: Upload, fields: Partial<UploadState> = {}): void {
    this.statesById.setState({ [upload.id]: { upload, sentBytes: null, rejection: null, ...fields } });
  }

  private async runUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    try {
      await this.sendFile(upload, signal);
    } catch (error) {
      if (!signal.aborted) this.handleFailure(upload, error);
    } finally {
      this.controllersById.delete(upload.id);
    }
  }

  private async sendFile(upload: Upload, signal: AbortSignal): Promise<void> {
    const { database, files, transfers, onUploadEnd } = this.context;
    const uri = files.findOriginal(upload);
    if (uri === null) throw new ApiError(404, 'attachment_not_found', `file of upload ${upload.id} is missing`);
    const onProgress = (sentBytes: number): void => {
      if (!signal.aborted) this.resetState(upload, { sentBytes });
    };
    const onChunkStored = (): void => {
      this.backoff.resetDelay();
      this.resumeUploads();
    };
    await sendUpload(transfers, { attachment: upload, uri, signal, onProgress, onChunkStored });

    const completedUpload = { ...upload, is_uploaded: true };
    await writeChanges(database, () => (signal.aborted ? [] : [createUpsert('uploads', completedUpload)]));
    if (signal.aborted) return;
    this.resetState(completedUpload);
    onUploadEnd();
  }

  private handleFailure(upload: Upload, error: unknown): void {
    if (isRejection(error)) {
      this.resetState(upload, { rejection: error });
      this.context.onUploadEnd();
      return;
    }
    if (!isRequestFailure(error)) this.context.errorReporter.reportError(error);
    this.resetState(upload);
    this.backoff.scheduleRetry();
  }
}
