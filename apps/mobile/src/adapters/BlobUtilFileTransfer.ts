import { randomUUID } from 'expo-crypto';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import * as v from 'valibot';
import type {
  DownloadResponse,
  FileRange,
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../ports/FileTransfer';

const HeadersSchema = v.record(v.string(), v.string());

// The name has no space, because iOS sends an empty body for a path with one.
function createTemporaryPath(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/transfer-${randomUUID()}`;
}

// On Android, unlink rejects when the file doesn't exist.
async function deleteTemporaryFile(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

async function runTask(task: StatefulPromise<FetchBlobResponse>, signal: AbortSignal): Promise<FetchBlobResponse> {
  const cancelTask = (): void => void task.cancel();
  if (signal.aborted) cancelTask();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

function convertResponse(response: FetchBlobResponse, text: unknown): TransferResponse {
  const { status } = response.info();
  // iOS capitalizes the header names that it knows.
  const headers = Object.entries(v.parse(HeadersSchema, response.info().headers));
  return {
    status,
    getHeader: (name) => headers.find(([key]) => key.toLowerCase() === name)?.[1] ?? null,
    text: v.parse(v.nullish(v.string(), ''), text),
  };
}

export class BlobUtilFileTransfer implements FileTransfer {
  async sendFile(
    method: 'POST' | 'PATCH',
    { url, headers, signal, onProgress }: TransferRequest,
    { uri, startOffset, endOffset }: FileRange,
  ): Promise<TransferResponse> {
    const chunkPath = createTemporaryPath();
    try {
      await BlobUtil.fs.slice(decodeURIComponent(uri.replace('file://', '')), chunkPath, startOffset, endOffset);
      const task = BlobUtil.fetch(method, url, headers, BlobUtil.wrap(chunkPath)).uploadProgress(onProgress);
      const response = await runTask(task, signal);
      return convertResponse(response, await response.text());
    } finally {
      await deleteTemporaryFile(chunkPath);
    }
  }

  async downloadFile({ url, headers, signal, onProgress }: TransferRequest): Promise<DownloadResponse> {
    const path = createTemporaryPath();
    try {
      const response = await runTask(BlobUtil.config({ path }).fetch('GET', url, headers).progress(onProgress), signal);
      const text: unknown = response.info().status >= 300 ? await response.text() : '';
      return { ...convertResponse(response, text), uri: `file://${encodeURI(path)}` };
    } catch (error) {
      await deleteTemporaryFile(path);
      throw error;
    }
  }
}
