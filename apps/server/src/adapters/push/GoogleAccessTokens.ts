import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import * as v from 'valibot';
import { PUSH_TIMEOUT_MS } from './PushChannel';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEWAL_MARGIN_SECONDS = 300;

const TokenResponseSchema = v.object({ access_token: v.string(), expires_in: v.number() });

export interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: KeyObject;
  token_uri: string;
}

/** Exchanges a service account's signed assertion for an OAuth token, and reuses it until shortly before it expires. */
export class GoogleAccessTokens {
  private token: { value: string; renewalTimeMs: number } | null = null;

  constructor(private readonly serviceAccount: ServiceAccount) {}

  async getAccessToken(): Promise<string> {
    if (this.token && Date.now() < this.token.renewalTimeMs) return this.token.value;

    const { client_email, private_key, token_uri } = this.serviceAccount;
    const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(client_email)
      .setAudience(token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(private_key);
    const response = await fetch(token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`OAuth token request answered ${response.status}: ${await response.text()}`);

    const { access_token, expires_in } = v.parse(TokenResponseSchema, await response.json());
    this.token = { value: access_token, renewalTimeMs: Date.now() + (expires_in - RENEWAL_MARGIN_SECONDS) * 1000 };
    return access_token;
  }

  discardAccessToken(): void {
    this.token = null;
  }
}
