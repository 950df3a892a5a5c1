import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { Cli } from 'kysely-codegen';
import { connectDatabase } from '../src/database/connectDatabase';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { createLogger } from '../src/logging/createLogger';
import { createTemporaryDatabase, dropDatabase } from './databases';

const outputPath = fileURLToPath(new URL('../src/database/generatedTableTypes.ts', import.meta.url));
const databaseUrl = await createTemporaryDatabase();
const connection = connectDatabase(databaseUrl, createLogger('error'));

try {
  await migrateDatabase(connection);
  await new Cli().generate({
    url: databaseUrl,
    dialect: 'postgres',
    outFile: outputPath,
    includePattern: 'public.*',
    // Matches the type parsers in connectDatabase.ts.
    typeMapping: { date: 'string', timestamptz: 'string', int8: 'number', numeric: 'number' },
    customImports: {
      ChecklistItem: '@groundworks/domain/checks/schemas',
      CheckResult: '@groundworks/domain/checks/schemas',
      StatusChange: '@groundworks/domain/deviations/schemas',
    },
    overrides: {
      columns: {
        'checklist_templates.items': 'ColumnType<ChecklistItem[], string, string>',
        'checks.results': 'ColumnType<CheckResult[], string, string>',
        'deviations.status_changes': 'ColumnType<StatusChange[], string | undefined, string>',
      },
    },
  });
  execFileSync('prettier', ['--write', outputPath]);
} finally {
  await connection.pool.end();
  await dropDatabase(databaseUrl);
}
