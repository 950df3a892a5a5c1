import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { DatabaseError } from 'pg';

interface VersionedInput {
  updated_at?: string;
}

interface VersionedRecord {
  updated_at: string;
}

/** The later write wins. The caller answers a stale write with the stored record. */
export function isStaleWrite(input: VersionedInput, storedRecord: VersionedRecord): boolean {
  return input.updated_at !== undefined && input.updated_at < storedRecord.updated_at;
}

export function getUpdatedAt(input: VersionedInput, storedRecord: VersionedRecord | undefined, now: Date): string {
  return input.updated_at ?? getNextUpdatedAt(storedRecord, now);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
