import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens `/realtime`, and resolves once the server has accepted or refused the token. */
export async function openSocket(caller: { accessToken: string }, serverUrl = process.env.TEST_SERVER_URL) {
  const socket = new WebSocket(`${serverUrl}/realtime`);
  onTestFinished(() => socket.terminate());
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  socket.send(JSON.stringify({ access_token: caller.accessToken }));
  socket.send('ping');
  await Promise.race([once(socket, 'message'), closeCode]);

  const events: unknown[] = [];
  socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
  return { events, closeCode };
}
