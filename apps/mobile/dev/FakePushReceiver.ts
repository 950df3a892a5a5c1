import type { PushType } from '@groundworks/domain/notifications/getPushType';
import type { Device, PushData } from '@groundworks/domain/notifications/schemas';
import type { PushReceiver } from '../src/ports/PushReceiver';

export class FakePushReceiver implements PushReceiver {
  /** The user's answer to the system's prompt. */
  isPermitted = true;
  isRegistered = false;
  channelNames: Partial<Record<PushType, string>> = {};
  /** What the notification centre holds. */
  notifications: PushData[] = [];
  private readonly suppressedConversationIds = new Set<string>();
  private undeliveredTap: PushData | null = null;
  private tapListener: ((data: PushData) => void) | null = null;
  private tokenListener: (() => void) | null = null;

  constructor(public pushId: string) {}

  /** A push arrives while the app is in the foreground. */
  receivePush(data: PushData): void {
    if ('conversation_id' in data && this.suppressedConversationIds.has(data.conversation_id)) return;
    this.notifications.push(data);
  }

  tapNotification(data: PushData): void {
    if (this.tapListener) this.tapListener(data);
    else this.undeliveredTap = data;
  }

  changeToken(pushId: string): void {
    this.pushId = pushId;
    this.tokenListener?.();
  }

  saveChannels(names: Record<PushType, string>): Promise<void> {
    this.channelNames = names;
    return Promise.resolve();
  }

  requestPermission(): Promise<void> {
    return Promise.resolve();
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermitted);
  }

  registerDevice(): Promise<Device> {
    this.isRegistered = true;
    return Promise.resolve({ push_id: this.pushId, platform: 'ios' });
  }

  unregisterDevice(): Promise<void> {
    this.isRegistered = false;
    this.notifications = [];
    return Promise.resolve();
  }

  subscribeToTokenChanges(listener: () => void): () => void {
    this.tokenListener = listener;
    return () => (this.tokenListener = null);
  }

  subscribeToTaps(listener: (data: PushData) => void): () => void {
    this.tapListener = listener;
    if (this.undeliveredTap) listener(this.undeliveredTap);
    this.undeliveredTap = null;
    return () => (this.tapListener = null);
  }

  suppressConversation(conversationId: string): () => void {
    this.suppressedConversationIds.add(conversationId);
    return () => this.suppressedConversationIds.delete(conversationId);
  }

  dismissConversation(conversationId: string): Promise<void> {
    this.notifications = this.notifications.filter((data) => !Object.values(data).includes(conversationId));
    return Promise.resolve();
  }
}
