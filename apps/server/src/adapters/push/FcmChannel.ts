import { getPushType } from '@groundworks/domain/notifications/getPushType';
import * as v from 'valibot';
import { PushThrottledError } from '../../ports/PushSender';
import { GoogleAccessTokens, type ServiceAccount } from './GoogleAccessTokens';
import {
  type DeliveryResult,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushChannel,
  type PushMessage,
} from './PushChannel';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

const ErrorCodeSchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
      error: v.object({
        status: v.optional(v.string()),
        details: v.optional(v.array(v.object({ errorCode: v.optional(v.string()) })), []),
      }),
    }),
    v.transform(({ error }) => error.details.find((detail) => detail.errorCode)?.errorCode ?? error.status),
  ),
  'no error code',
);

function createRequestBody(pushId: string, { title, body, data, groupId }: PushMessage): object {
  return {
    message: {
      token: pushId,
      notification: { title, body },
      // expo-notifications parses custom data from a JSON string under `body`. In the foreground it presents the
      // notification itself, and reads the tag only from here.
      data: { body: JSON.stringify(data), tag: groupId },
      android: {
        priority: 'HIGH',
        ttl: `${PUSH_LIFETIME_SECONDS}s`,
        notification: { channel_id: getPushType(data), tag: groupId, sound: 'default' },
      },
    },
  };
}

/** Speaks FCM's HTTP v1 API. */
export class FcmChannel implements PushChannel {
  private readonly accessTokens: GoogleAccessTokens;
  private readonly sendUrl: URL;

  constructor(serviceAccount: ServiceAccount, serviceUrl: string) {
    this.accessTokens = new GoogleAccessTokens(serviceAccount);
    this.sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, serviceUrl);
  }

  async deliverMessage(pushId: string, message: PushMessage): Promise<DeliveryResult> {
    const accessToken = await this.accessTokens.getAccessToken();
    const response = await fetch(this.sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(createRequestBody(pushId, message)),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return { status: 'accepted' };

    const errorCode = v.parse(ErrorCodeSchema, text);
    if (errorCode === 'UNREGISTERED') return { status: 'unregistered' };
    if (response.status === 429) {
      const retryAfterSeconds = Number(response.headers.get('retry-after')) || DEFAULT_RETRY_AFTER_SECONDS;
      throw new PushThrottledError(retryAfterSeconds * 1000);
    }

    const reason = `FCM request failed with status ${response.status}: ${errorCode}`;
    if (response.status >= 500) throw new Error(reason);
    if (response.status === 401) this.accessTokens.discardAccessToken();
    return { status: 'refused', reason };
  }
}
