import { sql } from 'kysely';
import { server } from '../support/testServer';

/** Options for `expect.poll` that outlast the unlocking of a dead process's tasks. */
export const RECOVERY_POLL_OPTIONS = { timeout: 90_000, interval: 200 };

/** Returns the company's unfinished tasks. */
export async function queryTasks(companyId: string) {
  const { rows } = await sql`
    SELECT attempts, locked_by FROM graphile_worker._private_jobs WHERE payload->>'companyId' = ${companyId}
  `.execute(server.context.database);
  return rows;
}
