import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import type { SecureStore } from '../ports/SecureStore';

const STORAGE_KEY = 'credentials';

const StoredSessionSchema = v.object({
  user_id: v.string(),
  access_token: v.string(),
  refresh_token: v.string(),
  /** By the device's clock. */
  issued_at: v.string(),
});
export type StoredSession = v.InferOutput<typeof StoredSessionSchema>;

const CredentialsSchema = v.object({
  session: v.nullable(StoredSessionSchema),
  /** Refresh tokens whose sign-out has not reached the server yet. */
  signed_out_tokens: v.array(v.string()),
});
type Credentials = v.InferOutput<typeof CredentialsSchema>;

/** Keeps the tokens in one secure store item, so that a sign-out is a single atomic write. */
export class CredentialStore {
  private readonly mutex = new Mutex();

  constructor(private readonly secureStore: SecureStore) {}

  async readCredentials(): Promise<Credentials> {
    const json = await this.secureStore.getItem(STORAGE_KEY);
    return json === null ? { session: null, signed_out_tokens: [] } : v.parse(CredentialsSchema, JSON.parse(json));
  }

  saveSession(session: StoredSession): Promise<void> {
    return this.updateCredentials((credentials) => ({ ...credentials, session }));
  }

  markSessionSignedOut(): Promise<void> {
    return this.updateCredentials(({ session, signed_out_tokens }) => ({
      session: null,
      signed_out_tokens: session ? [...signed_out_tokens, session.refresh_token] : signed_out_tokens,
    }));
  }

  removeSignedOutToken(refreshToken: string): Promise<void> {
    return this.updateCredentials(({ session, signed_out_tokens }) => ({
      session,
      signed_out_tokens: signed_out_tokens.filter((token) => token !== refreshToken),
    }));
  }

  private updateCredentials(getNextCredentials: (credentials: Credentials) => Credentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const credentials = getNextCredentials(await this.readCredentials());
      await this.secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
    });
  }
}
