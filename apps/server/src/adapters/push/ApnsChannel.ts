import apn from '@parse/node-apn';
import {
  type DeliveryResult,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushChannel,
  type PushMessage,
} from './PushChannel';

export class ApnsChannel implements PushChannel {
  private readonly provider: apn.Provider;

  /** `topic` is the app's bundle identifier. */
  constructor(
    options: apn.ProviderOptions,
    private readonly topic: string,
  ) {
    // The library retries without a delay. One retry covers an expired provider token, and the task backs off.
    this.provider = new apn.Provider({ ...options, requestTimeout: PUSH_TIMEOUT_MS, connectionRetryLimit: 1 });
  }

  async deliverMessage(pushId: string, { title, body, data, groupId }: PushMessage): Promise<DeliveryResult> {
    const notification = new apn.Notification({
      topic: this.topic,
      pushType: 'alert',
      expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
      // expo-notifications reads custom data only from an object under `body`.
      rawPayload: { aps: { alert: { title, body }, sound: 'default', 'thread-id': groupId }, body: data },
    });
    const { failed } = await this.provider.send(notification, encodeURIComponent(pushId));
    const [failure] = failed;
    if (!failure) return { status: 'accepted' };
    if (failure.status === 410) return { status: 'unregistered' };

    const { status = 0, response, error } = failure;
    const reason = `APNs request failed with status ${status}: ${response?.reason ?? error?.message}`;
    if (status >= 400 && status < 500 && status !== 429) return { status: 'refused', reason };
    throw new Error(reason);
  }

  close(): Promise<void> {
    return this.provider.shutdown();
  }
}
