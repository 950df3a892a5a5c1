import { randomUUID } from 'node:crypto';
import { EmailSchema, LanguageSchema, NameSchema } from '@groundworks/domain/common/fields';
import * as v from 'valibot';
import { runWriteTransaction, type TransactionContext } from '../../database/transactions';
import { insertDefaultTemplates } from '../checks/insertDefaultTemplates';
import { upsertUser } from '../users/queries';
import { insertCompany } from './queries';

/** `Intl.supportedValuesOf` lacks current names such as Europe/Kyiv, so this constructs a formatter instead. */
function isTimeZoneName(timeZone: string): boolean {
  // Intl also accepts abbreviations and UTC offsets, which PostgreSQL interprets differently.
  if (timeZone !== 'UTC' && !timeZone.includes('/')) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

const TimeZoneSchema = v.pipe(
  v.string(),
  v.check(
    isTimeZoneName,
    (issue) => `time zone must be an IANA name such as Europe/Stockholm, received ${issue.received}`,
  ),
);

export const CompanyInputSchema = v.object({
  name: NameSchema,
  admin_name: NameSchema,
  admin_email: EmailSchema,
  country: v.optional(NameSchema, 'SE'),
  time_zone: v.optional(TimeZoneSchema, 'Europe/Stockholm'),
  language: v.optional(LanguageSchema, 'en'),
});
export type CompanyInput = v.InferOutput<typeof CompanyInputSchema>;

/** Creates a company with its default checklists and its first admin, whom the caller then invites. */
export async function createCompany(
  context: TransactionContext,
  input: CompanyInput,
): Promise<{ companyId: string; adminId: string }> {
  const companyId = randomUUID();
  const adminId = randomUUID();

  await runWriteTransaction(context, { companyId }, async (scope) => {
    await insertCompany(scope, { name: input.name, country: input.country, time_zone: input.time_zone });
    await insertDefaultTemplates(scope, input.language);
    await upsertUser(scope, adminId, {
      name: input.admin_name,
      email: input.admin_email,
      role: 'admin',
      language: input.language,
      is_active: true,
      updated_at: scope.now.toISOString(),
    });
  });
  return { companyId, adminId };
}
