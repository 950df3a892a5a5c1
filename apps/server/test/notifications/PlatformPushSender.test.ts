import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PlatformPushSender } from '../../src/adapters/push/PlatformPushSender';
import { queryDevices } from '../../src/features/notifications/devices';
import { createCompanyAdmin, startUserSession } from '../support/fixtures';
import { createFcmError, startApnsServer, startFcmServer } from '../support/pushServers';
import { registerDevice } from '../support/registerDevice';
import { errorReporter, server, testServer } from '../support/testServer';

const data = { conversation_id: randomUUID() };

/** Returns a user with an iPhone and an Android tablet, and a sender for both. */
async function createSender() {
  const user = await createCompanyAdmin();
  await registerDevice(user, { platform: 'ios' });
  await registerDevice(await startUserSession(user.email), { platform: 'android' });
  const [apns, fcm] = [await startApnsServer(), await startFcmServer()];
  return {
    user,
    apns,
    fcm,
    sender: new PlatformPushSender(server.context, { ios: apns.channel, android: fcm.channel }),
  };
}

test("delivers to each of the user's devices, and to nobody else's", async () => {
  const { user, apns, fcm, sender } = await createSender();
  await registerDevice(await createCompanyAdmin());

  await sender.send(user.id, 'Karin', 'Coffee', data);

  expect([apns.requests.length, fcm.messages.length]).toEqual([1, 1]);
});

test.each(['🚜', '\u0001'])('truncates the longest text of %j to fit both payload limits', async (character) => {
  const { user, apns, fcm, sender } = await createSender();

  await sender.send(user.id, character.repeat(200), character.repeat(10_000), data);

  const expected = `${character.repeat(499)}…`;
  expect([apns.requests[0].body.aps.alert.body, fcm.messages[0].notification.body]).toEqual([expected, expected]);
});

test('removes an unregistered token', async () => {
  const { user, fcm, sender } = await createSender();
  fcm.response = createFcmError(404, 'UNREGISTERED');

  await sender.send(user.id, 'Karin', 'Coffee', data);

  expect(await queryDevices(server.context.database, user.id)).toMatchObject([{ platform: 'ios' }]);
});

test('reports a refused token', async () => {
  const { user, apns, sender } = await createSender();
  apns.response = { status: 400, body: { reason: 'BadDeviceToken' } };

  await sender.send(user.id, 'Karin', 'Coffee', data);

  expect(errorReporter.reports.splice(0)).toMatchObject([{ companyId: user.company_id }]);
});

test('keeps a refused token, since the fault may be in the settings', async () => {
  const { user, apns, sender } = await createSender();
  apns.response = { status: 400, body: { reason: 'BadDeviceToken' } };

  await sender.send(user.id, 'Karin', 'Coffee', data);
  errorReporter.reports.splice(0);

  expect(await queryDevices(server.context.database, user.id)).toHaveLength(2);
});

test('rejects when an outage kept the push from every device', async () => {
  const { user, apns, fcm, sender } = await createSender();
  apns.response = { status: 503, body: { reason: 'ServiceUnavailable' } };
  fcm.response = createFcmError(503, 'UNAVAILABLE');

  await expect(sender.send(user.id, 'Karin', 'Coffee', data)).rejects.toThrow('status 503');
});

test('resolves when one device got the push, so that no retry repeats it', async () => {
  const { user, fcm, sender } = await createSender();
  fcm.response = createFcmError(503, 'UNAVAILABLE');

  await expect(sender.send(user.id, 'Karin', 'Coffee', data)).resolves.toBeUndefined();
});

test('logs a push to a platform that has no settings', async () => {
  const user = await createCompanyAdmin();
  await registerDevice(user);

  await new PlatformPushSender(server.context, {}).send(user.id, 'Karin', 'Coffee', data);

  expect(testServer.logLines.join()).toContain('has no push settings');
});
