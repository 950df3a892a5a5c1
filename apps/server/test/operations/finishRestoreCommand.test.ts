import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { createCompanyAdmin, startUserSession } from '../support/fixtures';
import { registerDevice } from '../support/registerDevice';
import { createRefusal, pullChanges, sendRequest } from '../support/requests';
import { server, testServer } from '../support/testServer';

const admin = await createCompanyAdmin();
await registerDevice(admin);
const { cursor } = await pullChanges(admin);

beforeAll(async () => {
  const env = { ...process.env, DATABASE_URL: testServer.databaseUrl };
  await promisify(execFile)('npm', ['run', 'finish-restore'], { env });
});

test('ends the sessions in the backup', async () => {
  expect(await sendRequest(admin, 'GET', '/sync')).toMatchObject(createRefusal(401, 'unauthorized'));
});

test("expires every phone's cursor", async () => {
  const response = await sendRequest(await startUserSession(admin.email), 'GET', `/sync?cursor=${cursor}`);

  expect(response).toMatchObject(createRefusal(410, 'cursor_expired'));
});

test('queues the task that reconciles the files', async () => {
  const { rows } = await sql`SELECT task_identifier FROM graphile_worker.jobs`.execute(server.context.database);

  expect(rows).toContainEqual({ task_identifier: 'delete_abandoned_files' });
});
