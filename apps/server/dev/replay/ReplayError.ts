/** A failure that the user can fix, so the command prints its message without a stack trace. */
export class ReplayError extends Error {}
