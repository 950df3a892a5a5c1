import { describe, expect, test } from 'vitest';
import { startApnsServer } from '../support/pushServers';

const message = { title: 'Åsa', body: 'Grus 08:30', data: { conversation_id: 'c1' }, groupId: 'c1' };

test('sends an alert with the data where expo-notifications reads it', async () => {
  const apns = await startApnsServer();

  expect(await apns.channel.deliverMessage('a1b2', message)).toEqual({ status: 'accepted' });

  expect(apns.requests).toMatchObject([
    {
      headers: { ':method': 'POST', ':path': '/3/device/a1b2', 'apns-topic': 'app.example', 'apns-push-type': 'alert' },
      body: {
        aps: { alert: { title: 'Åsa', body: 'Grus 08:30' }, sound: 'default', 'thread-id': 'c1' },
        body: { conversation_id: 'c1' },
      },
    },
  ]);
});

test('keeps a token inside its path segment', async () => {
  const apns = await startApnsServer();

  await apns.channel.deliverMessage('a/b?c', message);

  expect(apns.requests[0].headers[':path']).toBe('/3/device/a%2Fb%3Fc');
});

test.each([
  [410, 'Unregistered', 'unregistered'],
  [400, 'BadDeviceToken', 'refused'],
  [403, 'InvalidProviderToken', 'refused'],
])('reads %i %s as %s', async (status, reason, expected) => {
  const apns = await startApnsServer();
  apns.response = { status, body: { reason } };

  expect(await apns.channel.deliverMessage('a1b2', message)).toMatchObject({ status: expected });
});

test.each([
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
])('rejects on %i, so that the task retries', async (status, reason) => {
  const apns = await startApnsServer();
  apns.response = { status, body: { reason } };

  await expect(apns.channel.deliverMessage('a1b2', message)).rejects.toThrow(`status ${status}`);
});

test('keeps its connection after an error response', async () => {
  const apns = await startApnsServer();
  apns.response = { status: 400, body: { reason: 'BadDeviceToken' } };
  await apns.channel.deliverMessage('a1b2', message);

  await apns.channel.deliverMessage('a1b2', message);

  expect(apns.sessions).toHaveLength(1);
});

describe('after a timeout on a silent connection', () => {
  async function causeTimeout() {
    const apns = await startApnsServer({ isFirstSessionSilent: true, requestTimeout: 1000 });
    await expect(apns.channel.deliverMessage('a1b2', message)).rejects.toThrow('timeout');
    return apns;
  }

  test('delivers on a new connection', async () => {
    const apns = await causeTimeout();

    // On a slow machine, the short timeout can also end a request that the server answers.
    await expect.poll(() => apns.channel.deliverMessage('a1b2', message)).toEqual({ status: 'accepted' });
  });

  test('closes that connection', async () => {
    const apns = await causeTimeout();

    await expect.poll(() => apns.sessions[0].destroyed).toBe(true);
  });
});
