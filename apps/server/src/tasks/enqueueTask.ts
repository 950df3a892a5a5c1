import { sql } from 'kysely';
import type { Database } from '../database/connectDatabase';
import type { Task } from './Task';

interface EnqueueOptions {
  /** Replaces a waiting task that has the same key. */
  key?: string;
  /** Measured on the database's clock. */
  delayMs?: number;
}

/** Pass the transaction that causes the task, so that both commit or neither does. */
export async function enqueueTask<Payload>(
  transaction: Database,
  task: Task<Payload>,
  payload: NoInfer<Payload>,
  { key, delayMs = 0 }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT enqueue_task(
      ${task.name},
      ${JSON.stringify(payload)},
      ${key ?? null},
      now() + ${delayMs} * interval '1 millisecond',
      ${task.maxAttempts ?? null}
    )
  `.execute(transaction);
}
