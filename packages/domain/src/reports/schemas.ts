import * as v from 'valibot';
import { LanguageSchema, recordEntries } from '../common/fields';

export const ReportSendSchema = v.object({
  ...recordEntries,
  project_id: v.string(),
  sender_id: v.string(),
  from: v.string(),
  to: v.string(),
  recipient: v.string(),
  language: LanguageSchema,
  status: v.picklist(['queued', 'sent', 'failed']),
  sent_at: v.nullable(v.string()),
  created_at: v.string(),
});
export type ReportSend = v.InferOutput<typeof ReportSendSchema>;
