import type { Readable } from 'node:stream';

export class MissingFileError extends Error {
  constructor(key: string) {
    super(`file ${key} is not in the file store`);
  }
}

/** Keys are paths separated by `/`, and start with the company's id. */
export interface FileStore {
  /** Rejects with `MissingFileError` when the key holds no file. */
  readFile(key: string): Promise<Readable>;
  /**
   * Creates or replaces the file atomically. When `content` fails, the key is left as it was. May reject with
   * `MissingFileError` when the key's directory is deleted during the write.
   */
  writeFile(key: string, content: Buffer | AsyncIterable<Uint8Array>): Promise<void>;
  /** Succeeds when the key holds no file. */
  deleteFile(key: string): Promise<void>;
  /** Deletes every file whose key starts with `directory/`. */
  deleteDirectory(directory: string): Promise<void>;
}
