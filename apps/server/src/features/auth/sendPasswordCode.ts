import * as v from 'valibot';
import { runReadTransaction } from '../../database/transactions';
import type { ServerContext } from '../../ServerContext';
import type { Task } from '../../tasks/Task';
import { getCompany } from '../companies/queries';
import { getUser } from '../users/queries';
import { passwordCodeMails } from './passwordCodeMails';
import { issuePasswordCode } from './passwordCodes';

const PayloadSchema = v.object({
  companyId: v.string(),
  userId: v.string(),
  purpose: v.picklist(['invitation', 'password_reset']),
});
type Payload = v.InferOutput<typeof PayloadSchema>;

/** Generates the code when the e-mail is sent, so that no task payload holds it. */
export async function sendPasswordCode(
  context: Pick<ServerContext, 'database' | 'clock' | 'mailer'>,
  { companyId, userId, purpose }: Payload,
): Promise<void> {
  const { user, company } = await runReadTransaction(context, { companyId }, async (scope) => ({
    user: await getUser(scope, userId),
    company: await getCompany(scope),
  }));
  if (!user.is_active || user.auth_subject === null || user.email === null) return;

  const code = await issuePasswordCode(context, user.auth_subject, purpose);
  const composeMail = passwordCodeMails[purpose][user.language];
  const { subject, paragraphs } = composeMail({ name: user.name, email: user.email, companyName: company.name, code });
  await context.mailer.sendMail({ to: user.email, subject, text: paragraphs.join('\n\n') });
}

export const sendPasswordCodeTask: Task<Payload> = {
  name: 'send_password_code',
  payloadSchema: PayloadSchema,
  run: sendPasswordCode,
};
