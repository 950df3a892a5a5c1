import { expect, onTestFinished, test, vi } from 'vitest';
import { createFcmError, startFcmServer } from '../support/pushServers';

const message = { title: 'Åsa', body: 'Grus 08:30', data: { conversation_id: 'c1' }, groupId: 'c1' };

test('sends a notification with the data where expo-notifications reads it', async () => {
  const fcm = await startFcmServer();

  expect(await fcm.channel.deliverMessage('a1:b2', message)).toEqual({ status: 'accepted' });

  expect(fcm.messages).toMatchObject([
    {
      token: 'a1:b2',
      notification: { title: 'Åsa', body: 'Grus 08:30' },
      data: { body: '{"conversation_id":"c1"}', tag: 'c1' },
      android: { priority: 'HIGH', notification: { tag: 'c1' } },
    },
  ]);
});

test.each([
  [{ conversation_id: 'c1' }, 'messages'],
  [{ date: '2026-05-12' }, 'plan'],
  [{ deviation_id: 'd1' }, 'deviations'],
])('sends %j on the %s channel', async (data, channelId) => {
  const fcm = await startFcmServer();

  await fcm.channel.deliverMessage('a1', { ...message, data });

  expect(fcm.messages[0].android.notification.channel_id).toBe(channelId);
});

test.each([
  [30, 1],
  [58, 2],
])('after %i minutes has requested %i OAuth tokens', async (minuteCount, tokenCount) => {
  const fcm = await startFcmServer();
  await fcm.channel.deliverMessage('a1', message);
  vi.setSystemTime(Date.now() + minuteCount * 60_000);
  onTestFinished(() => void vi.useRealTimers());

  await fcm.channel.deliverMessage('a1', message);

  expect(fcm.tokenCount).toBe(tokenCount);
});

test('requests a new OAuth token after a 401', async () => {
  const fcm = await startFcmServer();
  fcm.response = { status: 401 };
  await fcm.channel.deliverMessage('a1', message);

  await fcm.channel.deliverMessage('a1', message);

  expect(fcm.tokenCount).toBe(2);
});

test.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [400, 'INVALID_ARGUMENT', 'refused'],
  [403, 'SENDER_ID_MISMATCH', 'refused'],
])('reads %i %s as %s', async (status, errorCode, expected) => {
  const fcm = await startFcmServer();
  fcm.response = createFcmError(status, errorCode);

  expect(await fcm.channel.deliverMessage('a1', message)).toMatchObject({ status: expected });
});

test('passes on the Retry-After delay of a 429', async () => {
  const fcm = await startFcmServer();
  fcm.response = createFcmError(429, 'QUOTA_EXCEEDED', { 'retry-after': '120' });

  await expect(fcm.channel.deliverMessage('a1', message)).rejects.toMatchObject({ retryAfterMs: 120_000 });
});

test('rejects on a 503 without a JSON body, so that the task retries', async () => {
  const fcm = await startFcmServer();
  fcm.response = { status: 503 };

  await expect(fcm.channel.deliverMessage('a1', message)).rejects.toThrow('status 503');
});
