import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { SmtpMailer } from './adapters/SmtpMailer';
import { SystemClock } from './adapters/SystemClock';
import { CommandConfigurationSchema, readConfiguration } from './configuration';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { sendPasswordCode } from './features/auth/sendPasswordCode';
import { type CompanyInput, CompanyInputSchema, createCompany } from './features/companies/createCompany';
import { createLogger } from './logging/createLogger';
import { exitWithError } from './logging/exitWithError';

const USAGE =
  'usage: npm run create-company -- --name NAME --admin-name NAME --admin-email ADDRESS' +
  ' [--country SE] [--time-zone Europe/Stockholm] [--language en|sv]';

function parseCompanyInput(): CompanyInput {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      'admin-name': { type: 'string' },
      'admin-email': { type: 'string' },
      country: { type: 'string' },
      'time-zone': { type: 'string' },
      language: { type: 'string' },
    },
  });
  const result = v.safeParse(CompanyInputSchema, {
    ...values,
    admin_name: values['admin-name'],
    admin_email: values['admin-email'],
    time_zone: values['time-zone'],
  });
  if (!result.success) throw new Error(`${v.summarize(result.issues)}\n${USAGE}`);
  return result.output;
}

async function runCommand(): Promise<void> {
  const input = parseCompanyInput();
  const configuration = readConfiguration(CommandConfigurationSchema);
  const context = {
    ...connectDatabase(configuration.DATABASE_URL, createLogger('warn')),
    clock: new SystemClock(),
    mailer: new SmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
  };

  try {
    await migrateDatabase(context);
    const { companyId, adminId } = await createCompany(context, input);
    console.log(`Created ${input.name} (${companyId}). If no invitation arrives, use "Forgot password" in the app.`);
    // Sent directly and not as a task, because the server may not be running yet.
    await sendPasswordCode(context, { companyId, userId: adminId, purpose: 'invitation' });
    console.log(`Sent the invitation to ${input.admin_email}.`);
  } finally {
    await context.pool.end();
  }
}

await runCommand().catch(exitWithError);
