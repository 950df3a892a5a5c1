import { fileURLToPath } from 'node:url';
import { runOnce } from 'graphile-worker';
import * as v from 'valibot';
import { DiskFileStore } from '../src/adapters/DiskFileStore';
import { SystemClock } from '../src/adapters/SystemClock';
import { DEFAULT_MAP_STYLE_URL } from '../src/configuration';
import { createServer } from '../src/createServer';
import { connectDatabase } from '../src/database/connectDatabase';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { createLogger } from '../src/logging/createLogger';
import { allowBrowserPreview } from './allowBrowserPreview';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './databases';
import { CompanySizeSchema } from './demo/CompanySize';
import { DEMO_PASSWORD, demoEmails } from './demo/demoAccounts';
import { seedDemoCompany } from './demo/seedDemoCompany';
import { FakeMailer } from './FakeMailer';
import { FakePushSender } from './FakePushSender';
import { FakeWeatherProvider } from './FakeWeatherProvider';
import { startTrackerSimulator } from './startTrackerSimulator';

const databaseUrl = getDevelopmentDatabaseUrl();
const port = Number(process.env.PORT ?? 3000);
const companySize = v.parse(CompanySizeSchema, process.env.DEMO_COMPANY_SIZE);
const logger = createLogger('warn');

await createDatabaseIfMissing(databaseUrl);
const connection = connectDatabase(databaseUrl, logger);
await migrateDatabase(connection);

const server = await createServer({
  ...connection,
  logger,
  settings: {
    jwtSecret: 'development-secret-that-protects-nothing',
    trustedProxies: [],
    mapStyleUrl: DEFAULT_MAP_STYLE_URL,
  },
  clock: new SystemClock(),
  errorReporter: { reportError: (error) => console.error(error) },
  fileStore: new DiskFileStore(fileURLToPath(new URL('../../../.data/files', import.meta.url))),
  weatherProvider: new FakeWeatherProvider(),
  mailer: new FakeMailer((mail) => console.log(`E-mail to ${mail.to}: ${mail.subject}\n${mail.text}\n`)),
  pushSender: new FakePushSender((push) => console.log(`Push to ${push.userId}: ${push.heading}`)),
});

allowBrowserPreview(server.app);
const demoContext = await seedDemoCompany(server.context, companySize);
// Prints the demo data's pushes and e-mails now, so that they don't bury the sign-ins below.
await runOnce(server.runnerOptions);
await server.startTaskRunner();
// The demo passwords are public, so other machines reach this server only when HOST says so.
await server.app.listen({ host: process.env.HOST ?? 'localhost', port });
if (companySize === 'normal' || companySize === 'large') await startTrackerSimulator(server.app, demoContext);

console.log(`API: http://localhost:${port} (described at /openapi.json)`);
for (const [role, email] of Object.entries(demoEmails)) console.log(`Demo ${role}: ${email} / ${DEMO_PASSWORD}`);
