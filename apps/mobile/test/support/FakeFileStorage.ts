import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import type { FileStorage } from '../../src/ports/FileStorage';

/** Real files under `rootDirectory`. A URI is the file's absolute path. */
export class FakeFileStorage implements FileStorage {
  constructor(private readonly rootDirectory: string) {
    fs.mkdirSync(rootDirectory, { recursive: true });
  }

  writeTemporaryFile(content: Buffer | string) {
    const uri = this.prepareUri(`temporary/${randomUUID()}`);
    fs.writeFileSync(uri, content);
    return uri;
  }

  /** Returns the path of every file on the phone, temporary ones included. */
  listPaths() {
    const paths = fs.readdirSync(this.rootDirectory, { recursive: true, encoding: 'utf8' });
    return [...paths].filter((path) => fs.statSync(join(this.rootDirectory, path)).isFile());
  }

  findFileUri(path: string) {
    const uri = join(this.rootDirectory, path);
    return fs.existsSync(uri) ? uri : null;
  }

  getFileSize(uri: string) {
    return fs.statSync(uri).size;
  }

  getDirectorySize(directoryPath: string) {
    if (!fs.existsSync(join(this.rootDirectory, directoryPath))) return 0;
    return this.listFiles(directoryPath).reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
  }

  listFiles(directoryPath: string) {
    return fs.readdirSync(join(this.rootDirectory, directoryPath)).map((name) => {
      const uri = join(this.rootDirectory, directoryPath, name);
      const { size, mtimeMs } = fs.statSync(uri);
      return { name, uri, sizeBytes: size, modifiedAtMs: mtimeMs };
    });
  }

  async readHeader(uri: string, byteCount: number) {
    return fs.readFileSync(uri).subarray(0, byteCount);
  }

  async moveFile(uri: string, path: string) {
    const destinationUri = this.prepareUri(path);
    fs.renameSync(uri, destinationUri);
    return destinationUri;
  }

  async copyFile(uri: string, path: string) {
    const destinationUri = this.prepareUri(path);
    fs.copyFileSync(uri, destinationUri);
    return destinationUri;
  }

  deleteFile(uri: string) {
    fs.rmSync(uri, { force: true });
  }

  deleteDirectory(directoryPath: string) {
    fs.rmSync(join(this.rootDirectory, directoryPath), { recursive: true, force: true });
  }

  private prepareUri(path: string) {
    const uri = join(this.rootDirectory, path);
    fs.mkdirSync(dirname(uri), { recursive: true });
    return uri;
  }
}
