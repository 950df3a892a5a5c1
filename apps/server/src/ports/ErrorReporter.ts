export interface ErrorReporter {
  reportError(error: unknown, tags: { companyId: string | null }): void;
}
