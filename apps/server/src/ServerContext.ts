import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { DatabaseConnection } from './database/connectDatabase';
import type { PdfRenderer } from './documents/PdfRenderer';
import type { Clock } from './ports/Clock';
import type { ErrorReporter } from './ports/ErrorReporter';
import type { FileStore } from './ports/FileStore';
import type { Mailer } from './ports/Mailer';
import type { PushSender } from './ports/PushSender';
import type { WeatherProvider } from './ports/WeatherProvider';

interface ServerSettings {
  jwtSecret: string;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  mapStyleUrl: string;
}

/** What an entry point passes to `createServer`. */
export interface ServerDependencies extends DatabaseConnection {
  settings: ServerSettings;
  logger: Logger;
  clock: Clock;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  mailer: Mailer;
  weatherProvider: WeatherProvider;
  pushSender: PushSender;
}

/** What routes and tasks receive. */
export interface ServerContext extends ServerDependencies {
  accessTokenKey: KeyObject;
  pdfRenderer: PdfRenderer;
}
