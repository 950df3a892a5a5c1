import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { extractPasswordCode, generateEmail, TEST_PASSWORD } from '../support/fixtures';
import { anonymous, fetchBody } from '../support/requests';
import { startSmtpServer } from '../support/startSmtpServer';
import { testServer } from '../support/testServer';

async function runCreateCompany(options) {
  const { smtpUrl, mails } = await startSmtpServer();
  const env = { ...process.env, DATABASE_URL: testServer.databaseUrl, SMTP_URL: smtpUrl, MAIL_FROM: 'app@example.com' };
  await promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'apps/server/src/createCompanyCommand.ts', '--name=Berg AB', '--admin-name=Anna', ...options],
    { env },
  );
  return mails;
}

test('invites an admin who can sign in with the e-mailed code', async () => {
  const email = generateEmail();

  const [mail] = await runCreateCompany(['--admin-email', email]);

  const session = await fetchBody(anonymous, 'POST', '/auth/set-password', {
    email,
    code: extractPasswordCode(mail),
    password: TEST_PASSWORD,
  });
  expect(session).toMatchObject({
    user: { role: 'admin' },
    company: { name: 'Berg AB', time_zone: 'Europe/Stockholm' },
  });
});

test('names an unknown time zone', async () => {
  await expect(runCreateCompany(['--admin-email', generateEmail(), '--time-zone', 'Europe/Huddinge'])).rejects.toThrow(
    'time zone must be an IANA name such as Europe/Stockholm, received "Europe/Huddinge"',
  );
});
