/** An expected refusal. The app maps `code` to a sentence in the user's language. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** `limit` is a count with its unit, such as `10 invitations an hour`. */
export class RateLimitError extends HttpError {
  constructor(limit: string, retryAfterSeconds: number) {
    const message = `the limit is ${limit}, retry after ${retryAfterSeconds} s`;
    super(429, 'rate_limited', message, { 'retry-after': String(retryAfterSeconds) });
  }
}

/** Also the answer for a record that exists but that the actor may not read. */
export class NotFoundError extends HttpError {
  constructor(recordType: string, id: string) {
    super(404, 'not_found', `${recordType} ${id} does not exist`);
  }
}
