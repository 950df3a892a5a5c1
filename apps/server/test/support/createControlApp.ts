import Fastify from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { FakeMailer } from '../../dev/FakeMailer';
import type { FakePushSender } from '../../dev/FakePushSender';
import { hashPassword } from '../../src/features/auth/passwords';
import { startSession } from '../../src/features/auth/sessions';
import { CompanyInputSchema, createCompany } from '../../src/features/companies/createCompany';
import type { ServerContext } from '../../src/ServerContext';
import { extractPdfText } from './extractPdfPages';
import { TEST_PASSWORD } from './fixtures';

/** What tests need beyond the API. It speaks HTTP because the app's tests run in another process. */
export function createControlApp(context: ServerContext, fakes: { mailer: FakeMailer; pushSender: FakePushSender }) {
  const app = Fastify();
  const passwordHash = hashPassword(TEST_PASSWORD);

  app.post('/companies', (request) => createCompany(context, v.parse(CompanyInputSchema, request.body)));

  app.post<{ Body: { email: string } }>('/sessions', async ({ body }) => {
    await context.database
      .updateTable('accounts')
      .set({ password_hash: await passwordHash })
      .where('email', '=', body.email)
      .execute();
    return startSession(context, body.email);
  });

  app.post<{ Body: { recipient: string } }>('/mails', ({ body }) => fakes.mailer.getMails(body.recipient));

  app.post<{ Body: { userId: string } }>('/pushes', ({ body }) => fakes.pushSender.getPushes(body.userId));

  app.post<{ Body: { companyId: string } }>('/due-task-count', async ({ body }) => {
    const { rows } = await sql`
      SELECT FROM graphile_worker._private_jobs
      WHERE payload->>'companyId' = ${body.companyId} AND run_at <= now() AND last_error IS NULL
    `.execute(context.database);
    return rows.length;
  });

  app.post<{ Body: { recipient: string } }>('/fail-next-mail', ({ body }) => {
    fakes.mailer.failingRecipients.add(body.recipient);
    return {};
  });

  app.post<{ Body: { recipient: string } }>('/mailed-pdf-texts', ({ body }) => {
    const attachments = fakes.mailer.getMails(body.recipient).flatMap((mail) => mail.attachments ?? []);
    return Promise.all(attachments.map(({ content }) => extractPdfText(content)));
  });

  // Leaves the database as the abandoned-file task or the restore of an older backup does.
  app.post<{ Body: { id: string } }>('/attachment-deletions', ({ body }) =>
    context.database.deleteFrom('attachments').where('id', '=', body.id).returning('id').executeTakeFirstOrThrow(),
  );

  return app;
}
