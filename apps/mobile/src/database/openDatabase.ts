import { Database, Model } from '@nozbe/watermelondb';
import type { DatabaseDriver } from '../ports/DatabaseDriver';
import { migrations, schema } from './schema';

export type LocalDatabase = Database;

const modelClasses = Object.keys(schema.tables).map(
  (tableName) =>
    class extends Model {
      static override table = tableName;
    },
);

/** Each user has a database, so queued items survive sign-out and are never sent under another account. */
export function openDatabase(driver: DatabaseDriver, userId: string): LocalDatabase {
  const adapter = driver.createAdapter({ dbName: `groundworks-${userId}`, schema, migrations });
  return new Database({ adapter, modelClasses });
}
