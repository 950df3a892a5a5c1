import { DatabaseError } from 'pg';

// Connection exceptions, an idle transaction's timeout, and the codes of a server that is stopping or starting.
const CONNECTION_SQL_STATE_PATTERN = /^(0800|25P03|57P0)/;
// pg has no code for a query, such as a ROLLBACK, on a connection that has already failed.
const FAILED_CLIENT_MESSAGE = 'Client has encountered a connection error and is not queryable';

// A socket error such as ECONNRESET doesn't say which service it came from, so the pool marks its own.
const connectionErrors = new WeakSet<Error>();

export function markConnectionError(error: unknown): void {
  if (error instanceof Error) connectionErrors.add(error);
}

/** True for an outage, which the caller retries, and false for a fault in a statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (connectionErrors.has(error) || error.message === FAILED_CLIENT_MESSAGE) return true;
  return error instanceof DatabaseError && CONNECTION_SQL_STATE_PATTERN.test(error.code ?? '');
}
