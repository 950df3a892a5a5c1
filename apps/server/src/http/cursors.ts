import * as v from 'valibot';
import { HttpError } from './HttpError';

export function encodeCursor(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Cursor>(schema: v.GenericSchema<unknown, Cursor>, cursor: string): Cursor {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), Buffer.from(cursor, 'base64url').toString());
  if (!result.success) {
    throw new HttpError(400, 'invalid_request', `cursor must come from an earlier response, received "${cursor}"`);
  }
  return result.output;
}
