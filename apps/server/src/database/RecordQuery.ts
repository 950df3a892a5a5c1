import type { Expression, SqlBool } from 'kysely';

/** The part of a Kysely select that code for any table needs. */
export interface RecordQuery<Row> {
  where(condition: Expression<SqlBool>): RecordQuery<Row>;
  orderBy(expression: Expression<unknown>, direction: 'asc' | 'desc'): RecordQuery<Row>;
  limit(rowCount: number): RecordQuery<Row>;
  execute(): Promise<Row[]>;
}
