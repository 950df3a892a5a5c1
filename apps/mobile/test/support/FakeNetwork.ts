import { openWebSocket } from '../../src/adapters/openWebSocket';
import type { Network, SocketHandlers } from '../../src/ports/Network';

/** `forwardRequest` sends the request to the server. Not calling it drops the request. */
type Interceptor = (
  forwardRequest: () => Promise<Response>,
  requestLine: string,
  request: { url: string; options: RequestInit },
) => Promise<Response>;

/** The real network to the test server, with switches for poor coverage. */
export class FakeNetwork implements Network {
  /** Every attempted request, as `METHOD /path`. */
  readonly requestLines: string[] = [];
  isOnline = true;
  private areSocketsBlocked = false;
  private isStopped = false;
  private interceptors: { pattern: RegExp; interceptor: Interceptor; remainingCount: number }[] = [];
  private readonly sockets = new Set<{ terminate: () => void }>();
  private readonly listeners = new Set<() => void>();

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (!isOnline) this.terminateSockets();
    this.listeners.forEach((listener) => listener());
  }

  /** Blocks WebSockets alone, as some proxies do. */
  setSocketsBlocked(areBlocked: boolean) {
    this.areSocketsBlocked = areBlocked;
    if (areBlocked) this.terminateSockets();
  }

  /** Passes the next `requestCount` requests whose line matches `pattern` to `interceptor`. */
  interceptRequests(pattern: RegExp, interceptor: Interceptor, requestCount = Infinity) {
    this.interceptors.push({ pattern, interceptor, remainingCount: requestCount });
  }

  removeInterceptors() {
    this.interceptors = [];
  }

  /** The server handles the request, and the phone never learns that. */
  dropNextResponse(pattern: RegExp) {
    this.interceptRequests(
      pattern,
      async (forwardRequest) => {
        await forwardRequest();
        throw new TypeError('Network request failed');
      },
      1,
    );
  }

  answerWithError(pattern: RegExp, status: number, code: string, requestCount = Infinity) {
    this.interceptRequests(
      pattern,
      async () => Response.json({ error: { code, message: code } }, { status }),
      requestCount,
    );
  }

  countRequests(pattern: RegExp) {
    return this.requestLines.filter((line) => pattern.test(line)).length;
  }

  /** Withholds the responses still in flight, which would otherwise run the app's code after Jest's teardown. */
  stopResponding() {
    this.isStopped = true;
  }

  async sendRequest(url: string, options: RequestInit) {
    const response = await this.routeRequest(url, options);
    if (!this.isStopped) return response;
    await response.body?.cancel();
    return new Promise<Response>(() => undefined);
  }

  private async routeRequest(url: string, options: RequestInit) {
    const requestLine = `${options.method ?? 'GET'} ${new URL(url).pathname}`;
    this.requestLines.push(requestLine);
    if (!this.isOnline) throw new TypeError('Network request failed');

    const match = this.interceptors.find(
      ({ pattern, remainingCount }) => remainingCount > 0 && pattern.test(requestLine),
    );
    if (!match) return fetch(url, options);
    match.remainingCount--;
    return match.interceptor(() => fetch(url, options), requestLine, { url, options });
  }

  openSocket(url: string, handlers: SocketHandlers) {
    const socket = openWebSocket(url, handlers);
    this.sockets.add(socket);
    // Unlike React Native's WebSocket, ws throws an error that has no listener. A close event follows it.
    socket.on('error', () => this.sockets.delete(socket));
    socket.on('close', () => this.sockets.delete(socket));
    if (!this.isOnline || this.areSocketsBlocked) socket.terminate();
    return socket;
  }

  subscribeToConnectivity(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private terminateSockets() {
    this.sockets.forEach((socket) => socket.terminate());
  }
}
