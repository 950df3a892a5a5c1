import { getFileExtension } from '@groundworks/domain/attachments/fileNames';
import { DWG_MIME, DXF_MIME, isImageMime, JPEG_MIME } from '@groundworks/domain/attachments/mimeTypes';
import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { PDF_MIME } from '@groundworks/domain/documents/files';
import { Semaphore } from 'async-mutex';
import type { Dependencies } from '../../ports/Dependencies';
import type { StoredFile } from '../../ports/FileStorage';
import type { TransferClient } from './TransferClient';

const CONCURRENT_THUMBNAIL_COUNT = 3;

export type AttachmentFile = Omit<Attachment, 'size_bytes'>;

/** A record names its photos by id alone. Every image type has the same path on the phone, so JPEG stands for any. */
export function describePhoto(id: string): AttachmentFile {
  return { id, mime: JPEG_MIME, file_name: `IMG_${id.slice(0, 8)}` };
}

/** One user's files on the phone: attachments that they picked or opened, thumbnails, and copies for other apps. */
export class LocalFiles {
  private readonly directory: string;
  private readonly attachmentDirectory: string;
  private readonly downloadsByPath = new Map<string, Promise<string>>();
  private readonly thumbnailSemaphore = new Semaphore(CONCURRENT_THUMBNAIL_COUNT);
  private thumbnailRequestCount = 0;

  constructor(
    private readonly dependencies: Pick<Dependencies, 'fileStorage' | 'idGenerator'>,
    private readonly transfers: TransferClient,
    userId: string,
  ) {
    this.directory = `files/${userId}`;
    this.attachmentDirectory = `${this.directory}/attachments`;
  }

  findOriginal(file: AttachmentFile): string | null {
    return this.dependencies.fileStorage.findFileUri(this.getOriginalPath(file));
  }

  async storeOriginal(file: AttachmentFile, temporaryUri: string): Promise<void> {
    await this.dependencies.fileStorage.moveFile(temporaryUri, this.getOriginalPath(file));
  }

  /** Returns the bytes that originals and thumbnails take. */
  getTotalSize(): number {
    return this.dependencies.fileStorage.getDirectorySize(this.attachmentDirectory);
  }

  /** Returns the originals and thumbnails. */
  listFiles(): (StoredFile & { attachmentId: string })[] {
    return this.dependencies.fileStorage
      .listFiles(this.attachmentDirectory)
      .map((file) => ({ ...file, attachmentId: file.name.slice(0, file.name.indexOf('.')) }));
  }

  deleteAttachment(id: string): void {
    const { fileStorage } = this.dependencies;
    const originalPaths = [JPEG_MIME, PDF_MIME, DWG_MIME, DXF_MIME].map((mime) => this.getOriginalPath({ id, mime }));
    for (const path of [...originalPaths, this.getThumbnailPath(id)]) {
      const uri = fileStorage.findFileUri(path);
      if (uri !== null) fileStorage.deleteFile(uri);
    }
  }

  /** Downloads the file unless the phone has it, and returns its URI. */
  fetchOriginal(file: AttachmentFile, onProgress?: (byteCount: number) => void): Promise<string> {
    return this.fetchFile(this.getOriginalPath(file), () =>
      this.transfers.downloadFile(`/attachments/${file.id}`, onProgress),
    );
  }

  /** The original serves when the phone has no thumbnail. */
  findThumbnail(id: string): string | null {
    return this.dependencies.fileStorage.findFileUri(this.getThumbnailPath(id)) ?? this.findOriginal(describePhoto(id));
  }

  fetchThumbnail(id: string): Promise<string> {
    // The latest request goes first, because it is for what is on screen now.
    const priority = ++this.thumbnailRequestCount;
    return this.fetchFile(this.getThumbnailPath(id), () =>
      this.thumbnailSemaphore.runExclusive(
        () => this.transfers.downloadFile(`/attachments/${id}/thumbnail`),
        1,
        priority,
      ),
    );
  }

  /** Returns the URI of a copy named `fileName`, for another app. */
  copyToExports(uri: string, fileName: string): Promise<string> {
    return this.dependencies.fileStorage.copyFile(uri, this.createExportPath(fileName));
  }

  /** Downloads a document that the server generates, and returns its URI. */
  async fetchExport(serverPath: string, fileName: string): Promise<string> {
    const temporaryUri = await this.transfers.downloadFile(serverPath);
    return this.dependencies.fileStorage.moveFile(temporaryUri, this.createExportPath(fileName));
  }

  /** Another app may read an export after the share sheet has closed, so exports last until the next session. */
  deleteExports(): void {
    this.dependencies.fileStorage.deleteDirectory(`${this.directory}/exports`);
  }

  /** Includes the files that are not uploaded yet. Stop the session first. */
  deleteAllFiles(): void {
    this.dependencies.fileStorage.deleteDirectory(this.directory);
  }

  // iOS shows a local image only when its name has an extension, and decodes it by content.
  private getOriginalPath({ id, mime }: Pick<Attachment, 'id' | 'mime'>): string {
    return `${this.attachmentDirectory}/${id}.${isImageMime(mime) ? 'jpg' : getFileExtension(mime)}`;
  }

  private getThumbnailPath(id: string): string {
    return `${this.attachmentDirectory}/${id}.thumbnail.jpg`;
  }

  private createExportPath(fileName: string): string {
    return `${this.directory}/exports/${this.dependencies.idGenerator.generateId()}/${fileName}`;
  }

  /** A file gets its path only when it is complete. Concurrent callers share one download. */
  private async fetchFile(path: string, downloadFile: () => Promise<string>): Promise<string> {
    const { fileStorage } = this.dependencies;
    const existingFile = fileStorage.findFileUri(path) ?? this.downloadsByPath.get(path);
    if (existingFile !== undefined) return existingFile;

    const download = downloadFile()
      .then((temporaryUri) => fileStorage.moveFile(temporaryUri, path))
      .finally(() => this.downloadsByPath.delete(path));
    this.downloadsByPath.set(path, download);
    return download;
  }
}
