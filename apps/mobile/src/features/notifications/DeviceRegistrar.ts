import { DeviceSchema } from '@groundworks/domain/notifications/schemas';
import { Mutex } from 'async-mutex';
import { isRequestFailure } from '../../api/errors';
import type { Dependencies } from '../../ports/Dependencies';
import type { UserSession } from '../../session/UserSession';
import { Backoff } from '../../sync/Backoff';

/** Keeps the server informed of this device's push token for as long as a session lasts. */
export class DeviceRegistrar {
  private readonly mutex = new Mutex();
  private readonly backoff: Backoff;
  private unsubscribeFunctions: (() => void)[] = [];
  private sentPushId: string | null = null;
  private isStopped = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly session: UserSession,
  ) {
    this.backoff = new Backoff(dependencies.clock, () => this.requestRegistration());
  }

  /** Does nothing after `stopRegistering`. */
  startRegistering(): void {
    if (this.isStopped) return;
    const { network, pushReceiver } = this.dependencies;
    this.unsubscribeFunctions = [
      pushReceiver.subscribeToTokenChanges(() => this.requestRegistration()),
      network.subscribeToConnectivity(() => this.requestRegistration()),
    ];
    this.requestRegistration();
  }

  stopRegistering(): void {
    this.isStopped = true;
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.backoff.resetDelay();
  }

  private requestRegistration(): void {
    this.mutex.runExclusive(() => this.registerDevice()).catch((error: unknown) => this.handleFailure(error));
  }

  private async registerDevice(): Promise<void> {
    if (this.isStopped) return;
    const device = await this.dependencies.pushReceiver.registerDevice();
    // A token that arrives after sign-out must not be taken from the next user.
    if (this.isStopped || device.push_id === this.sentPushId) return;

    await this.session.api.fetchJson({ method: 'PUT', path: '/me/device', body: device }, DeviceSchema);
    this.sentPushId = device.push_id;
    this.backoff.resetDelay();
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    // Without coverage, APNs and FCM are expected to fail too.
    const hasCoverage = this.session.sync.status.getState().isRealtimeConnected;
    if (hasCoverage && !isRequestFailure(error)) this.dependencies.errorReporter.reportError(error);
    this.backoff.scheduleRetry();
  }
}
