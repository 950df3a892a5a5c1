import { SmtpMailer } from './adapters/SmtpMailer';
import { SystemClock } from './adapters/SystemClock';
import { readConfiguration, ServerConfigurationSchema } from './configuration';
import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logging/createLogger';

const configuration = readConfiguration(ServerConfigurationSchema);
const logger = createLogger(configuration.LOG_LEVEL);
const connection = connectDatabase(configuration.DATABASE_URL, logger);
await migrateDatabase(connection);

const server = await createServer({
  ...connection,
  logger,
  settings: {
    jwtSecret: configuration.JWT_SECRET,
    trustedProxies: configuration.TRUSTED_PROXIES,
    mapStyleUrl: configuration.MAP_STYLE_URL,
  },
  clock: new SystemClock(),
  errorReporter: { reportError: (error) => logger.error({ err: error }, 'unexpected error') },
  mailer: new SmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
  pushSender: { send: () => Promise.reject(new Error('no push channel is configured')) },
});
await server.startTaskRunner();
await server.app.listen({ host: configuration.HOST, port: configuration.PORT });

async function stopServer(): Promise<void> {
  await server.close();
  await connection.pool.end();
}

process.once('SIGTERM', () => void stopServer());
process.once('SIGINT', () => void stopServer());
