import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { DB } from './generatedTableTypes';

export type Database = Kysely<DB>;

export interface DatabaseConnection {
  /** Runs as the tables' owner, which bypasses row-level security. Tenant data goes through `transactions.ts`. */
  database: Database;
  pool: Pool;
}

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Makes rows match the API's JSON. By default pg turns a `date` into local midnight. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, (text: string) => text);
  parsers.setTypeParser(types.builtins.TIME, (text: string) => text.slice(0, 5));
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  return parsers;
}

export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // Without these listeners a database restart is an uncaught exception. The pool replaces the failed connections.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'database connection failed');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return { pool, database: new Kysely<DB>({ dialect: new PostgresDialect({ pool }) }) };
}
