import { randomUUID } from 'node:crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ExpoPushReceiver } from '../../src/adapters/ExpoPushReceiver';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

const conversation_id = randomUUID();

function createNotification(data: unknown, identifier = 'id') {
  return { request: { identifier, content: { data } } };
}

function getBehavior(data: object) {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  return handler.handleNotification(createNotification(data));
}

test('creates a channel for each type on Android, and none on iOS', async () => {
  await new ExpoPushReceiver().saveChannels({ messages: 'Meddelanden', plan: 'Planering', deviations: 'Avvikelser' });

  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => `${id}: ${name}`);
  expect(channels).toEqual(
    Platform.select({ android: ['messages: Meddelanden', 'plan: Planering', 'deviations: Avvikelser'], ios: [] }),
  );
});

test("returns the platform's own token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1:b2' });

  expect(await new ExpoPushReceiver().registerDevice()).toEqual({ platform: Platform.OS, push_id: 'a1:b2' });
});

test.each([
  ['granted', true],
  ['denied', false],
])('reads the permission status %s as %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: true });

  expect(await new ExpoPushReceiver().hasPermission()).toBe(expected);
});

test('ignores a token event that repeats the last token', () => {
  const listener = jest.fn();
  new ExpoPushReceiver().subscribeToTokenChanges(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  ['first', 'first', 'second'].forEach((data) => emitToken({ data }));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('delivers the tap that started the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: createNotification({ conversation_id }) });
  const listener = jest.fn();

  new ExpoPushReceiver().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ conversation_id }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ date: '2026-05-12' }, 1],
  [null, 0],
  [{ conversation_id: '../account' }, 0],
])('delivers a tap with the data %j %i times', (data, callCount) => {
  const listener = jest.fn();
  new ExpoPushReceiver().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: createNotification(data) });

  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('hides the pushes of a suppressed conversation only', async () => {
  new ExpoPushReceiver().suppressConversation(conversation_id);

  expect(await getBehavior({ conversation_id })).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  expect(await getBehavior({ date: '2026-05-12' })).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test("shows a conversation's pushes again when its suppression ends", async () => {
  const endSuppression = new ExpoPushReceiver().suppressConversation(conversation_id);

  endSuppression();

  expect(await getBehavior({ conversation_id })).toMatchObject({ shouldShowBanner: true });
});

test("dismisses a conversation's notifications, also one that FCM presented", async () => {
  const fcmIdentifier = `expo-notifications://foreign_notifications?tag=${conversation_id}&id=0`;
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification({ conversation_id }, 'own'),
    createNotification({}, fcmIdentifier),
    createNotification({ conversation_id: randomUUID() }, 'other'),
  ]);

  await new ExpoPushReceiver().dismissConversation(conversation_id);

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['own'], [fcmIdentifier]]);
});

test('removes delivered notifications even when the token cannot be deleted', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(new ExpoPushReceiver().unregisterDevice()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
