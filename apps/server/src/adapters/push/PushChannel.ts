import type { PushData } from '@groundworks/domain/notifications/schemas';

/** Lets Friday's plan reach a phone that is off until Monday. */
export const PUSH_LIFETIME_SECONDS = 3 * 24 * 60 * 60;
export const PUSH_TIMEOUT_MS = 10_000;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
  /** Equal for the pushes of one conversation, date or deviation. */
  groupId: string;
}

export type DeliveryResult = { status: 'accepted' | 'unregistered' } | { status: 'refused'; reason: string };

/** One platform's push service. */
export interface PushChannel {
  /** Rejects when a retry may succeed. A refusal that a retry cannot change is a result. */
  deliverMessage(pushId: string, message: PushMessage): Promise<DeliveryResult>;
  close?(): Promise<void>;
}
