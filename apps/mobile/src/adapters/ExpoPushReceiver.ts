import { PUSH_TYPES, type PushType } from '@groundworks/domain/notifications/getPushType';
import { type Device, DeviceSchema, type PushData, PushDataSchema } from '@groundworks/domain/notifications/schemas';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { PushReceiver } from '../ports/PushReceiver';

function getConversationId(notification: Notifications.Notification): unknown {
  return notification.request.content.data?.conversation_id;
}

export class ExpoPushReceiver implements PushReceiver {
  private readonly suppressions = new Set<{ conversationId: string }>();

  constructor() {
    // The handler runs only in the foreground, where a push is hidden by default.
    Notifications.setNotificationHandler({
      handleNotification: (notification) => Promise.resolve(this.getBehavior(notification)),
    });
  }

  async saveChannels(names: Record<PushType, string>): Promise<void> {
    if (Platform.OS !== 'android') return;
    for (const type of PUSH_TYPES) {
      await Notifications.setNotificationChannelAsync(type, {
        name: names[type],
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    }
  }

  async requestPermission(): Promise<void> {
    await Notifications.requestPermissionsAsync();
  }

  async hasPermission(): Promise<boolean> {
    // On Android 13 and later, `granted` ignores notifications that are turned off, and `status` doesn't.
    const { status } = await Notifications.getPermissionsAsync();
    return status === Notifications.PermissionStatus.GRANTED;
  }

  async registerDevice(): Promise<Device> {
    const token: { type: string; data: unknown } = await Notifications.getDevicePushTokenAsync();
    return v.parse(DeviceSchema, { push_id: token.data, platform: token.type });
  }

  async unregisterDevice(): Promise<void> {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  }

  subscribeToTokenChanges(listener: () => void): () => void {
    // Every token request also emits this event, so a listener that requests the token would otherwise loop.
    let lastToken: unknown;
    const subscription = Notifications.addPushTokenListener((token) => {
      if (token.data === lastToken) return;
      lastToken = token.data;
      listener();
    });
    return () => subscription.remove();
  }

  subscribeToTaps(listener: (data: PushData) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // Android can lose a tap's data when the process is dead but still in recents. The app then just opens.
      const result = v.safeParse(PushDataSchema, response.notification.request.content.data);
      if (result.success) listener(result.output);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    return () => subscription.remove();
  }

  suppressConversation(conversationId: string): () => void {
    const suppression = { conversationId };
    this.suppressions.add(suppression);
    return () => this.suppressions.delete(suppression);
  }

  async dismissConversation(conversationId: string): Promise<void> {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      // A notification that FCM presented itself has no data here, but its identifier holds the server's `tag`.
      const { identifier } = notification.request;
      if (getConversationId(notification) === conversationId || identifier.includes(conversationId)) {
        await Notifications.dismissNotificationAsync(identifier);
      }
    }
  }

  private getBehavior(notification: Notifications.Notification): Notifications.NotificationBehavior {
    const isShown = ![...this.suppressions].some(
      ({ conversationId }) => conversationId === getConversationId(notification),
    );
    return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
  }
}
