import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { DatabaseError } from 'pg';

// An edit carries a later time than the stored version, and timestamps are valid only through the year 2999.
const LATEST_UPDATED_AT = '2999-01-01T00:00:00.000Z';

interface VersionedInput {
  updated_at?: string;
}

interface VersionedRecord {
  updated_at: string;
}

/** False when either time is missing: a write without one always applies. */
export function isStaleTimestamp(inputTimestamp?: string | null, storedTimestamp?: string | null): boolean {
  return typeof inputTimestamp === 'string' && typeof storedTimestamp === 'string' && inputTimestamp < storedTimestamp;
}

/** The later write wins. The caller answers a stale write with the stored record. */
export function isStaleWrite(input: VersionedInput, storedRecord: VersionedRecord): boolean {
  return isStaleTimestamp(input.updated_at, storedRecord.updated_at);
}

export function getUpdatedAt(input: VersionedInput, storedRecord: VersionedRecord | undefined, now: Date): string {
  const { updated_at } = input;
  return updated_at !== undefined && updated_at <= LATEST_UPDATED_AT ? updated_at : getNextUpdatedAt(storedRecord, now);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
