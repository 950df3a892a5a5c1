import { isRequestFailure } from '../api/errors';
import { type HttpClient, NoContentSchema } from '../api/HttpClient';
import type { Dependencies } from '../ports/Dependencies';
import { Backoff } from '../sync/Backoff';
import type { CredentialStore } from './CredentialStore';

/** Delivers sign-outs to the server, including those made offline, whoever is signed in by then. */
export class SignOutSender {
  private readonly backoff: Backoff;
  private unsubscribeFromConnectivity: (() => void) | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly http: HttpClient,
    private readonly credentials: CredentialStore,
  ) {
    this.backoff = new Backoff(dependencies.clock, () => void this.sendSignOuts());
  }

  startSending(): void {
    this.unsubscribeFromConnectivity = this.dependencies.network.subscribeToConnectivity(
      () => void this.sendSignOuts(),
    );
    void this.sendSignOuts();
  }

  stopSending(): void {
    this.unsubscribeFromConnectivity?.();
    this.unsubscribeFromConnectivity = null;
    this.backoff.resetDelay();
  }

  async sendSignOuts(): Promise<void> {
    try {
      const { signed_out_tokens } = await this.credentials.readCredentials();
      for (const refresh_token of signed_out_tokens) {
        await this.http.fetchJson({ method: 'POST', path: '/auth/sign-out', body: { refresh_token } }, NoContentSchema);
        await this.credentials.removeSignedOutToken(refresh_token);
      }
      this.backoff.resetDelay();
    } catch (error) {
      if (!isRequestFailure(error)) this.dependencies.errorReporter.reportError(error);
      if (this.unsubscribeFromConnectivity) this.backoff.scheduleRetry();
    }
  }
}
