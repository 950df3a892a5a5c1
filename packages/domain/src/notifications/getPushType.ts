import type { PushData } from './schemas';

/** Each type has a `notify_` setting, and an Android channel with the type as its id. */
export const PUSH_TYPES = ['messages', 'plan', 'deviations'] as const;
export type PushType = (typeof PUSH_TYPES)[number];

export function getPushType(data: PushData): PushType {
  if ('conversation_id' in data) return 'messages';
  return 'date' in data ? 'plan' : 'deviations';
}
