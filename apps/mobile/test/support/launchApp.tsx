import { join } from 'node:path';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { TestUser } from '../../../server/test/support/fixtures';
import { DependenciesContext } from '../../src/ports/Dependencies';
import { createPhone, type Phone, startHeadlessApp } from './phones';

/** Renders the app's real routes on `phone`. One app is on screen at a time. */
export function launchApp(phone: Phone, initialUrl = '/') {
  renderRouter(join(__dirname, '../../src/app'), {
    initialUrl,
    wrapper: ({ children }) => <DependenciesContext value={phone}>{children}</DependenciesContext>,
  });
  // renderRouter turns on fake timers, which would stop the database and the network.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
}

export function restartApp(phone: Phone) {
  screen.unmount();
  launchApp(phone);
}

export function navigateTo(href: string) {
  act(() => router.navigate(href));
}

/** Launches the app on a phone where `user` is signed in and synced, and opens `href` over My Day. */
export async function launchSignedIn(user: TestUser, href = '/', phone = createPhone()) {
  const { session, sessionManager } = await startHeadlessApp(user, phone);
  sessionManager.stopBackgroundWork();
  await session.stopSession();

  launchApp(phone);
  await screen.findAllByRole('tab');
  if (href !== '/') navigateTo(href);
  return phone;
}
