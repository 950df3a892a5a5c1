import { type RealtimeEvent, RealtimeEventSchema, UNAUTHORIZED_CLOSE_CODE } from '@groundworks/domain/sync/schemas';
import * as v from 'valibot';
import type { Socket } from '../ports/Network';
import { Backoff } from './Backoff';
import type { SyncContext } from './SyncContext';

const PING_INTERVAL_MS = 25_000;
const PONG_TIMEOUT_MS = 15_000;

const FrameSchema = v.pipe(v.string(), v.parseJson(), RealtimeEventSchema);

interface RealtimeHandlers {
  onConnect: () => void;
  /** Called when a working connection ends, or the server refuses the access token. */
  onDisconnect: () => void;
  onEvent: (event: RealtimeEvent) => void;
}

/** Keeps the WebSocket open. Poor coverage kills a connection without closing it, so a missing pong counts as a close. */
export class RealtimeConnection {
  private socket: Socket | null = null;
  private isConnected = false;
  private cancelHeartbeatTimer?: () => void;
  private readonly backoff: Backoff;

  constructor(
    private readonly context: SyncContext,
    private readonly handlers: RealtimeHandlers,
  ) {
    this.backoff = new Backoff(context.clock, () => this.openConnection());
  }

  /** Does nothing when a socket is already open or opening. */
  openConnection(): void {
    if (this.socket) return;
    const { network, api } = this.context;
    const socket = network.openSocket(api.getUrl('/realtime').replace(/^http/, 'ws'), {
      onOpen: () => {
        if (socket !== this.socket) return;
        socket.send(JSON.stringify({ access_token: api.getAccessToken() }));
        this.sendPing();
      },
      onFrame: (frame) => {
        if (socket === this.socket) this.handleFrame(frame);
      },
      onClose: (code) => {
        if (socket === this.socket) this.handleFailure(code);
      },
    });
    this.socket = socket;
    this.startHeartbeatTimer(PONG_TIMEOUT_MS, () => this.handleFailure());
  }

  closeConnection(): void {
    this.backoff.resetDelay();
    this.discardSocket();
  }

  private discardSocket(): void {
    const { socket } = this;
    this.socket = null;
    this.isConnected = false;
    this.cancelHeartbeatTimer?.();
    socket?.close();
  }

  private startHeartbeatTimer(delayMs: number, callback: () => void): void {
    this.cancelHeartbeatTimer?.();
    this.cancelHeartbeatTimer = this.context.clock.startTimer(delayMs, callback);
  }

  private sendPing(): void {
    this.socket?.send('ping');
    this.startHeartbeatTimer(PONG_TIMEOUT_MS, () => this.handleFailure());
  }

  private handleFrame(frame: string): void {
    const result = v.safeParse(FrameSchema, frame);
    // A newer server may have channels that this version doesn't know.
    if (!result.success) return;
    if (result.output.channel !== 'pong') return this.handlers.onEvent(result.output);

    this.startHeartbeatTimer(PING_INTERVAL_MS, () => this.sendPing());
    if (this.isConnected) return;
    this.isConnected = true;
    this.backoff.resetDelay();
    this.handlers.onConnect();
  }

  private handleFailure(closeCode?: number): void {
    const wasConnected = this.isConnected;
    this.discardSocket();
    this.backoff.scheduleRetry();
    if (wasConnected || closeCode === UNAUTHORIZED_CLOSE_CODE) this.handlers.onDisconnect();
  }
}
