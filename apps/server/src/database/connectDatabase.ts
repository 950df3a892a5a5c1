import { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolClient, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { markConnectionError } from './connectionErrors';
import type { DB } from './generatedTableTypes';

export type Database = Kysely<DB>;

export interface DatabaseConnection {
  /** Runs as the tables' owner, which bypasses row-level security. Tenant data goes through `transactions.ts`. */
  database: Database;
  pool: Pool;
  /** Fails every open connection and its queries. The pool then opens new ones. */
  destroyConnections: () => void;
}

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// Releases the company lock of a process whose machine has disappeared in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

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

function createTrackedSocket(sockets: Set<Socket>): Socket {
  const socket = new Socket();
  sockets.add(socket);
  return socket.once('close', () => sockets.delete(socket));
}

async function acquireClient(pool: Pool): Promise<PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    markConnectionError(error);
    throw error;
  }
}

export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const sockets = new Set<Socket>();
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    stream: () => createTrackedSocket(sockets),
    types: createTypeParsers(),
  });

  // Without these listeners a database restart is an uncaught exception. The pool replaces the failed connections.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  pool.on('connect', (client) => client.on('error', markConnectionError));

  const dialect = new PostgresDialect({ pool: { connect: () => acquireClient(pool), end: () => pool.end() } });
  return {
    pool,
    database: new Kysely<DB>({ dialect }),
    destroyConnections: () => sockets.forEach((socket) => socket.destroy()),
  };
}
