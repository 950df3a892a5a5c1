import type { WebSocket } from '@fastify/websocket';
import type { App } from '../http/App';

export const PING_INTERVAL_MS = 30_000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;

/** A phone that loses coverage never closes its socket, so a ping without a pong ends it. */
export function startPinging(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) socket.terminate();
    else socket.ping();
    isPongPending = true;
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isPongPending = false));
  socket.once('close', () => clearInterval(timer));
}

/** At shutdown the WebSocket plugin sends close frames, and would wait 30 s for a dead peer's answer. */
export function limitCloseHandshakes(app: App): void {
  app.addHook('preClose', (done) => {
    setTimeout(() => {
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, CLOSE_HANDSHAKE_TIMEOUT_MS).unref();
    done();
  });
}
