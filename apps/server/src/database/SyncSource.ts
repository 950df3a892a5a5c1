import type { SyncTable } from '@groundworks/domain/sync/records';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { RecordQuery } from './RecordQuery';
import type { Actor, ActorScope } from './transactions';

export interface VersionRange {
  afterVersion: number;
  throughVersion: number;
}

/** Tells `GET /sync` how to read one table. */
export interface SyncSource<SyncRecord> {
  /** Selects the records that the actor may read. */
  selectVisible: (scope: ActorScope) => RecordQuery<SyncRecord>;
  /** Selects all that the actor may read, for a table whose `selectVisible` leaves out what loads on demand. */
  selectReadable?: (scope: ActorScope) => RecordQuery<SyncRecord>;
  /** Removes the fields of a visible record that the actor may not read. */
  redactRecord?: (record: SyncRecord, actor: Actor) => SyncRecord;
  /** Narrows a first pull. Without it, every visible record is sent. A raw `OR` needs its own parentheses. */
  getInitialFilter?: (windowStartDate: string, scope: ActorScope) => Expression<SqlBool>;
  /** For unchanged records that a phone needs because of a change in one of `tables`. */
  accessGrant?: {
    tables: SyncTable[];
    queryGrantedRecords: (scope: ActorScope, range: VersionRange) => Promise<SyncRecord[]>;
  };
}

/** The first-pull filter of a table with a `date` column. */
export function filterByWindowDate(windowStartDate: string): Expression<SqlBool> {
  return sql`date >= ${windowStartDate}`;
}
