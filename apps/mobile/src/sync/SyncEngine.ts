import type { Position } from '@groundworks/domain/positions/schemas';
import { createStore } from 'zustand/vanilla';
import { querySyncState } from './querySyncState';
import { RealtimeConnection } from './RealtimeConnection';
import type { SyncContext } from './SyncContext';
import { SyncRunner } from './SyncRunner';

export const POLL_INTERVAL_MS = 30_000;

export interface SyncStatus {
  /** False from a failed cycle until the next complete pull. */
  isOnline: boolean;
  isRealtimeConnected: boolean;
  /** Null until the first pull is complete. */
  lastSyncedAt: string | null;
}

/** Decides when to sync: on events, on reconnect, on foreground, and by polling while there is no socket. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ isOnline: true, isRealtimeConnected: false, lastSyncedAt: null }));
  readonly runner: SyncRunner;
  private readonly realtime: RealtimeConnection;
  private readonly positionListeners = new Set<(positions: Position[]) => void>();
  private unsubscribeFunctions: (() => void)[] = [];
  private cancelPollTimer?: () => void;

  constructor(private readonly context: SyncContext) {
    this.runner = new SyncRunner(context, {
      onPullComplete: () => this.handlePullComplete(),
      onFailure: () => this.status.setState({ isOnline: false }),
    });
    this.realtime = new RealtimeConnection(context, {
      onConnect: () => {
        this.status.setState({ isRealtimeConnected: true });
        void this.runner.requestRetry();
      },
      onDisconnect: () => {
        this.status.setState({ isRealtimeConnected: false });
        // Shows whether the server is reachable, and renews an expired access token.
        void this.runner.requestPull();
      },
      onEvent: (event) => {
        if (event.channel === 'positions') this.positionListeners.forEach((listener) => listener(event.positions));
        else void this.runner.requestPull();
      },
    });
  }

  async loadStatus(): Promise<void> {
    const state = await querySyncState(this.context.database);
    this.status.setState({ lastSyncedAt: state.last_synced_at });
  }

  startSyncing(): void {
    const { network, appLifecycle } = this.context;
    this.unsubscribeFunctions = [
      network.subscribeToConnectivity(() => this.restartConnection()),
      appLifecycle.subscribeToForeground((isInForeground) =>
        isInForeground ? this.restartConnection() : this.pauseConnection(),
      ),
    ];
    this.restartConnection();
  }

  /** Resolves when the cycle in progress has ended. */
  stopSyncing(): Promise<void> {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.pauseConnection();
    return this.runner.stopRunning();
  }

  subscribeToPositions(listener: (positions: Position[]) => void): () => void {
    this.positionListeners.add(listener);
    return () => this.positionListeners.delete(listener);
  }

  private pauseConnection(): void {
    this.cancelPollTimer?.();
    this.realtime.closeConnection();
    this.status.setState({ isRealtimeConnected: false });
  }

  private restartConnection(): void {
    this.pauseConnection();
    void this.runner.requestRetry();
    if (!this.context.appLifecycle.isInForeground()) return;
    this.realtime.openConnection();
    this.schedulePoll();
  }

  private schedulePoll(): void {
    this.cancelPollTimer = this.context.clock.startTimer(POLL_INTERVAL_MS, () => {
      const { isRealtimeConnected, isOnline } = this.status.getState();
      if (!isRealtimeConnected || !isOnline) void this.runner.requestPull();
      this.schedulePoll();
    });
  }

  private handlePullComplete(): void {
    const wasOffline = !this.status.getState().isOnline;
    this.status.setState({ isOnline: true, lastSyncedAt: this.context.clock.getCurrentTime().toISOString() });
    if (!wasOffline) return;
    // The server answers again, so nothing should wait for the rest of its backoff delay.
    void this.runner.requestRetry();
    if (this.context.appLifecycle.isInForeground()) this.realtime.openConnection();
  }
}
