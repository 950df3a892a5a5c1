import { redactEvent } from '@groundworks/domain/monitoring/redactEvent';
import * as Sentry from '@sentry/react-native';
import type { ErrorReporter } from '../ports/ErrorReporter';

/** Also reports uncaught errors and native crashes. Without a `dsn` it sends nothing. */
export class SentryErrorReporter implements ErrorReporter {
  constructor(options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>) {
    Sentry.init({
      ...options,
      // Breadcrumbs hold console output, URLs and the labels of tapped controls. The native SDKs read this option too.
      maxBreadcrumbs: 0,
      beforeSend: redactEvent,
    });
  }

  reportError(error: unknown): void {
    console.error(error);
    Sentry.captureException(error);
  }

  setCompanyId(companyId: string | null): void {
    Sentry.setTag('company_id', companyId ?? 'none');
  }
}
