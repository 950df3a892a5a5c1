import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { PING_INTERVAL_MS } from '../../src/realtime/deadPeers';
import { createCompanyAdmin } from '../support/fixtures';
import { server, testServer } from '../support/testServer';
import { startMessageRequest } from './partialRequests';
import { startProxiedServer } from './startProxiedServer';

const ABNORMAL_CLOSE_CODE = 1006;

/** Returns an authenticated socket whose answer to the first ping, if it sends one, has reached the server. */
async function openPingedSocket({ autoPong }) {
  const admin = await createCompanyAdmin();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const socket = new WebSocket(`${testServer.serverUrl}/realtime`, { autoPong });
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ access_token: admin.accessToken }));

  vi.advanceTimersByTime(PING_INTERVAL_MS);
  await once(socket, 'ping');
  socket.send('ping');
  await once(socket, 'message');
  return socket;
}

function getNextEvent(socket) {
  return Promise.race([once(socket, 'ping').then(() => 'ping'), once(socket, 'close').then(([code]) => code)]);
}

test('ends a WebSocket that does not answer a ping', async () => {
  const socket = await openPingedSocket({ autoPong: false });

  vi.advanceTimersByTime(PING_INTERVAL_MS);

  expect(await getNextEvent(socket)).toBe(ABNORMAL_CLOSE_CODE);
});

test('keeps a WebSocket that answers a ping', async () => {
  const socket = await openPingedSocket({ autoPong: true });

  vi.advanceTimersByTime(PING_INTERVAL_MS);

  expect(await getNextEvent(socket)).toBe('ping');
});

test('limits how long a connection may be silent, and how long a request may take to arrive', () => {
  const { timeout, requestTimeout } = server.app.server;

  expect({ timeout, requestTimeout }).toEqual({ timeout: 2 * 60_000, requestTimeout: 15 * 60_000 });
});

test('closes the connection of a stalled request body without reporting an error', async () => {
  const admin = await createCompanyAdmin();
  const { app } = await startProxiedServer();
  app.server.on('request', (request) => request.socket.setTimeout(100));

  const { request, outcome } = await startMessageRequest(admin);
  request.write('{"body":');

  expect(await outcome).toEqual({ errorCode: 'ECONNRESET' });
});
