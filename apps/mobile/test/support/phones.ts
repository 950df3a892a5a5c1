import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestUser } from '../../../server/test/support/fixtures';
import { SessionManager } from '../../src/session/SessionManager';
import { createFakePorts } from './createFakePorts';

export type Phone = ReturnType<typeof createFakePorts>;

const rootDirectory = mkdtempSync(join(tmpdir(), 'groundworks-'));
const phones: Phone[] = [];
const sessionManagers: SessionManager[] = [];

// A test that expects an error report calls `phone.errorReporter.reportError.mockClear()`.
afterEach(() => {
  sessionManagers.splice(0).forEach((sessionManager) => sessionManager.stopBackgroundWork());
  phones.forEach((phone) => phone.network.stopResponding());
  expect(phones.splice(0).flatMap((phone) => phone.errorReporter.reportError.mock.calls)).toEqual([]);
});

afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

/** Returns a phone with the app freshly installed. Its storage lasts across app restarts. */
export function createPhone() {
  const phone = createFakePorts(mkdtempSync(join(rootDirectory, 'phone-')));
  phones.push(phone);
  return phone;
}

/** Starts the app without its screens: the real session, database and sync engine. */
export async function startSessionManager(phone: Phone) {
  const sessionManager = new SessionManager(phone);
  sessionManagers.push(sessionManager);
  await sessionManager.restoreSession();
  sessionManager.startNetworking();
  return sessionManager;
}

/** Signs in without screens, and waits for the first pull. */
export async function startHeadlessApp(user: TestUser, phone = createPhone()) {
  const sessionManager = await startSessionManager(phone);
  await sessionManager.signIn({ email: user.email, password: user.password });
  const { session } = sessionManager.state.getState();
  await session.sync.runner.requestPull();
  return { phone, session, sessionManager };
}
