import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { DatabaseConnection } from './connectDatabase';

const HEARTBEAT_INTERVAL_MS = 1000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 1000;

export interface SessionContext extends DatabaseConnection {
  logger: Logger;
}

interface SessionHandlers {
  /** Sets up the session's state on every new connection. */
  onConnect(client: PoolClient): Promise<void>;
  onHeartbeat?(client: PoolClient): Promise<void>;
}

/** Holds one connection open, checks that the database answers on it, and replaces it when it fails. */
export class DatabaseSession {
  private client: PoolClient | null = null;
  private timer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly context: SessionContext,
    private readonly handlers: SessionHandlers,
  ) {}

  async openSession(): Promise<void> {
    const client = await this.context.pool.connect();
    if (this.isClosed) {
      client.release();
      return;
    }
    this.client = client;
    await this.runWithTimeout(() => this.handlers.onConnect(client));
    this.scheduleStep(() => this.sendHeartbeat(client), HEARTBEAT_INTERVAL_MS);
  }

  closeSession(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.releaseClient();
  }

  private async sendHeartbeat(client: PoolClient): Promise<void> {
    await this.runWithTimeout(() => client.query('SELECT 1'));
    await this.handlers.onHeartbeat?.(client);
    this.scheduleStep(() => this.sendHeartbeat(client), HEARTBEAT_INTERVAL_MS);
  }

  /** After a failover or a network fault, TCP would take minutes to fail the connections that fill the pool. */
  private async runWithTimeout(operation: () => Promise<unknown>): Promise<void> {
    const timer = setTimeout(() => {
      this.context.logger.warn(`database did not answer within ${HEARTBEAT_TIMEOUT_MS} ms, closing every connection`);
      this.context.destroyConnections();
    }, HEARTBEAT_TIMEOUT_MS);
    await operation().finally(() => clearTimeout(timer));
  }

  private scheduleStep(runStep: () => Promise<void>, delayMs: number): void {
    if (this.isClosed) return;
    this.timer = setTimeout(() => void runStep().catch((error: unknown) => this.handleFailure(error)), delayMs);
  }

  private handleFailure(error: unknown): void {
    // Closing the session fails the query in progress.
    if (this.isClosed) return;
    this.context.logger.warn({ err: error }, 'database session failed, reconnecting');
    this.releaseClient();
    this.scheduleStep(() => this.openSession(), RECONNECT_DELAY_MS);
  }

  private releaseClient(): void {
    this.client?.release(true);
    this.client = null;
  }
}
