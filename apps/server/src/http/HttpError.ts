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

/** Also the answer for a record that exists but that the actor may not read. */
export class NotFoundError extends HttpError {
  constructor(recordType: string, id: string) {
    super(404, 'not_found', `${recordType} ${id} does not exist`);
  }
}
