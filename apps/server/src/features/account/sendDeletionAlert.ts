import { getErasureDate } from '@groundworks/domain/account/getErasureDate';
import type { Language } from '@groundworks/domain/common/fields';
import * as v from 'valibot';
import { runReadTransaction } from '../../database/transactions';
import type { Task } from '../../tasks/Task';
import { getCompany } from '../companies/queries';
import { getUser } from '../users/queries';

const PayloadSchema = v.object({ companyId: v.string(), userId: v.string(), adminId: v.string() });

const alertMails: Record<Language, (name: string, erasureDate: string) => { subject: string; paragraphs: string[] }> = {
  en: (name, erasureDate) => ({
    subject: `${name} has requested deletion of their data`,
    paragraphs: [
      `${name} has asked for their personal data in Groundworks to be deleted, and can no longer sign in.`,
      `The data is erased automatically on ${erasureDate}. To erase it now, open More > Administration > Deletion requests in the app.`,
      'What they have reported stays, under "Deleted user". Remember to give their planned jobs to someone else.',
    ],
  }),
  sv: (name, erasureDate) => ({
    subject: `${name} har begärt att få sina uppgifter raderade`,
    paragraphs: [
      `${name} har begärt att få sina personuppgifter i Groundworks raderade och kan inte längre logga in.`,
      `Uppgifterna raderas automatiskt ${erasureDate}. Vill du radera dem nu öppnar du Mer > Administration > Begärda raderingar i appen.`,
      'Det som personen har rapporterat finns kvar under "Raderad användare". Kom ihåg att ge inplanerade jobb till någon annan.',
    ],
  }),
};

/** One task for each admin, so that one refused address doesn't repeat the e-mail to the others. */
export const sendDeletionAlertTask: Task<v.InferOutput<typeof PayloadSchema>> = {
  name: 'send_deletion_alert',
  payloadSchema: PayloadSchema,
  async run(context, { companyId, userId, adminId }): Promise<void> {
    const { user, admin, company } = await runReadTransaction(context, { companyId }, async (scope) => ({
      user: await getUser(scope, userId),
      admin: await getUser(scope, adminId),
      company: await getCompany(scope),
    }));
    if (user.is_erased || user.deletion_requested_at === null || !admin.is_active || admin.email === null) return;

    const erasureDate = getErasureDate(user.deletion_requested_at, company.time_zone);
    const { subject, paragraphs } = alertMails[admin.language](user.name, erasureDate);
    await context.mailer.sendMail({ to: admin.email, subject, text: paragraphs.join('\n\n') });
  },
};
