import { DAY_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import { startUserSession, updateUser } from '../../../server/test/support/fixtures';
import type { Step } from './startSimulation';

const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;

export function loseCoverage({ app }: Step) {
  app.phone.network.setOnline(false);
}

export function regainCoverage({ app }: Step) {
  app.phone.network.setOnline(true);
}

export function switchApp({ app, random }: Step) {
  app.phone.appLifecycle.setForeground(random.drawBoolean(75));
}

export function restartApp({ app }: Step) {
  return app.restartApp();
}

/** Long enough that the requests in flight time out. */
export function advanceClock({ app }: Step) {
  app.phone.clock.advanceTime(2 * MINUTE_MS);
}

export function skewClock({ app, random }: Step) {
  app.phone.clock.timeMs = Date.now() + random.drawInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS;
}

export function deliverLateRequests({ app }: Step) {
  return app.faultInjector.deliverLateRequests(3);
}

export function expireAccessToken({ app }: Step) {
  app.faultInjector.expireAccessToken(app.session.api.getAccessToken());
}

/** The previous session's requests may still be in flight. */
export async function signOutAndIn({ app }: Step) {
  await app.sessionManager.signOut();
  await app.ensureSignedIn();
}

export async function forceSignOut({ admin, app }: Step) {
  const adminSession = await startUserSession(admin.email);
  await updateUser(adminSession, app.user, { is_active: false });
  await updateUser(adminSession, app.user, { is_active: true });
}

export async function changeRole({ admin, app }: Step) {
  app.user.role = app.user.role === 'foreman' ? 'operator' : 'foreman';
  await updateUser(await startUserSession(admin.email), app.user, {});
}
