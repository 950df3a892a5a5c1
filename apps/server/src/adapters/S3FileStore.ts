import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { type FileStore, MissingFileError } from '../ports/FileStore';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 120_000;
// A download holds its socket for as long as the phone takes to receive the file.
const MAX_SOCKET_COUNT = 500;

export interface S3Settings {
  /** Undefined for Amazon S3. */
  endpoint: string | undefined;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export class S3FileStore implements FileStore {
  private readonly client: S3;
  private readonly bucket: string;

  constructor({ endpoint, region, bucket, accessKeyId, secretAccessKey }: S3Settings) {
    this.bucket = bucket;
    this.client = new S3({
      endpoint,
      forcePathStyle: endpoint !== undefined,
      // With these three given, the SDK never asks an instance metadata service.
      region,
      credentials: { accessKeyId, secretAccessKey },
      defaultsMode: 'standard',
      // Several S3-compatible services refuse the trailing checksum that the SDK adds by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: IDLE_TIMEOUT_MS,
        httpAgent: { maxSockets: MAX_SOCKET_COUNT },
        httpsAgent: { maxSockets: MAX_SOCKET_COUNT },
      },
    });
  }

  async readFile(key: string): Promise<Readable> {
    try {
      const { Body } = await this.client.getObject({ Bucket: this.bucket, Key: key });
      if (!(Body instanceof Readable)) throw new Error(`body of object ${key} is not a stream`);
      return Body;
    } catch (error) {
      throw error instanceof NoSuchKey ? new MissingFileError(key) : error;
    }
  }

  /** S3 needs the length first, so the content passes through a temporary file instead of memory. */
  async writeFile(key: string, content: Buffer | AsyncIterable<Uint8Array>): Promise<void> {
    const path = join(tmpdir(), `groundworks-${randomUUID()}`);
    try {
      await writeFile(path, content, { mode: 0o600 });
      const { size } = await stat(path);
      await this.client.putObject({ Bucket: this.bucket, Key: key, Body: createReadStream(path), ContentLength: size });
    } finally {
      await rm(path, { force: true });
    }
  }

  async deleteFile(key: string): Promise<void> {
    await this.client.deleteObject({ Bucket: this.bucket, Key: key });
  }

  async deleteDirectory(directory: string): Promise<void> {
    const pages = paginateListObjectsV2({ client: this.client }, { Bucket: this.bucket, Prefix: `${directory}/` });
    for await (const { Contents = [] } of pages) {
      for (const { Key } of Contents) await this.client.deleteObject({ Bucket: this.bucket, Key });
    }
  }
}
