import * as v from 'valibot';
import type { ApiClient } from '../../api/ApiClient';
import { ApiError, NetworkError } from '../../api/errors';
import { parseResponse } from '../../api/HttpClient';
import type { Dependencies } from '../../ports/Dependencies';
import type { DownloadResponse, FileRange, TransferRequest, TransferResponse } from '../../ports/FileTransfer';

/** A transfer may take any time, as long as it never goes this long without progress. */
export const STALL_TIMEOUT_MS = 90_000;

type TransferOptions = Partial<Omit<TransferRequest, 'url'>>;

/** Sends one user's requests that carry files. A request that gets no response fails with a `NetworkError`. */
export class TransferClient {
  private readonly stopController = new AbortController();

  constructor(
    private readonly dependencies: Pick<Dependencies, 'clock' | 'fileStorage' | 'fileTransfer' | 'network'>,
    private readonly api: ApiClient,
  ) {}

  /** Aborts the requests in progress, and every later one. */
  stopTransfers(): void {
    this.stopController.abort();
  }

  sendHeaders(method: 'HEAD' | 'POST', path: string, options: TransferOptions): Promise<TransferResponse> {
    return this.sendAuthorized(path, options, async ({ url, headers, signal }) => {
      const response = await this.dependencies.network.sendRequest(url, { method, headers, signal });
      return { status: response.status, getHeader: (name) => response.headers.get(name), text: await response.text() };
    });
  }

  sendFile(
    method: 'POST' | 'PATCH',
    path: string,
    range: FileRange,
    options: TransferOptions,
  ): Promise<TransferResponse> {
    return this.sendAuthorized(path, options, (request) =>
      this.dependencies.fileTransfer.sendFile(method, request, range),
    );
  }

  /** Sends a whole file as the request body, and parses the JSON answer. */
  async postFile<Result>(path: string, uri: string, schema: v.GenericSchema<unknown, Result>): Promise<Result> {
    const range = { uri, startOffset: 0, endOffset: this.dependencies.fileStorage.getFileSize(uri) };
    const headers = { 'content-type': 'application/octet-stream' };
    return parseResponse(await this.sendFile('POST', path, range, { headers }), schema);
  }

  /** Returns the URI of a temporary file. */
  async downloadFile(path: string, onProgress?: (byteCount: number) => void): Promise<string> {
    const { fileStorage, fileTransfer } = this.dependencies;
    const response = await this.sendAuthorized(path, { onProgress }, async (request) => {
      const download = await fileTransfer.downloadFile(request);
      const isComplete = !request.signal.aborted && this.isCompleteFile(download);
      if (!isComplete) fileStorage.deleteFile(download.uri);
      return { ...download, isComplete };
    });
    return response.isComplete ? response.uri : parseResponse(response, v.never());
  }

  /** A captive portal answers 200 without naming a file, and a full disk truncates a download on iOS without an error. */
  private isCompleteFile({ status, getHeader, uri }: DownloadResponse): boolean {
    if (status !== 200 || getHeader('content-disposition') === null) return false;
    const minimumBytes = getHeader('content-encoding') === null ? Number(getHeader('content-length')) : 0;
    return this.dependencies.fileStorage.getFileSize(uri) >= minimumBytes;
  }

  private sendAuthorized<Result extends TransferResponse>(
    path: string,
    options: TransferOptions,
    sendRequest: (request: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    return this.api.sendAuthorized(async (accessToken) => {
      const headers = { ...options.headers, authorization: `Bearer ${accessToken}` };
      const response = await this.sendUntilStalled(path, { ...options, headers }, sendRequest);
      if (response.status === 401) throw new ApiError(401, 'unauthorized', `${path} refused the access token`);
      return response;
    });
  }

  private async sendUntilStalled<Result>(
    path: string,
    { headers = {}, signal, onProgress }: TransferOptions,
    sendRequest: (request: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    const { clock } = this.dependencies;
    const parentSignals = signal ? [this.stopController.signal, signal] : [this.stopController.signal];
    if (parentSignals.some(({ aborted }) => aborted)) throw new NetworkError(`request to ${path} was aborted`);

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    parentSignals.forEach((parentSignal) => parentSignal.addEventListener('abort', abortRequest));
    let cancelTimeout = clock.startTimer(STALL_TIMEOUT_MS, abortRequest);
    function handleProgress(byteCount: number): void {
      cancelTimeout();
      cancelTimeout = clock.startTimer(STALL_TIMEOUT_MS, abortRequest);
      onProgress?.(byteCount);
    }

    try {
      const url = this.api.getUrl(path);
      return await sendRequest({ url, headers, signal: controller.signal, onProgress: handleProgress });
    } catch (cause) {
      throw new NetworkError(`request to ${path} received no response`, { cause });
    } finally {
      cancelTimeout();
      parentSignals.forEach((parentSignal) => parentSignal.removeEventListener('abort', abortRequest));
    }
  }
}
