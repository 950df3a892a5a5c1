import * as v from 'valibot';
import { DateSchema, IdSchema } from '../common/fields';

const MAX_PUSH_ID_LENGTH = 2000;

export const DeviceSchema = v.object({
  /** The APNs device token or the FCM registration token. */
  push_id: v.pipe(
    v.string(),
    v.maxLength(MAX_PUSH_ID_LENGTH),
    v.regex(/^[!-~]+$/, 'push_id must be printable ASCII without spaces'),
  ),
  platform: v.picklist(['ios', 'android']),
});
export type Device = v.InferOutput<typeof DeviceSchema>;

/** Names what a tap on the notification opens. */
export const PushDataSchema = v.union([
  v.object({ conversation_id: IdSchema }),
  v.object({ date: DateSchema }),
  v.object({ deviation_id: IdSchema }),
]);
export type PushData = v.InferOutput<typeof PushDataSchema>;
