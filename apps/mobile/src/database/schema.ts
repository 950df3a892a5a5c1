import { appSchema, type ColumnType, tableSchema, type TableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { LocalRecords, LocalTable } from './tables';

interface TableLayout<Field extends PropertyKey = string> {
  /** The fields that queries filter or sort on. Each is copied into a column of the same name. */
  columns?: Partial<Record<Field, ColumnType>>;
  indexes?: Field[][];
}

// Every row holds its whole record as JSON in `data`, so only a change to a layout needs a migration.
// WatermelonDB reserves the column names created_at and updated_at.
const tableLayouts: { [Table in LocalTable]: TableLayout<keyof LocalRecords[Table]> } = {
  companies: {},
  users: {},
  checklist_templates: {},
  assets: {},
  projects: {},
  gazetteer_entries: {},
  conversations: { columns: { project_id: 'string' } },
  asset_documents: { columns: { asset_id: 'string' } },
  report_sends: { columns: { project_id: 'string' } },
  jobs: {
    columns: { date: 'string', user_id: 'string', project_id: 'string', asset_id: 'string', published: 'boolean' },
    indexes: [['date'], ['user_id', 'date'], ['project_id', 'date']],
  },
  checks: {
    columns: { date: 'string', user_id: 'string', asset_id: 'string' },
    indexes: [['date'], ['asset_id', 'date']],
  },
  deviations: {
    columns: {
      date: 'string',
      status: 'string',
      category: 'string',
      severity: 'string',
      reporter_id: 'string',
      project_id: 'string',
      asset_id: 'string',
    },
    indexes: [
      ['status', 'date'],
      ['reporter_id', 'status', 'date'],
    ],
  },
  trips: {
    columns: { date: 'string', started_at: 'string', state: 'string', user_id: 'string', asset_id: 'string' },
    indexes: [['date'], ['user_id', 'date'], ['state', 'user_id']],
  },
  odometer_readings: { columns: { asset_id: 'string', at: 'string' }, indexes: [['asset_id', 'at']] },
  diary_entries: { columns: { date: 'string', project_id: 'string' }, indexes: [['date'], ['project_id', 'date']] },
  work_lines: {
    columns: { date: 'string', project_id: 'string', user_id: 'string', material: 'string' },
    indexes: [
      ['user_id', 'date'],
      ['project_id', 'date'],
    ],
  },
  members: { columns: { conversation_id: 'string', user_id: 'string' }, indexes: [['conversation_id'], ['user_id']] },
  messages: {
    columns: { conversation_id: 'string', sequence_number: 'number', sender_id: 'string' },
    indexes: [['conversation_id', 'sequence_number']],
  },
  outbox_entries: { columns: { queue_index: 'number' } },
  sync_state: {},
  cached_responses: {},
  drafts: {},
  uploads: {},
};

function createTableSchema(name: string, { columns = {}, indexes = [] }: TableLayout): TableSchema {
  const fieldColumns = Object.entries(columns).map(([field, type = 'string']) => ({
    name: field,
    type,
    isOptional: true,
  }));
  const indexStatements = indexes.map(
    (fields) => `create index if not exists ${name}_${fields.join('_')} on ${name} (${fields.join(', ')});`,
  );
  return tableSchema({
    name,
    columns: [{ name: 'data', type: 'string' }, ...fieldColumns],
    // WatermelonDB's own indexes have a single column.
    unsafeSql: (createTableSql) => createTableSql + indexStatements.join(''),
  });
}

export const schema = appSchema({
  version: 1,
  tables: Object.entries<TableLayout>(tableLayouts).map(([name, layout]) => createTableSchema(name, layout)),
});

// WatermelonDB erases a database, outbox included, when no migration leads from its version to `schema.version`.
export const migrations = schemaMigrations({ migrations: [] });
