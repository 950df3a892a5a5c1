import { waitFor } from '@testing-library/react-native';
import type { TestUser } from '../../../server/test/support/fixtures';
import { createPhone, startHeadlessApp } from './phones';

/** Also waits for the pull that a new socket starts. */
export async function startConnectedApp(user: TestUser) {
  const app = await startHeadlessApp(user);
  await waitFor(() => expect(app.session.sync.status.getState().isRealtimeConnected).toBe(true));
  await app.session.sync.runner.requestFlush();
  return app;
}

/** Without a socket, nothing syncs unless the test causes it. */
export function startAppWithoutSocket(user: TestUser) {
  const phone = createPhone();
  phone.network.setSocketsBlocked(true);
  return startHeadlessApp(user, phone);
}
