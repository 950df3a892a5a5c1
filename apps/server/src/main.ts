import { SmhiWeatherProvider } from './adapters/SmhiWeatherProvider';
import { SentryErrorReporter } from './adapters/SentryErrorReporter';
import { PlatformPushSender } from './adapters/push/PlatformPushSender';
import { createPushChannels, PushConfigurationSchema } from './adapters/push/createPushChannels';
import * as v from 'valibot';
import { createFileStore, StorageConfigurationSchema } from './adapters/createFileStore';
import { SmtpMailer } from './adapters/SmtpMailer';
import { SystemClock } from './adapters/SystemClock';
import { readConfiguration, ServerConfigurationSchema } from './configuration';
import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logging/createLogger';

const configuration = readConfiguration(
  v.intersect([ServerConfigurationSchema, StorageConfigurationSchema, PushConfigurationSchema]),
);
const logger = createLogger(configuration.LOG_LEVEL);
const errorReporter = new SentryErrorReporter({ dsn: configuration.SENTRY_DSN }, logger);
const connection = connectDatabase(configuration.DATABASE_URL, logger);
const pushSender = new PlatformPushSender({ ...connection, logger, errorReporter }, createPushChannels(configuration));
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
  errorReporter,
  fileStore: createFileStore(configuration),
  weatherProvider: new SmhiWeatherProvider(configuration.WEATHER_URL, new SystemClock()),
  mailer: new SmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
  pushSender,
});
await server.startTaskRunner();
await server.app.listen({ host: configuration.HOST, port: configuration.PORT });

async function stopServer(): Promise<void> {
  await server.close();
  await pushSender.close();
  await connection.pool.end();
  await errorReporter.close();
}

process.once('SIGTERM', () => void stopServer());
process.once('SIGINT', () => void stopServer());
