export interface SocketHandlers {
  onOpen: () => void;
  onFrame: (frame: string) => void;
  /** Also called when the connection fails. */
  onClose: (code: number) => void;
}

export interface Socket {
  send(frame: string): void;
  close(): void;
}

export interface Network {
  sendRequest(url: string, options: RequestInit): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Calls `listener` when the device gains, loses or changes its connection. Returns a function that unsubscribes. */
  subscribeToConnectivity(listener: () => void): () => void;
}
