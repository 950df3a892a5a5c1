import * as v from 'valibot';
import { LanguageSchema } from '../common/fields';

export const SettingsInputSchema = v.object({
  language: v.optional(LanguageSchema),
  notify_messages: v.optional(v.boolean()),
  notify_plan: v.optional(v.boolean()),
  notify_deviations: v.optional(v.boolean()),
});
export type SettingsInput = v.InferOutput<typeof SettingsInputSchema>;
