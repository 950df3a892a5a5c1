/** No answer came from our server: no connection, a timeout, or a proxy's or captive portal's page. */
export class NetworkError extends Error {}

/** Our server answered with an error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The server refused the request itself, so repeating it cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function isRequestFailure(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}
