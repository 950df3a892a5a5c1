import type { WebSocket } from '@fastify/websocket';
import { UNAUTHORIZED_CLOSE_CODE } from '@groundworks/domain/sync/schemas';
import type { Actor } from '../database/transactions';
import type { RealtimeNotification } from './notifications';

const SERVICE_RESTART_CLOSE_CODE = 1012;
const MAX_BUFFERED_BYTES = 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: string | Buffer): void {
  // A phone that stopped reading must not grow the server's memory. It pulls what it missed when it reconnects.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** The authenticated sockets of this process. */
export class SocketRegistry {
  private readonly socketsByCompanyId = new Map<string, Map<WebSocket, Actor>>();

  addSocket(socket: WebSocket, actor: Actor): void {
    const sockets = this.socketsByCompanyId.get(actor.companyId) ?? new Map<WebSocket, Actor>();
    this.socketsByCompanyId.set(actor.companyId, sockets.set(socket, actor));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByCompanyId.delete(actor.companyId);
    });
  }

  dispatchNotification(notification: RealtimeNotification): void {
    const sockets = this.socketsByCompanyId.get(notification.company_id);
    if (!sockets) return;

    if (notification.type === 'event') {
      // Encoded once for all sockets.
      const frame = Buffer.from(JSON.stringify(notification.event));
      for (const [socket, actor] of sockets) {
        if (actor.tokenFamilyId === notification.excluded_token_family_id) continue;
        if (!notification.user_ids || notification.user_ids.includes(actor.userId)) sendFrame(socket, frame);
      }
      return;
    }

    for (const [socket, actor] of sockets) {
      const isInFamily = !notification.token_family_id || notification.token_family_id === actor.tokenFamilyId;
      if (actor.userId === notification.user_id && isInFamily) socket.close(UNAUTHORIZED_CLOSE_CODE, 'access changed');
    }
  }

  /** Makes every phone reconnect, which checks its access again and starts a pull. */
  closeAllSockets(): void {
    for (const sockets of this.socketsByCompanyId.values()) {
      for (const socket of sockets.keys()) socket.close(SERVICE_RESTART_CLOSE_CODE, 'events were interrupted');
    }
  }
}
