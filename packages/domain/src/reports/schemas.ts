import * as v from 'valibot';
import { DateSchema, EmailSchema, IdSchema, LanguageSchema, recordEntries } from '../common/fields';
import { createPeriodCheck } from './periods';

const FailureReasonSchema = v.picklist(['mail_unavailable', 'recipient_rejected', 'message_rejected', 'render_failed']);
export type FailureReason = v.InferOutput<typeof FailureReasonSchema>;

export const ReportSendSchema = v.object({
  ...recordEntries,
  project_id: v.string(),
  sender_id: v.string(),
  from: v.string(),
  to: v.string(),
  recipient: v.string(),
  language: LanguageSchema,
  status: v.picklist(['queued', 'sent', 'failed']),
  failure_reason: v.nullable(FailureReasonSchema),
  /** The time of the request, or of the latest retry. */
  queued_at: v.string(),
  sent_at: v.nullable(v.string()),
  created_at: v.string(),
});
export type ReportSend = v.InferOutput<typeof ReportSendSchema>;

export const periodEntries = { from: DateSchema, to: DateSchema };

export const ReportSendInputSchema = v.pipe(
  v.object({
    ...periodEntries,
    project_id: IdSchema,
    recipient: EmailSchema,
    /** The default is the sender's language. */
    language: v.optional(LanguageSchema),
  }),
  v.forward(createPeriodCheck(), ['to']),
);
export type ReportSendInput = v.InferOutput<typeof ReportSendInputSchema>;

export const ReportSummarySchema = v.object({
  diary_entry_count: v.number(),
  work_line_count: v.number(),
  photo_count: v.number(),
  /** The days up to today that have a published job and no diary entry, in ascending order. */
  dates_without_diary: v.array(v.string()),
});
export type ReportSummary = v.InferOutput<typeof ReportSummarySchema>;
