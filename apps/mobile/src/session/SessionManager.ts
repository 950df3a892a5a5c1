import {
  REFRESH_TOKEN_LIFETIME_DAYS,
  SessionSchema,
  type SetPasswordInput,
  type SignInInput,
} from '@groundworks/domain/auth/schemas';
import { DAY_MS } from '@groundworks/domain/common/dates';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { ApiClient, type Tokens } from '../api/ApiClient';
import { HttpClient, NoContentSchema } from '../api/HttpClient';
import { type LocalDatabase, openDatabase } from '../database/openDatabase';
import { queryRecord } from '../database/queryRecords';
import { createUpsert } from '../database/writeChanges';
import type { Dependencies } from '../ports/Dependencies';
import { storeServerChanges } from '../sync/storeServerChanges';
import { CredentialStore, type StoredSession } from './CredentialStore';
import { SignOutSender } from './SignOutSender';
import { UserSession } from './UserSession';

interface SessionState {
  isRestoring: boolean;
  session: UserSession | null;
  /** True when the last session ended without the user asking for it. */
  hasExpired: boolean;
}

/** Signs users in and out. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ isRestoring: true, session: null, hasExpired: false }));
  private readonly http: HttpClient;
  private readonly credentials: CredentialStore;
  private readonly signOutSender: SignOutSender;
  // WatermelonDB cannot close a database, and two instances on one file would not share their write queue.
  private readonly databasesByUserId = new Map<string, LocalDatabase>();
  private readonly erasureMutex = new Mutex();
  private isStopped = false;
  private isNetworkingStarted = false;

  constructor(private readonly dependencies: Dependencies) {
    this.http = new HttpClient(dependencies);
    this.credentials = new CredentialStore(dependencies.secureStore);
    this.signOutSender = new SignOutSender(dependencies, this.http, this.credentials);
  }

  /** Resumes the stored session, without the network. */
  async restoreSession(): Promise<void> {
    this.isStopped = false;
    const { session } = await this.credentials.readCredentials();
    if (session && (await this.isResumable(session))) await this.openSession(session.user_id, session);
    else if (session) await this.endSession({ hasExpired: true });
    this.state.setState({ isRestoring: false });
  }

  /** The app makes no request of its own before this call, which follows the first render. A repeat does nothing. */
  startNetworking(): void {
    if (this.isNetworkingStarted) return;
    this.isNetworkingStarted = true;
    this.signOutSender.startSending();
    this.state.getState().session?.startNetworking();
  }

  /** Stops all background work and keeps the stored session, as when the process ends. */
  stopBackgroundWork(): void {
    this.isStopped = true;
    this.signOutSender.stopSending();
    void this.state.getState().session?.stopSession();
  }

  signIn(input: SignInInput): Promise<void> {
    return this.authenticateUser('/auth/sign-in', input);
  }

  setPassword(input: SetPasswordInput): Promise<void> {
    return this.authenticateUser('/auth/set-password', input);
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.http.fetchJson(
      { method: 'POST', path: '/auth/request-password-reset', body: { email } },
      NoContentSchema,
    );
  }

  /** The user's database stays on the phone, with everything that is queued. */
  signOut(): Promise<void> {
    return this.endSession({ hasExpired: false });
  }

  /** Asks the server to delete the user's data, signs out, and erases what the phone stores for the user. */
  async requestDeletion(session: UserSession): Promise<void> {
    await session.api.fetchJson({ method: 'POST', path: '/me/deletion-request' }, NoContentSchema);
    await this.eraseSession(session);
  }

  /** A response can arrive after its session has ended, and must not affect the next user's. */
  private isCurrent(session: UserSession): boolean {
    return !this.isStopped && this.state.getState().session === session;
  }

  /** Runs only when the server has confirmed the deletion request. Several responses may do that at once. */
  private eraseSession(session: UserSession): Promise<void> {
    return this.erasureMutex.runExclusive(async () => {
      if (this.isCurrent(session)) await this.endSession({ hasExpired: false });
      await session.eraseLocalData();
    });
  }

  private getDatabase(userId: string): LocalDatabase {
    const database = this.databasesByUserId.get(userId) ?? openDatabase(this.dependencies.databaseDriver, userId);
    this.databasesByUserId.set(userId, database);
    return database;
  }

  private async isResumable({ user_id, issued_at }: StoredSession): Promise<boolean> {
    const ageMs = this.dependencies.clock.getCurrentTime().getTime() - Date.parse(issued_at);
    if (ageMs >= REFRESH_TOKEN_LIFETIME_DAYS * DAY_MS) return false;
    // The iOS keychain outlives an uninstall, and the database doesn't.
    return (await queryRecord(this.getDatabase(user_id), 'users', user_id)) !== null;
  }

  private storeTokens(userId: string, { access_token, refresh_token }: Tokens): Promise<void> {
    const issued_at = this.dependencies.clock.getCurrentTime().toISOString();
    return this.credentials.saveSession({ user_id: userId, access_token, refresh_token, issued_at });
  }

  private async authenticateUser(path: string, body: object): Promise<void> {
    const { user, company, ...tokens } = await this.http.fetchJson({ method: 'POST', path, body }, SessionSchema);
    await storeServerChanges(this.getDatabase(user.id), [
      createUpsert('users', user),
      createUpsert('companies', company),
    ]);
    await this.storeTokens(user.id, tokens);
    await this.openSession(user.id, tokens);
  }

  private async openSession(userId: string, tokens: Tokens): Promise<void> {
    const reportError = (error: unknown): void => this.dependencies.errorReporter.reportError(error);
    const api = new ApiClient(this.http, tokens, {
      storeTokens: async (nextTokens) => {
        if (this.isCurrent(session)) await this.storeTokens(userId, nextTokens);
      },
      onRefreshRefused: () => {
        if (this.isCurrent(session)) this.endSession({ hasExpired: true }).catch(reportError);
      },
      // Not awaited: erasure waits for the sync cycle, which may be the caller.
      onDeletionConfirmed: () => void this.eraseSession(session).catch(reportError),
    });
    const session: UserSession = new UserSession(this.dependencies, userId, this.getDatabase(userId), api);
    await session.startSession();
    if (this.isStopped) return session.stopSession();
    this.state.setState({ session, hasExpired: false });
    if (this.isNetworkingStarted) session.startNetworking();
  }

  private async endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    void this.state.getState().session?.stopSession();
    this.state.setState({ session: null, hasExpired });
    await this.credentials.markSessionSignedOut();
    if (this.isNetworkingStarted) void this.signOutSender.sendSignOuts();
  }
}
