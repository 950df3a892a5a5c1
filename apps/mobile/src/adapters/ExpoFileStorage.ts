import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage, StoredFile } from '../ports/FileStorage';

// The library's own path joining leaves `[`, `]` and `^` unescaped, and Android's java.net.URI throws on them.
function resolveUri(path: string): string {
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

function prepareDestination(path: string): File {
  const destination = new File(resolveUri(path));
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return destination;
}

/** Stores under the documents directory, which the system never clears to free space. */
export class ExpoFileStorage implements FileStorage {
  findFileUri(path: string): string | null {
    const file = new File(resolveUri(path));
    return file.exists ? file.uri : null;
  }

  getFileSize(uri: string): number {
    return new File(uri).size;
  }

  getDirectorySize(directoryPath: string): number {
    const directory = new Directory(resolveUri(directoryPath));
    return directory.exists ? (directory.size ?? 0) : 0;
  }

  listFiles(directoryPath: string): StoredFile[] {
    return new Directory(resolveUri(directoryPath))
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, uri, size, lastModified }) => ({ name, uri, sizeBytes: size, modifiedAtMs: lastModified ?? 0 }));
  }

  readHeader(uri: string, byteCount: number): Promise<Uint8Array> {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return Promise.resolve(handle.readBytes(byteCount));
    } finally {
      handle.close();
    }
  }

  async moveFile(uri: string, path: string): Promise<string> {
    const destination = prepareDestination(path);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  }

  async copyFile(uri: string, path: string): Promise<string> {
    const destination = prepareDestination(path);
    await new File(uri).copy(destination, { overwrite: true });
    return destination.uri;
  }

  deleteFile(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
  }

  deleteDirectory(directoryPath: string): void {
    const directory = new Directory(resolveUri(directoryPath));
    if (directory.exists) directory.delete();
  }
}
