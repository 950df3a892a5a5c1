import { type CronItem, Logger, parseCronItems, type RunnerOptions } from 'graphile-worker';
import * as v from 'valibot';
import { isDatabaseUnavailable } from '../database/connectionErrors';
import type { ServerContext } from '../ServerContext';
import type { Task } from './Task';

const CONCURRENT_TASK_COUNT = 6;

const TenantPayloadSchema = v.object({ companyId: v.string() });

// The worker logs every completed task at its info level.
const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

async function runTask(context: ServerContext, task: Task, payload: unknown): Promise<void> {
  try {
    await task.run(context, v.parse(task.payloadSchema, payload));
  } catch (error) {
    const companyId = v.is(TenantPayloadSchema, payload) ? payload.companyId : null;
    if (!isDatabaseUnavailable(error)) context.errorReporter.reportError(error, { companyId });
    throw error;
  }
}

function createCronItems({ name, schedule, maxAttempts }: Task): CronItem[] {
  if (schedule === undefined) return [];
  return [{ task: name, match: schedule, options: { maxAttempts } }];
}

export function createRunnerOptions(context: ServerContext, tasks: Task[]): RunnerOptions {
  return {
    pgPool: context.pool,
    concurrency: CONCURRENT_TASK_COUNT,
    noHandleSignals: true,
    // graphile-worker tracks the write of a task's result only when it batches. Otherwise a pool can exit before the
    // write, and a failed write is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => context.logger[logLevels[level]](message)),
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, (payload: unknown) => runTask(context, task, payload)]),
    ),
    parsedCronItems: parseCronItems(tasks.flatMap(createCronItems)),
  };
}
