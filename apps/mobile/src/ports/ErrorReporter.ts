export interface ErrorReporter {
  reportError(error: unknown): void;
  /** Tags later reports and crashes. Null while nobody is signed in. */
  setCompanyId(companyId: string | null): void;
}
