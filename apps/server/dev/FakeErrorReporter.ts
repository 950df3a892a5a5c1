import type { ErrorReporter } from '../src/ports/ErrorReporter';

export class FakeErrorReporter implements ErrorReporter {
  readonly reports: { error: unknown; companyId: string | null }[] = [];

  reportError(error: unknown, { companyId }: { companyId: string | null }): void {
    this.reports.push({ error, companyId });
  }
}
