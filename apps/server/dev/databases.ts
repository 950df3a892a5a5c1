import { randomBytes } from 'node:crypto';
import { config as loadEnvironmentFile } from 'dotenv';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/groundworks_dev';

export function getDevelopmentDatabaseUrl(): string {
  loadEnvironmentFile({ path: new URL('../../../.env', import.meta.url), quiet: true });
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the server's `postgres` database, and returns its row count. Exits when there is no server. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<number> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    console.error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${String(error)}): start it, or set DATABASE_URL in the environment or in .env.`,
    );
    process.exit(1);
  }

  try {
    return (await client.query(statement)).rows.length;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runMaintenanceStatement(
    databaseUrl,
    `SELECT FROM pg_database WHERE datname = ${escapeLiteral(name)}`,
  );
  if (rowCount > 0) return;
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates an empty database beside the development one, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `groundworks_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

export async function assertDatabaseServerAnswers(): Promise<void> {
  await runMaintenanceStatement(getDevelopmentDatabaseUrl(), 'SELECT 1');
}
