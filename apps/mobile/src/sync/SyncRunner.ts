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

    const { signal } = this.stopController;
    const deferredCount = this.deferredOrderKeys.size;
    const hasFlushed = await this.attemptStep(() => flushOutbox(this.context, this.deferredOrderKeys, signal));
    const hasPulled = isPullRequested && (await this.attemptStep(() => pullChanges(this.context, signal)));
    if (this.isStopped()) return;

    const isServerReachable = isPullRequested ? hasPulled : hasFlushed;
    if (!isServerReachable || !hasFlushed || this.deferredOrderKeys.size > 0) this.backoff.scheduleRetry();
    else if (hasPulled) this.backoff.resetDelay();

    if (!isServerReachable) return this.handlers.onFailure();
    if (hasPulled) this.handlers.onPullComplete();
    // The failure was particular to the entry that is now deferred, so the entries after it need not wait.
    if (!hasFlushed && this.deferredOrderKeys.size > deferredCount) void this.requestPull();
  }

  /** Returns false when the step failed, or was skipped because the runner has stopped. */
  private async attemptStep(runStep: () => Promise<void>): Promise<boolean> {
    if (this.isStopped()) return false;
    try {
      await runStep();
      return true;
    } catch (error) {
      if (!isRequestFailure(error) && !this.isStopped()) this.context.errorReporter.reportError(error);
      return false;
    }
  }
}
