import { sql } from 'kysely';
import * as v from 'valibot';
import { CommandConfigurationSchema, readConfiguration } from './configuration';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { deleteAbandonedFilesTask } from './features/attachments/deleteAbandonedFiles';
import { createLogger } from './logging/createLogger';
import { exitWithError } from './logging/exitWithError';
import { enqueueTask } from './tasks/enqueueTask';

async function runCommand(): Promise<void> {
  const configuration = readConfiguration(v.pick(CommandConfigurationSchema, ['DATABASE_URL']));
  const connection = connectDatabase(configuration.DATABASE_URL, createLogger('warn'));
  await migrateDatabase(connection);
  await connection.database.transaction().execute(async (transaction) => {
    // Version numbers are about to be reused, so a phone's cursor would skip changes.
    await sql`UPDATE sync_versions SET sync_epoch = gen_random_uuid()`.execute(transaction);
    // The backup holds sessions that were revoked after it.
    await transaction.deleteFrom('token_families').execute();
    await enqueueTask(transaction, deleteAbandonedFilesTask, {});
  });
  // A dump holds no planner statistics.
  await sql`ANALYZE`.execute(connection.database);
  await connection.pool.end();
  console.log('The policies are in place. Every phone will sign in again, send its queued items and pull afresh.');
}

await runCommand().catch(exitWithError);
