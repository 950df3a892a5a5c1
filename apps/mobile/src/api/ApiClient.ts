import { SessionSchema } from '@groundworks/domain/auth/schemas';
import type * as v from 'valibot';
import { ApiError } from './errors';
import type { ApiRequest, HttpClient } from './HttpClient';

export interface Tokens {
  access_token: string;
  refresh_token: string;
}

interface TokenHandlers {
  storeTokens: (tokens: Tokens) => Promise<void>;
  onRefreshRefused: () => void;
  /** The server has refused a request because it holds this user's deletion request. */
  onDeletionConfirmed: () => void;
}

/** Sends one user's requests, and renews the access token when the server refuses it. */
export class ApiClient {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly http: HttpClient,
    private tokens: Tokens,
    private readonly handlers: TokenHandlers,
  ) {}

  getUrl(path: string): string {
    return this.http.getUrl(path);
  }

  getAccessToken(): string {
    return this.tokens.access_token;
  }

  fetchJson<Result>(request: ApiRequest, schema: v.GenericSchema<unknown, Result>): Promise<Result> {
    return this.sendAuthorized((accessToken) => this.http.fetchJson(request, schema, accessToken));
  }

  /** Repeats `sendRequest` once, with a new token, when it throws an `ApiError` with status 401. */
  async sendAuthorized<Result>(sendRequest: (accessToken: string) => Promise<Result>): Promise<Result> {
    const accessToken = this.getAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      if (error.code === 'deletion_requested') {
        this.handlers.onDeletionConfirmed();
        throw error;
      }
    }

    // Another request may have replaced the token already, or may be doing so.
    if (accessToken === this.getAccessToken()) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => (this.pendingRefresh = null));
      await this.pendingRefresh;
    }
    return sendRequest(this.getAccessToken());
  }

  private async refreshTokens(): Promise<void> {
    try {
      const body = { refresh_token: this.tokens.refresh_token };
      const session = await this.http.fetchJson({ method: 'POST', path: '/auth/refresh', body }, SessionSchema);
      const tokens = { access_token: session.access_token, refresh_token: session.refresh_token };
      // Stored before use: using the new refresh token invalidates the stored one.
      await this.handlers.storeTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invalid_refresh_token') this.handlers.onRefreshRefused();
      throw error;
    }
  }
}
