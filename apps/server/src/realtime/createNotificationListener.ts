import * as v from 'valibot';
import { DatabaseSession, type SessionContext } from '../database/DatabaseSession';
import { REALTIME_CHANNEL, RealtimeNotificationSchema } from './notifications';
import type { SocketRegistry } from './SocketRegistry';

const PayloadSchema = v.pipe(v.string(), v.parseJson(), RealtimeNotificationSchema);

/** Returns the LISTEN session that forwards every process's events to this process's sockets. */
export function createNotificationListener(context: SessionContext, sockets: SocketRegistry): DatabaseSession {
  function handlePayload(payload: string | undefined): void {
    const result = v.safeParse(PayloadSchema, payload);
    if (result.success) sockets.dispatchNotification(result.output);
    else context.logger.warn('ignored a realtime notification with an unknown format');
  }

  return new DatabaseSession(context, {
    async onConnect(client): Promise<void> {
      client.on('notification', ({ payload }) => handlePayload(payload));
      await client.query(`LISTEN ${REALTIME_CHANNEL}`);
      // Events and revocations were lost while there was no LISTEN connection.
      sockets.closeAllSockets();
    },
  });
}
