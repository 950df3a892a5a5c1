import type { WebSocket } from '@fastify/websocket';
import { type RealtimeEvent, UNAUTHORIZED_CLOSE_CODE } from '@groundworks/domain/sync/schemas';
import * as v from 'valibot';
import { verifyAccessToken } from '../http/accessTokens';
import type { App } from '../http/App';
import { getActor } from '../http/authentication';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { limitCloseHandshakes, startPinging } from './deadPeers';
import { sendFrame, type SocketRegistry } from './SocketRegistry';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const PONG_FRAME = JSON.stringify({ channel: 'pong' } satisfies RealtimeEvent);

const FirstFrameSchema = v.pipe(v.string(), v.parseJson(), v.object({ access_token: v.string() }));

function scheduleClose(socket: WebSocket, delayMs: number, reason: string): NodeJS.Timeout {
  const timer = setTimeout(() => socket.close(UNAUTHORIZED_CLOSE_CODE, reason), delayMs);
  socket.once('close', () => clearTimeout(timer));
  return timer;
}

export function registerRealtimeRoutes(app: App, context: ServerContext, sockets: SocketRegistry): void {
  async function authenticateSocket(socket: WebSocket, firstFrame: string): Promise<void> {
    try {
      const claims = await verifyAccessToken(context, v.parse(FirstFrameSchema, firstFrame).access_token);
      const actor = await getActor(context.database, claims);
      if (socket.readyState !== socket.OPEN) return;
      sockets.addSocket(socket, actor);
      scheduleClose(socket, claims.exp * 1000 - context.clock.getCurrentTime().getTime(), 'access token expired');
      // A revocation that was announced during the first check found no socket to close.
      await getActor(context.database, claims);
    } catch (error) {
      if (error instanceof HttpError || v.isValiError(error)) {
        socket.close(UNAUTHORIZED_CLOSE_CODE, 'first frame must hold a valid access_token');
        return;
      }
      context.logger.error({ err: error }, 'socket authentication failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  limitCloseHandshakes(app);
  app.get(
    '/realtime',
    { websocket: true, config: { access: 'public' }, schema: { summary: 'Open the WebSocket of change events' } },
    (socket) => {
      startPinging(socket);
      const authenticationTimer = scheduleClose(socket, AUTHENTICATION_TIMEOUT_MS, 'no access_token received');
      socket.once('message', (firstFrame: Buffer) => {
        clearTimeout(authenticationTimer);
        const authentication = authenticateSocket(socket, firstFrame.toString());
        // React Native hides protocol pings, so every later frame is a ping. A closed socket ignores the send.
        socket.on('message', () => void authentication.then(() => sendFrame(socket, PONG_FRAME)));
      });
    },
  );
}
