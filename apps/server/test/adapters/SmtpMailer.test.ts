import { expect, test } from 'vitest';
import { SmtpMailer } from '../../src/adapters/SmtpMailer';
import { startSmtpServer } from '../support/startSmtpServer';

test('delivers Swedish text over SMTP', async () => {
  const { smtpUrl, mails } = await startSmtpServer();

  await new SmtpMailer(smtpUrl, 'app@example.com').sendMail({
    to: 'asa@example.com',
    subject: 'Välkommen',
    text: 'Hej Åsa',
  });

  expect(mails).toMatchObject([
    { subject: 'Välkommen', text: 'Hej Åsa\n', to: { text: 'asa@example.com' }, from: { text: 'app@example.com' } },
  ]);
});

test('does not turn a line break in the subject into a header', async () => {
  const { smtpUrl, mails } = await startSmtpServer();

  await new SmtpMailer(smtpUrl, 'app@example.com').sendMail({
    to: 'asa@example.com',
    subject: 'Hi\r\nX-Injected: yes',
    text: 'Hi',
  });

  expect(mails[0].headers.has('x-injected')).toBe(false);
});
