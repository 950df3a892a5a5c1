import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { DatabaseSession, SessionContext } from '../database/DatabaseSession';
import { createTaskLease } from './createTaskLease';

const RESTART_DELAY_MS = 1000;
const RESULT_WRITE_TIMEOUT_MS = 5000;

/**
 * Keeps one worker pool running. A database failure can leave a task locked by a pool that isn't running it, so the
 * pool is then replaced: it finishes its running tasks, and the lease unlocks whatever it still holds.
 */
export class TaskRunner {
  private readonly lease: DatabaseSession;
  private workerPoolId = '';
  private isStopped = false;
  private stopWorkerPool: (() => void) | undefined;
  private supervision: Promise<void> | undefined;

  constructor(
    private readonly context: SessionContext,
    private readonly options: RunnerOptions,
  ) {
    this.lease = createTaskLease(context, () => this.workerPoolId);
  }

  async startRunning(): Promise<void> {
    await this.lease.openSession();
    this.supervision = this.superviseWorkerPools();
  }

  /** Waits for the running tasks. */
  async stopRunning(): Promise<void> {
    this.isStopped = true;
    this.stopWorkerPool?.();
    await this.supervision;
    this.lease.closeSession();
  }

  private async superviseWorkerPools(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.runWorkerPool();
      } catch (error) {
        this.context.logger.warn({ err: error }, 'worker pool failed, restarting');
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  private async runWorkerPool(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => (this.workerPoolId = workerPool.id));
    const stopRequest = new Promise<void>((resolve) => {
      this.stopWorkerPool = resolve;
      events.once('pool:gracefulShutdown', () => resolve());
      events.once('worker:getJob:error', () => events.once('worker:getJob:empty', () => resolve()));
    });
    // After a failed batch, graphile-worker miscounts its pending writes, and may never resolve `runner.promise`.
    const resultWriteTimeout = once(events, 'pool:gracefulShutdown:complete').then(() =>
      setTimeout(RESULT_WRITE_TIMEOUT_MS, undefined, { ref: false }),
    );

    const runner = await run({ ...this.options, events });
    await stopRequest;
    await Promise.race([Promise.all([runner.stop(), runner.promise]), resultWriteTimeout]);
  }
}
