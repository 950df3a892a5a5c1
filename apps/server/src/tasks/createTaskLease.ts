import type { PoolClient } from 'pg';
import { DatabaseSession, type SessionContext } from '../database/DatabaseSession';

// Heartbeats are a second apart. A live process needs at most 12 s to notice a dead connection and replace it.
const MAX_MISSED_HEARTBEAT_COUNT = 15;

/** Returns the worker pools that have locked a task but have no session. */
async function queryAbsentPoolIds(client: PoolClient): Promise<string[]> {
  const { rows } = await client.query<{ locked_by: string }>(`
    SELECT DISTINCT locked_by FROM graphile_worker.jobs
    WHERE locked_by IS NOT NULL
      AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = locked_by)
  `);
  return rows.map((row) => row.locked_by);
}

/**
 * graphile-worker leaves a dead process's tasks locked for four hours. So each process holds a session that is named
 * after its worker pool, which PostgreSQL ends when the process dies, and unlocks the tasks of pools without one.
 */
export function createTaskLease(context: SessionContext, getWorkerPoolId: () => string): DatabaseSession {
  let missedCountsByPoolId = new Map<string, number>();

  async function unlockAbandonedTasks(client: PoolClient): Promise<void> {
    const absentPoolIds = await queryAbsentPoolIds(client);
    missedCountsByPoolId = new Map(absentPoolIds.map((id) => [id, (missedCountsByPoolId.get(id) ?? 0) + 1]));
    for (const [workerPoolId, missedCount] of missedCountsByPoolId) {
      if (missedCount < MAX_MISSED_HEARTBEAT_COUNT) continue;
      await client.query('SELECT graphile_worker.force_unlock_workers($1)', [[workerPoolId]]);
      context.logger.warn({ workerPoolId }, 'unlocked the tasks of a dead worker pool');
    }
  }

  return new DatabaseSession(context, {
    async onConnect(client): Promise<void> {
      // After a database restart the other processes need time to reconnect too.
      missedCountsByPoolId.clear();
      // Ends the session of a machine that lost power, and so never closed its connection.
      await client.query("SET idle_session_timeout = '60s'");
    },
    async onHeartbeat(client): Promise<void> {
      await client.query("SELECT set_config('application_name', $1, false)", [getWorkerPoolId()]);
      await unlockAbandonedTasks(client);
    },
  });
}
