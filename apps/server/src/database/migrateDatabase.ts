import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import { assertTenancy } from './assertTenancy';
import type { DatabaseConnection } from './connectDatabase';
import { createAccountsSql } from './migrations/createAccounts';
import { createAttachmentsSql } from './migrations/createAttachments';
import { createChatSql } from './migrations/createChat';
import { createDeviationsSql } from './migrations/createDeviations';
import { createDevicesSql } from './migrations/createDevices';
import { createIngestFunctionsSql } from './migrations/createIngestFunctions';
import { createPlanningSql } from './migrations/createPlanning';
import { createPositionsSql } from './migrations/createPositions';
import { createReportsSql } from './migrations/createReports';
import { createSiteRecordsSql } from './migrations/createSiteRecords';
import { createTenancySql } from './migrations/createTenancy';
import { createTripsSql } from './migrations/createTrips';
import { shareIngestCommitsSql } from './migrations/shareIngestCommits';

function createMigration(statements: string): Migration {
  return {
    async up(database): Promise<void> {
      await sql.raw(statements).execute(database);
    },
  };
}

// Applied in the order of their names. A released migration never changes: add a new one.
const migrations: Record<string, Migration> = {
  '001_tenancy': createMigration(createTenancySql),
  '002_accounts': createMigration(createAccountsSql),
  '003_planning': createMigration(createPlanningSql),
  '004_attachments': createMigration(createAttachmentsSql),
  '005_deviations': createMigration(createDeviationsSql),
  '006_chat': createMigration(createChatSql),
  '007_devices': createMigration(createDevicesSql),
  '008_positions': createMigration(createPositionsSql),
  '009_trips': createMigration(createTripsSql),
  '010_site_records': createMigration(createSiteRecordsSql),
  '011_reports': createMigration(createReportsSql),
  '012_ingest_functions': createMigration(createIngestFunctionsSql),
  '013_shared_ingest_commits': createMigration(shareIngestCommitsSql),
};

async function applyMigrations({ database, pool }: DatabaseConnection): Promise<void> {
  await runMigrations({ pgPool: pool });
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw new Error('database migration failed', { cause: error });
}

/** Brings the schema up to date, and throws unless the tenant policies are in force. */
export async function migrateDatabase(connection: DatabaseConnection): Promise<void> {
  const lockClient = await connection.pool.connect().catch((cause: unknown) => {
    throw new Error('cannot connect to the database in DATABASE_URL', { cause });
  });
  try {
    // Processes that start together migrate one at a time. The lock ends with its connection.
    await lockClient.query("SELECT pg_advisory_lock(hashtext('migrate_database'))");
    await applyMigrations(connection);
    await assertTenancy(connection.database);
  } finally {
    lockClient.release(true);
  }
}
