import { readFileSync } from 'node:fs';
import type { FileRange, FileTransfer, TransferRequest } from '../../src/ports/FileTransfer';
import type { FakeFileStorage } from './FakeFileStorage';
import type { FakeNetwork } from './FakeNetwork';

/** Transfers through `FakeNetwork`, so its switches and interceptors apply to files too. */
export class FakeFileTransfer implements FileTransfer {
  /** The size of every attempted request body, summed. */
  attemptedBytes = 0;

  constructor(
    private readonly network: FakeNetwork,
    private readonly fileStorage: FakeFileStorage,
  ) {}

  async sendFile(method: string, request: TransferRequest, { uri, startOffset, endOffset }: FileRange) {
    const body = readFileSync(uri).subarray(startOffset, endOffset);
    this.attemptedBytes += body.length;
    const { content, ...response } = await this.sendRequest(method, request, body);
    return { ...response, text: content.toString() };
  }

  async downloadFile(request: TransferRequest) {
    const { content, ...response } = await this.sendRequest('GET', request);
    const text = response.status >= 300 ? content.toString() : '';
    return { ...response, text, uri: this.fileStorage.writeTemporaryFile(content) };
  }

  private async sendRequest(method: string, { url, headers, signal }: TransferRequest, body?: Buffer) {
    // Also ends a request that an interceptor never answers.
    const abortion = new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject));
    const response = await Promise.race([this.network.sendRequest(url, { method, headers, signal, body }), abortion]);
    const content = Buffer.from(await response.arrayBuffer());
    return { status: response.status, getHeader: (name: string) => response.headers.get(name), content };
  }
}
