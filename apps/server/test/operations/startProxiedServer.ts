import { onTestFinished } from 'vitest';
import { createServer } from '../../src/createServer';
import { connectDatabase } from '../../src/database/connectDatabase';
import { server } from '../support/testServer';
import { selectServer } from './selectServer';
import { startDatabaseProxy } from './startDatabaseProxy';

/** Starts and selects another server in this process, which reaches the database through a proxy. */
export async function startProxiedServer(overrides = {}) {
  const proxy = await startDatabaseProxy();
  const connection = connectDatabase(proxy.databaseUrl, server.context.logger);
  const proxiedServer = await createServer({ ...server.context, ...connection, ...overrides });
  const url = await proxiedServer.app.listen({ host: '127.0.0.1', port: 0 });
  selectServer({ url });
  onTestFinished(async () => {
    await proxiedServer.close();
    proxy.resetConnections();
    await connection.pool.end();
  });
  return { ...proxiedServer, proxy, url };
}
