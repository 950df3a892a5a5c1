import { onTestFinished, vi } from 'vitest';

/** Sends the current test's later requests to this server. */
export function selectServer({ url }: { url: string }) {
  vi.stubEnv('TEST_SERVER_URL', url);
  onTestFinished(() => vi.unstubAllEnvs());
}
