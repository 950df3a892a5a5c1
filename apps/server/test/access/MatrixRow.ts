import type { TestUser } from '../support/fixtures';
import type { PopulatedCompany } from './createPopulatedCompany';
import type { Policy } from './policies';

/** The values are not encoded yet, so that a test can replace any one of them. */
export interface RequestParts {
  params?: object;
  /** An object among the values is sent as a cursor. */
  query?: object;
  /** An object among the values is sent as tus metadata. */
  headers?: object;
  body?: unknown;
  /** Sent as a CSV file with a header and one row. */
  csvRow?: object;
  /** Sent as the body, unchanged. */
  content?: Uint8Array | string;
  /** Replaces the caller's token. */
  accessToken?: string;
}

export interface MatrixRow {
  /** The method and the URL pattern, then optionally a note in parentheses. */
  name: string;
  policy: Policy;
  /** The default is 200. */
  successStatus?: number;
  /** For a route that also answers 200 when it stores nothing. */
  successBody?: object;
  /** Returns a valid request. It runs once for each request, so it can create the record that a request uses up. */
  createRequest?: (company: PopulatedCompany, caller: Partial<TestUser>) => RequestParts | Promise<RequestParts>;
}
