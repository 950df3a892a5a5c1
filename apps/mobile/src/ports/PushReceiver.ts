import type { PushType } from '@groundworks/domain/notifications/getPushType';
import type { Device, PushData } from '@groundworks/domain/notifications/schemas';

export interface PushReceiver {
  /** Creates or renames the Android channels. Android 13 needs one before it asks for permission or gives a token. */
  saveChannels(names: Record<PushType, string>): Promise<void>;
  /** Shows the system's prompt, unless the user has given a final answer. */
  requestPermission(): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Registers with APNs or FCM, which needs a connection. */
  registerDevice(): Promise<Device>;
  /** Removes the delivered notifications, and invalidates the device's token. */
  unregisterDevice(): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribeToTokenChanges(listener: () => void): () => void;
  /** Also delivers a tap made before the call, such as the one that started the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  /** Hides the conversation's pushes while the app is in the foreground. Returns a function that ends this. */
  suppressConversation(conversationId: string): () => void;
  /** Removes the conversation's delivered notifications. */
  dismissConversation(conversationId: string): Promise<void>;
}
