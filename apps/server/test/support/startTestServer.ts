import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { FakeErrorReporter } from '../../dev/FakeErrorReporter';
import { FakeMailer } from '../../dev/FakeMailer';
import { FakePushSender } from '../../dev/FakePushSender';
import { FakeWeatherProvider } from '../../dev/FakeWeatherProvider';
import { DiskFileStore } from '../../src/adapters/DiskFileStore';
import { DEFAULT_MAP_STYLE_URL } from '../../src/configuration';
import { createServer } from '../../src/createServer';
import { connectDatabase } from '../../src/database/connectDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createLogger } from '../../src/logging/createLogger';
import { createControlApp } from './createControlApp';
import { FakeClock } from './FakeClock';

/** Starts the real server on a new database, with fake ports, and a control server beside it. */
export async function startTestServer() {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const databaseUrl = await createTemporaryDatabase();
  const connection = connectDatabase(databaseUrl, logger);
  await migrateDatabase(connection);

  const storageDirectory = await mkdtemp(join(tmpdir(), 'groundworks-files-'));
  const ports = {
    clock: new FakeClock(),
    errorReporter: new FakeErrorReporter(),
    fileStore: new DiskFileStore(storageDirectory),
    mailer: new FakeMailer(),
    weatherProvider: new FakeWeatherProvider(),
    pushSender: new FakePushSender(),
  };
  const settings = {
    jwtSecret: 'test-secret-with-at-least-32-characters',
    trustedProxies: ['loopback'],
    mapStyleUrl: DEFAULT_MAP_STYLE_URL,
  };
  const server = await createServer({ ...connection, ...ports, logger, settings });
  const controlApp = createControlApp(server.context, ports);

  return {
    ...ports,
    server,
    logLines,
    storageDirectory,
    databaseUrl,
    serverUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    controlUrl: await controlApp.listen({ host: '127.0.0.1', port: 0 }),
    async stopServer() {
      await controlApp.close();
      await server.close();
      await connection.pool.end();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
