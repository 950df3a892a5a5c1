import type { ErrorResponse } from '@groundworks/domain/common/errors';
import type { FastifyError, FastifyReply } from 'fastify';
import { DatabaseError } from 'pg';
import { isDatabaseUnavailable } from '../database/connectionErrors';
import type { ErrorReporter } from '../ports/ErrorReporter';
import type { App } from './App';
import { HttpError } from './HttpError';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

const codesByStatus: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertDatabaseError({ code, constraint = '' }: DatabaseError): HttpError | null {
  if (code === FOREIGN_KEY_VIOLATION) {
    return new HttpError(404, 'not_found', `a referenced record does not exist (${constraint})`);
  }
  // The id is another company's, or is hidden from the actor. Which index reports that changes with a restore.
  if (code === UNIQUE_VIOLATION && /_(pkey|company_id_id_key)$/.test(constraint)) {
    return new HttpError(404, 'not_found', 'id does not belong to a record that the caller may read');
  }
  return null;
}

/** Returns null for an error that the request did not cause. */
function convertExpectedError(error: FastifyError | DatabaseError): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof DatabaseError) return convertDatabaseError(error);
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return null;
  return new HttpError(statusCode, codesByStatus[statusCode] ?? 'invalid_request', error.message);
}

export function sendError(reply: FastifyReply, { statusCode, headers, code, message }: HttpError): FastifyReply {
  const body: ErrorResponse = { error: { code, message } };
  return reply.status(statusCode).headers(headers).type('application/json').send(body);
}

export function registerErrorResponses(app: App, errorReporter: ErrorReporter): void {
  app.setNotFoundHandler((request, reply) =>
    sendError(reply, new HttpError(404, 'route_not_found', `no route matches this ${request.method} request`)),
  );

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (isDatabaseUnavailable(error)) {
      request.log.warn({ err: error }, 'database is unavailable');
      const headers = { 'retry-after': '5' };
      return sendError(reply, new HttpError(503, 'database_unavailable', 'database does not answer', headers));
    }

    const expectedError = convertExpectedError(error);
    if (expectedError) return sendError(reply, expectedError);

    // The reporter logs the error itself. The id is explicit because ingest requests share a logger that has none.
    request.log.error({ req: request, requestId: request.id }, 'request failed');
    errorReporter.reportError(error, { companyId: request.companyId });
    return sendError(reply, new HttpError(500, 'internal_error', `request ${request.id} failed on the server`));
  });
}
