export interface StoredFile {
  name: string;
  uri: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * A `path` is relative to the app's durable directory, and its parent directories are created as needed. A `uri` names
 * any local file. It can change when the app is updated, so it is never stored.
 */
export interface FileStorage {
  /** Returns null when there is no file at `path`. */
  findFileUri(path: string): string | null;
  getFileSize(uri: string): number;
  /** Returns 0 when the directory doesn't exist. */
  getDirectorySize(directoryPath: string): number;
  /** The directory must exist. */
  listFiles(directoryPath: string): StoredFile[];
  /** Returns at most `byteCount` bytes from the start of the file. */
  readHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Replaces any file at `path`, and returns its URI. */
  moveFile(uri: string, path: string): Promise<string>;
  /** Replaces any file at `path`, and returns its URI. */
  copyFile(uri: string, path: string): Promise<string>;
  /** Does nothing when the file doesn't exist. */
  deleteFile(uri: string): void;
  /** Does nothing when the directory doesn't exist. */
  deleteDirectory(directoryPath: string): void;
}
