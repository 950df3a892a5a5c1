export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the number of bytes transferred so far. */
  onProgress: (byteCount: number) => void;
}

export interface FileRange {
  uri: string;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
}

export interface TransferResponse {
  status: number;
  /** `name` is in lower case. */
  getHeader: (name: string) => string | null;
  text: string;
}

export interface DownloadResponse extends TransferResponse {
  /** A temporary file that holds the body. `text` is empty unless the status is an error. */
  uri: string;
}

/** Moves bytes between files and the network, outside JavaScript. A call rejects when no complete response arrives. */
export interface FileTransfer {
  sendFile(method: 'POST' | 'PATCH', request: TransferRequest, range: FileRange): Promise<TransferResponse>;
  downloadFile(request: TransferRequest): Promise<DownloadResponse>;
}
