import * as v from 'valibot';
import type { App } from './App';
import { HttpError } from './HttpError';

const MAX_MESSAGE_LENGTH = 300;

export function createValidationError(requestPart: string, issue: v.BaseIssue<unknown>): HttpError {
  const message = `${v.getDotPath(issue) ?? requestPart}: ${issue.message}`;
  return new HttpError(400, 'invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
}

export function registerValidation(app: App): void {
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
