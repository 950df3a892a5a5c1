import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { REALTIME_CHANNEL, RealtimeNotificationSchema } from './notifications';
import type { SocketRegistry } from './SocketRegistry';

const RECONNECT_DELAY_MS = 1000;

const PayloadSchema = v.pipe(v.string(), v.parseJson(), RealtimeNotificationSchema);

/** Holds the LISTEN connection that forwards every process's events to this process's sockets. */
export class NotificationListener {
  private client: PoolClient | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly pool: Pool,
    private readonly sockets: SocketRegistry,
    private readonly logger: Logger,
  ) {}

  async startListening(): Promise<void> {
    const client = await this.pool.connect();
    if (this.isStopped) {
      client.release();
      return;
    }
    this.client = client;
    client.on('notification', ({ payload }) => this.handlePayload(payload));
    client.once('error', () => this.scheduleReconnect());
    await client.query(`LISTEN ${REALTIME_CHANNEL}`);
  }

  stopListening(): void {
    this.isStopped = true;
    this.closeConnection();
  }

  private closeConnection(): void {
    clearTimeout(this.reconnectTimer);
    this.client?.release(true);
    this.client = null;
  }

  private handlePayload(payload: string | undefined): void {
    const result = v.safeParse(PayloadSchema, payload);
    if (result.success) this.sockets.dispatchNotification(result.output);
    else this.logger.warn('ignored a realtime notification with an unknown format');
  }

  private scheduleReconnect(): void {
    this.closeConnection();
    if (!this.isStopped) this.reconnectTimer = setTimeout(() => void this.restartListening(), RECONNECT_DELAY_MS);
  }

  private async restartListening(): Promise<void> {
    try {
      await this.startListening();
      // Events and revocations were lost while there was no LISTEN connection.
      this.sockets.closeAllSockets();
    } catch (error) {
      this.logger.warn({ err: error }, 'LISTEN connection failed');
      this.scheduleReconnect();
    }
  }
}
