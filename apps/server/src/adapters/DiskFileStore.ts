import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { type FileStore, MissingFileError } from '../ports/FileStore';

function isMissingPath(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

export class DiskFileStore implements FileStore {
  constructor(private readonly rootDirectory: string) {}

  async readFile(key: string): Promise<Readable> {
    try {
      const file = await open(join(this.rootDirectory, key));
      return file.createReadStream();
    } catch (error) {
      throw isMissingPath(error) ? new MissingFileError(key) : error;
    }
  }

  async writeFile(key: string, content: Buffer | AsyncIterable<Uint8Array>): Promise<void> {
    const path = join(this.rootDirectory, key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    } catch (error) {
      throw isMissingPath(error) ? new MissingFileError(key) : error;
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  deleteFile(key: string): Promise<void> {
    return rm(join(this.rootDirectory, key), { force: true });
  }

  deleteDirectory(directory: string): Promise<void> {
    // A write that ends during the deletion fails an attempt with ENOTEMPTY.
    return rm(join(this.rootDirectory, directory), { recursive: true, force: true, maxRetries: 3 });
  }
}
