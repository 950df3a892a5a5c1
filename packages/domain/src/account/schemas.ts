import * as v from 'valibot';
import { LanguageSchema, TimestampSchema } from '../common/fields';

export const SettingsInputSchema = v.object({
  language: v.optional(LanguageSchema),
  notify_messages: v.optional(v.boolean()),
  notify_plan: v.optional(v.boolean()),
  notify_deviations: v.optional(v.boolean()),
  /** When the user made the change. A change older than the stored one is ignored. */
  settings_updated_at: v.nullish(TimestampSchema),
});
export type SettingsInput = v.InferOutput<typeof SettingsInputSchema>;
