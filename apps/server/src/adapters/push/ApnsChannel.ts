import apn from '@parse/node-apn';
import {
  type DeliveryResult,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushChannel,
  type PushMessage,
} from './PushChannel';

function createProvider(options: apn.ProviderOptions): apn.Provider {
  // The library retries without a delay. One retry covers an expired provider token, and the task backs off.
  return new apn.Provider({ requestTimeout: PUSH_TIMEOUT_MS, connectionRetryLimit: 1, ...options });
}

export class ApnsChannel implements PushChannel {
  private provider: apn.Provider;

  /** `topic` is the app's bundle identifier. */
  constructor(
    private readonly options: apn.ProviderOptions,
    private readonly topic: string,
  ) {
    this.provider = createProvider(options);
  }

  async deliverMessage(pushId: string, { title, body, data, groupId }: PushMessage): Promise<DeliveryResult> {
    const notification = new apn.Notification({
      topic: this.topic,
      pushType: 'alert',
      expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
      // expo-notifications reads custom data only from an object under `body`.
      rawPayload: { aps: { alert: { title, body }, sound: 'default', 'thread-id': groupId }, body: data },
    });
    const { provider } = this;
    const { failed } = await provider.send(notification, encodeURIComponent(pushId));
    const [failure] = failed;
    if (!failure) return { status: 'accepted' };
    if (failure.status === 410) return { status: 'unregistered' };
    if (failure.status === undefined) await this.replaceProvider(provider);

    const { status = 0, response, error } = failure;
    const reason = `APNs request failed with status ${status}: ${response?.reason ?? error?.message}`;
    if (status >= 400 && status < 500 && status !== 429) return { status: 'refused', reason };
    throw new Error(reason);
  }

  close(): Promise<void> {
    return this.provider.shutdown();
  }

  /** A provider keeps its HTTP/2 session after a request without a response, even when the connection is dead. */
  private async replaceProvider(failedProvider: apn.Provider): Promise<void> {
    // Concurrent requests fail together, and only the first one replaces their provider.
    if (this.provider !== failedProvider) return;
    this.provider = createProvider(this.options);
    await failedProvider.shutdown();
  }
}
