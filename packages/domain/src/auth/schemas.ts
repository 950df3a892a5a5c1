import * as v from 'valibot';
import { createTextSchema, EmailSchema } from '../common/fields';
import { CompanySchema } from '../companies/schemas';
import { UserSchema } from '../users/schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const SignInInputSchema = v.object({
  email: EmailSchema,
  password: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PASSWORD_LENGTH)),
});
export type SignInInput = v.InferOutput<typeof SignInInputSchema>;

export const SetPasswordInputSchema = v.object({
  email: EmailSchema,
  code: v.pipe(createTextSchema(40), v.nonEmpty()),
  password: v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH), v.maxLength(MAX_PASSWORD_LENGTH)),
});
export type SetPasswordInput = v.InferOutput<typeof SetPasswordInputSchema>;

export const PasswordResetInputSchema = v.object({ email: EmailSchema });

export const RefreshTokenInputSchema = v.object({ refresh_token: v.pipe(v.string(), v.maxLength(200)) });

export const SessionSchema = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  user: UserSchema,
  company: CompanySchema,
});
export type Session = v.InferOutput<typeof SessionSchema>;

export const REFRESH_TOKEN_LIFETIME_DAYS = 30;
