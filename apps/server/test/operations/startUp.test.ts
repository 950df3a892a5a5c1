import { join } from 'node:path';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { testServer } from '../support/testServer';
import { createVariables, spawnServerProcess, startServerProcess } from './serverProcesses';
import { startDatabaseProxy } from './startDatabaseProxy';

async function getStartUpErrors(variables: object) {
  const { code, stderr } = await spawnServerProcess(variables).exit;
  expect(code).toBe(1);
  return stderr.trim().split('\n');
}

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

test('names every missing variable', async () => {
  expect(await getStartUpErrors({})).toEqual([
    'DATABASE_URL is missing',
    'SMTP_URL is missing',
    'MAIL_FROM is missing',
    'JWT_SECRET is missing',
    'STORAGE_DIRECTORY is missing',
  ]);
});

test('names every invalid variable without printing its value', async () => {
  const names = [
    ...['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'JWT_SECRET', 'PORT', 'LOG_LEVEL', 'TRUSTED_PROXIES', 'SENTRY_DSN'],
    ...['WEATHER_URL', 'MAP_STYLE_URL', 'APNS_KEY_FILE', 'APNS_URL', 'FCM_SERVICE_ACCOUNT_FILE', 'FCM_URL'],
  ];
  const variables = await createVariables(Object.fromEntries(names.map((name) => [name, 'secret-value'])));

  const errors = await getStartUpErrors(variables);

  expect(errors.map((error) => error.split(' must ')[0])).toEqual(names);
  expect(errors.join()).not.toContain('secret-value');
});

test('explains an unreachable database in one line', async () => {
  const proxy = await startDatabaseProxy();
  proxy.resetConnections();

  const errors = await getStartUpErrors(await createVariables({ DATABASE_URL: proxy.databaseUrl }));

  expect(errors).toEqual([expect.stringMatching(/^cannot connect to the database in DATABASE_URL: \w/)]);
});

test('explains a port that is in use in one line', async () => {
  const { port } = new URL(testServer.serverUrl);

  const errors = await getStartUpErrors(await createVariables({ PORT: port }));

  expect(errors).toEqual([expect.stringContaining(`PORT ${port}: listen EADDRINUSE`)]);
});

test('explains a storage directory that is not writable in one line', async () => {
  const variables = await createVariables({ STORAGE_DIRECTORY: join('main.js', 'files') });

  expect(await getStartUpErrors(variables)).toEqual([expect.stringContaining('cannot write to the file store')]);
});

test.each([
  'DROP POLICY tenant_isolation ON messages',
  'ALTER TABLE messages DISABLE ROW LEVEL SECURITY',
  'REVOKE ALL ON messages FROM groundworks_tenant',
])('refuses to start after %s', async (statement) => {
  const DATABASE_URL = await createEmptyDatabase();
  await (await startServerProcess({ DATABASE_URL })).sendSignal('SIGTERM');
  const client = await new Client(DATABASE_URL).connect();
  await client.query(statement).finally(() => client.end());

  const errors = await getStartUpErrors(await createVariables({ DATABASE_URL }));

  expect(errors).toEqual([expect.stringContaining('for role groundworks_tenant is missing on messages.')]);
});

test('starts three processes on an empty database at once', async () => {
  const DATABASE_URL = await createEmptyDatabase();

  const processes = await Promise.all([1, 2, 3].map(() => startServerProcess({ DATABASE_URL })));

  const responses = await Promise.all(processes.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
});
