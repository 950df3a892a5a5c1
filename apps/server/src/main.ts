import * as v from 'valibot';
import { createFileStore, StorageConfigurationSchema } from './adapters/createFileStore';
import { createPushChannels, PushConfigurationSchema } from './adapters/push/createPushChannels';
import { PlatformPushSender } from './adapters/push/PlatformPushSender';
import { SentryErrorReporter } from './adapters/SentryErrorReporter';
import { SmhiWeatherProvider } from './adapters/SmhiWeatherProvider';
import { SmtpMailer } from './adapters/SmtpMailer';
import { SystemClock } from './adapters/SystemClock';
import { readConfiguration, ServerConfigurationSchema } from './configuration';
import { createServer, type Server } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { assertFileStoreWritable } from './features/health/assertFileStoreWritable';
import { createLogger } from './logging/createLogger';
import { exitWithError } from './logging/exitWithError';

// Under the 30 s after which Kubernetes sends SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

const configuration = readConfiguration(
  v.intersect([ServerConfigurationSchema, StorageConfigurationSchema, PushConfigurationSchema]),
);
const logger = createLogger(configuration.LOG_LEVEL);
const errorReporter = new SentryErrorReporter({ dsn: configuration.SENTRY_DSN }, logger);
const connection = connectDatabase(configuration.DATABASE_URL, logger);
const pushSender = new PlatformPushSender({ ...connection, logger, errorReporter }, createPushChannels(configuration));

async function startServer(): Promise<Server> {
  const fileStore = createFileStore(configuration);
  await assertFileStoreWritable(fileStore);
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
    fileStore,
    weatherProvider: new SmhiWeatherProvider(configuration.WEATHER_URL, new SystemClock()),
    mailer: new SmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    pushSender,
  });
  await server.app.listen({ host: configuration.HOST, port: configuration.PORT }).catch((cause: unknown) => {
    throw new Error(`cannot listen on HOST ${configuration.HOST} and PORT ${configuration.PORT}`, { cause });
  });
  await server.startTaskRunner();
  return server;
}

async function stopServer(server: Server): Promise<void> {
  setTimeout(() => {
    logger.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms, unfinished tasks will run again`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  await server.close();
  await pushSender.close();
  await connection.pool.end();
  // A database that hangs never confirms the end of a connection.
  connection.destroyConnections();
  await errorReporter.close();
}

const server = await startServer().catch(exitWithError);
// The listeners stay, because Ctrl+C under npm delivers SIGINT twice.
const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
logger.info({ url: server.app.listeningOrigin }, 'server started');
logger.info({ signal: await stopSignal }, 'server is stopping');
await stopServer(server);
logger.info('server stopped');
