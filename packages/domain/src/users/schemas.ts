import * as v from 'valibot';
import { EmailSchema, LanguageSchema, NameSchema, recordEntries, TimestampSchema } from '../common/fields';

/** In ascending order of permissions. */
export const ROLES = ['operator', 'foreman', 'admin'] as const;
export const RoleSchema = v.picklist(ROLES);
export type Role = v.InferOutput<typeof RoleSchema>;

export const UserSchema = v.object({
  ...recordEntries,
  name: v.string(),
  role: RoleSchema,
  is_active: v.boolean(),
  is_erased: v.boolean(),
  updated_at: v.string(),
  // Only that user and admins receive the remaining fields.
  email: v.nullish(v.string()),
  language: v.optional(LanguageSchema),
  notify_messages: v.optional(v.boolean()),
  notify_plan: v.optional(v.boolean()),
  notify_deviations: v.optional(v.boolean()),
  settings_updated_at: v.nullish(v.string()),
  is_invitation_accepted: v.optional(v.boolean()),
  deletion_requested_at: v.nullish(v.string()),
});
export type User = v.InferOutput<typeof UserSchema>;

export const UserInputSchema = v.object({
  name: NameSchema,
  email: EmailSchema,
  role: RoleSchema,
  /** The invitation's language, by default the admin's. It is ignored once the invitation is accepted. */
  language: v.optional(LanguageSchema),
  /** When left out, a new user is active and a stored user keeps the stored value. */
  is_active: v.optional(v.boolean()),
  updated_at: v.optional(TimestampSchema),
});
export type UserInput = v.InferOutput<typeof UserInputSchema>;
