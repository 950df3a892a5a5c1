function describeError(error: unknown): string {
  // Node reports a host name whose every address refuses as an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
}

/** Ends a command or a start-up with the messages of `error` and its causes, and no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
