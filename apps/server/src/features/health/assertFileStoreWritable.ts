import { randomUUID } from 'node:crypto';
import type { FileStore } from '../../ports/FileStore';

/** Finds a wrong directory, bucket or key at start-up, and not at the first upload. */
export async function assertFileStoreWritable(fileStore: FileStore): Promise<void> {
  const key = `write-check-${randomUUID()}`;
  try {
    await fileStore.writeFile(key, Buffer.from(key));
    await fileStore.deleteFile(key);
  } catch (cause) {
    throw new Error('cannot write to the file store in STORAGE_DIRECTORY or S3_BUCKET', { cause });
  }
}
