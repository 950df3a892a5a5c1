import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { testServer } from '../support/testServer';

/** Starts a loopback TCP proxy to the test database, which simulates its outages. */
export async function startDatabaseProxy() {
  const url = new URL(testServer.databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let mode = 'forward';

  const proxy = createServer((socket) => {
    if (mode === 'reset') return socket.resetAndDestroy();
    const upstream = connect(target);
    sockets.push(socket, upstream);
    pipeline(socket, upstream, socket, () => upstream.destroy());
    if (mode === 'stall') upstream.cork();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  /** As when the database has stopped. */
  function resetConnections() {
    mode = 'reset';
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    resetConnections();
    proxy.close();
  });

  return {
    databaseUrl: url.href,
    resetConnections,
    /** As when the database's machine has disappeared. A stalled connection never recovers. */
    stallConnections() {
      mode = 'stall';
      for (const socket of sockets) socket.cork();
    },
    forwardNewConnections() {
      mode = 'forward';
    },
  };
}
