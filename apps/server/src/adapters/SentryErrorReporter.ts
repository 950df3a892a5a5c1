import { redactEvent } from '@groundworks/domain/monitoring/redactEvent';
import * as Sentry from '@sentry/node';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import type { ErrorReporter } from '../ports/ErrorReporter';

const CLOSE_TIMEOUT_MS = 2000;

/** Sends an error's type, redacted message and stack trace. Without a `dsn` it only logs. */
export class SentryErrorReporter implements ErrorReporter {
  constructor(
    options: Pick<Sentry.NodeOptions, 'dsn' | 'transport'>,
    private readonly logger: Logger,
  ) {
    Sentry.init({
      ...options,
      // The default integrations collect URLs, headers, request bodies and console output.
      defaultIntegrations: false,
      integrations: [
        Sentry.linkedErrorsIntegration(),
        Sentry.onUncaughtExceptionIntegration(),
        Sentry.onUnhandledRejectionIntegration({ mode: 'strict' }),
      ],
      beforeSend: redactEvent,
    });
  }

  reportError(error: unknown, { companyId }: { companyId: string | null }): void {
    this.logger.error({ err: error, companyId }, 'unexpected error');
    const databaseTags = error instanceof DatabaseError ? { sql_state: error.code, constraint: error.constraint } : {};
    Sentry.captureException(error, { tags: { ...databaseTags, company_id: companyId ?? 'none' } });
  }

  /** Sends the reports that are still waiting. */
  async close(): Promise<void> {
    await Sentry.close(CLOSE_TIMEOUT_MS);
  }
}
