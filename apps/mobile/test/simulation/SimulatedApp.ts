import type { TestUser } from '../../../server/test/support/fixtures';
import { isRequestFailure } from '../../src/api/errors';
import type { SessionManager } from '../../src/session/SessionManager';
import type { UserSession } from '../../src/session/UserSession';
import { FakeClock } from '../support/FakeClock';
import { createPhone, type Phone, startHeadlessApp, startSessionManager } from '../support/phones';
import type { FaultInjector } from './FaultInjector';

/** Moves only when told to, so that the model knows the time of each edit. */
class FrozenClock extends FakeClock {
  timeMs = Date.now();

  override getCurrentTime() {
    return new Date(this.timeMs);
  }

  override advanceTime(durationMs: number) {
    this.timeMs += durationMs;
    super.advanceTime(durationMs);
  }
}

/** The ports of one process. After `killSignal`, its writes never complete, whatever it was in the middle of. */
function createProcessPorts(phone: Phone, killSignal: AbortSignal): Phone {
  return {
    ...phone,
    databaseDriver: {
      createAdapter(options) {
        const adapter = phone.databaseDriver.createAdapter(options);
        const runBatch = adapter.batch.bind(adapter);
        adapter.batch = (operations, callback) => killSignal.aborted || runBatch(operations, callback);
        return adapter;
      },
    },
    secureStore: {
      getItem: phone.secureStore.getItem,
      setItem: (key, value) => (killSignal.aborted ? new Promise(() => {}) : phone.secureStore.setItem(key, value)),
    },
  };
}

/** Returns false when the request failed in a way that the app shows to the user. */
export async function attemptRequest(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (!isRequestFailure(error)) throw error;
    return false;
  }
}

/** One user's phone, across restarts and sign-ins. */
export class SimulatedApp {
  readonly phone = { ...createPhone(), clock: new FrozenClock() };
  faultInjector: FaultInjector;
  sessionManager: SessionManager;
  /** The latest session. It may have ended, as it may under an open form. */
  session: UserSession;
  private killController = new AbortController();

  constructor(readonly user: TestUser) {}

  async startApp() {
    const app = await startHeadlessApp(this.user, createProcessPorts(this.phone, this.killController.signal));
    this.sessionManager = app.sessionManager;
    this.session = app.session;
  }

  async restartApp() {
    this.killController.abort();
    this.sessionManager.stopBackgroundWork();
    this.killController = new AbortController();
    this.sessionManager = await startSessionManager(createProcessPorts(this.phone, this.killController.signal));
    this.updateSession();
  }

  isSignedIn() {
    return this.sessionManager.state.getState().session !== null;
  }

  /** The user finds coverage, and tries until it works. */
  async ensureSignedIn() {
    while (!this.isSignedIn()) {
      this.phone.network.setOnline(true);
      await attemptRequest(this.sessionManager.signIn({ email: this.user.email, password: this.user.password }));
    }
    this.updateSession();
  }

  private updateSession() {
    this.session = this.sessionManager.state.getState().session ?? this.session;
  }
}
