import { DateSchema, IdSchema, TimestampSchema } from '@groundworks/domain/common/fields';
import type { List } from '@groundworks/domain/common/lists';
import { sql } from 'kysely';
import * as v from 'valibot';
import { decodeCursor, encodeCursor } from '../http/cursors';
import type { RecordQuery } from './RecordQuery';

const PAGE_SIZE = 200;

const ListCursorSchema = v.object({ sortValue: v.union([DateSchema, TimestampSchema]), id: IdSchema });

/** Returns one page of `query`, newest first by the date or timestamp in `sortColumn`. */
export async function queryListPage<Column extends string, Row extends Record<Column | 'id', string>>(
  query: RecordQuery<Row>,
  sortColumn: Column,
  cursor: string,
): Promise<List<Row>> {
  let pageQuery = query.orderBy(sql.ref(sortColumn), 'desc').orderBy(sql.ref('id'), 'desc');
  if (cursor !== '') {
    const { sortValue, id } = decodeCursor(ListCursorSchema, cursor);
    pageQuery = pageQuery.where(sql<boolean>`(${sql.ref(sortColumn)}, id) < (${sortValue}, ${id})`);
  }

  const rows = await pageQuery.limit(PAGE_SIZE + 1).execute();
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || !lastItem) return { items, next_cursor: null };
  return { items, next_cursor: encodeCursor({ sortValue: lastItem[sortColumn], id: lastItem.id }) };
}
