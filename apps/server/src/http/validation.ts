import * as v from 'valibot';
import type { App } from './App';
import { HttpError } from './HttpError';

const MAX_MESSAGE_LENGTH = 300;

export function createValidationError(requestPart: string, issue: v.BaseIssue<unknown>): HttpError {
  const message = `${v.getDotPath(issue) ?? requestPart}: ${issue.message}`;
  return new HttpError(400, 'invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
}

export function registerValidation(app: App): void {
  // Many HTTP clients send this content type with every request, also one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, onParsed) => {
    if (body === '') onParsed(null);
    else void parseJson(request, body, onParsed);
  });
  app.setValidatorCompiler<v.GenericSchema>(({ schema, httpPart = 'request' }) => (input: unknown) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    return result.success ? { value: result.output } : { error: createValidationError(httpPart, result.issues[0]) };
  });

  // Parsing drops every column that the response schema doesn't name.
  app.setSerializerCompiler<v.GenericSchema>(
    ({ schema }) =>
      (data: unknown) =>
        JSON.stringify(v.parse(schema, data)),
  );
}
