import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DatabaseDriver, DatabaseOptions } from '../ports/DatabaseDriver';

export class SqliteDatabaseDriver implements DatabaseDriver {
  createAdapter(options: DatabaseOptions): DatabaseAdapter {
    // JSI mode needs manual native set-up on Android. The asynchronous mode is autolinked.
    return new SQLiteAdapter({ ...options, jsi: false });
  }
}
