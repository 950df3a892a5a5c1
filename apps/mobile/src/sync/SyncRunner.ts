import { Mutex } from 'async-mutex';
import { isRequestFailure } from '../api/errors';
import type { RecordChange } from '../database/writeChanges';
import { Backoff } from './Backoff';
import { flushOutbox } from './flushOutbox';
import { pullChanges } from './pullChanges';
import { storeServerChanges } from './storeServerChanges';
import type { SyncContext } from './SyncContext';

interface CycleHandlers {
  onPullComplete: () => void;
  onFailure: () => void;
}

/** Runs one cycle at a time: a flush, then a pull if one was requested. Requests made during a cycle share the next. */
export class SyncRunner {
  private readonly mutex = new Mutex();
  private readonly stopController = new AbortController();
  private readonly deferredOrderKeys = new Set<string>();
  private readonly backoff: Backoff;
  private nextCycle: Promise<void> | null = null;
  private isPullRequested = false;
  private isRetryRequested = false;

  constructor(
    private readonly context: SyncContext,
    private readonly handlers: CycleHandlers,
  ) {
    this.backoff = new Backoff(context.clock, () => void this.requestRetry());
  }

  /** Resolves, and never rejects, after a cycle that started after this call. */
  requestFlush(): Promise<void> {
    this.nextCycle ??= this.mutex.runExclusive(() => this.runCycle());
    return this.nextCycle;
  }

  requestPull(): Promise<void> {
    this.isPullRequested = true;
    return this.requestFlush();
  }

  /** Also sends the entries that are waiting for their backoff delay. */
  requestRetry(): Promise<void> {
    this.isRetryRequested = true;
    return this.requestPull();
  }

  /** Fetches and stores records between cycles, so that they never overwrite a newer pulled version. */
  storeFetchedChanges(fetchChanges: () => Promise<RecordChange[]>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const changes = await fetchChanges();
      if (!this.isStopped()) await storeServerChanges(this.context.database, changes);
    });
  }

  /** Resolves when the cycle in progress has ended. */
  stopRunning(): Promise<void> {
    this.stopController.abort();
    this.backoff.resetDelay();
    return this.mutex.waitForUnlock();
  }

  private isStopped(): boolean {
    return this.stopController.signal.aborted;
  }

  private async runCycle(): Promise<void> {
    const { isPullRequested } = this;
    // Cleared only between flushes: during one, it would let a message overtake the one that just failed.
    if (this.isRetryRequested) this.deferredOrderKeys.clear();
    this.nextCycle = null;
    this.isPullRequested = false;
    this.isRetryRequested = false;

    try {
      if (!this.isStopped()) await flushOutbox(this.context, this.deferredOrderKeys, this.stopController.signal);
      if (isPullRequested && !this.isStopped()) await pullChanges(this.context, this.stopController.signal);
      if (!this.isStopped()) this.handleSuccess(isPullRequested);
    } catch (error) {
      if (!this.isStopped()) this.handleFailure(error);
    }
  }

  private handleSuccess(hasPulled: boolean): void {
    if (this.deferredOrderKeys.size > 0) this.backoff.scheduleRetry();
    else if (hasPulled) this.backoff.resetDelay();
    if (hasPulled) this.handlers.onPullComplete();
  }

  private handleFailure(error: unknown): void {
    if (!isRequestFailure(error)) this.context.errorReporter.reportError(error);
    this.backoff.scheduleRetry();
    this.handlers.onFailure();
  }
}
