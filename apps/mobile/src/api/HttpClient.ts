import { ErrorResponseSchema } from '@groundworks/domain/common/errors';
import * as v from 'valibot';
import type { Dependencies } from '../ports/Dependencies';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

/** The response schema of a route that answers 204. */
export const NoContentSchema = v.undefined();

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
}

export interface TextResponse {
  status: number;
  text: string;
}

function parseBody<Result>({ status, text }: TextResponse, schema: v.GenericSchema<unknown, Result>): Result {
  const result =
    status === 204 ? v.safeParse(schema, undefined) : v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (!result.success) throw new NetworkError(`response with status ${status} does not have the expected body`);
  return result.output;
}

/** Only a body in our error format counts as the server's refusal. */
export function parseResponse<Result>(response: TextResponse, schema: v.GenericSchema<unknown, Result>): Result {
  if (response.status < 300) return parseBody(response, schema);
  const { error } = parseBody(response, ErrorResponseSchema);
  throw new ApiError(response.status, error.code, error.message);
}

/** Sends JSON requests. Every failure is an `ApiError` or a `NetworkError`. */
export class HttpClient {
  constructor(private readonly dependencies: Pick<Dependencies, 'serverUrl' | 'network' | 'clock'>) {}

  getUrl(path: string): string {
    return this.dependencies.serverUrl.replace(/\/$/, '') + path;
  }

  async fetchJson<Result>(
    request: ApiRequest,
    schema: v.GenericSchema<unknown, Result>,
    accessToken?: string,
  ): Promise<Result> {
    return parseResponse(await this.fetchText(request, accessToken), schema);
  }

  private async fetchText({ method, path, body }: ApiRequest, accessToken?: string): Promise<TextResponse> {
    const { network, clock } = this.dependencies;
    const headers: Record<string, string> = {};
    if (accessToken !== undefined) headers.authorization = `Bearer ${accessToken}`;
    if (body !== undefined) headers['content-type'] = 'application/json';

    const controller = new AbortController();
    const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, () => controller.abort());
    try {
      const options = { method, headers, body: JSON.stringify(body), signal: controller.signal };
      const response = await network.sendRequest(this.getUrl(path), options);
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new NetworkError(`${method} ${path} received no response`, { cause });
    } finally {
      cancelTimeout();
    }
  }
}
