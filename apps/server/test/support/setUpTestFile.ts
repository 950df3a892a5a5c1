import { afterAll, afterEach, expect, vi } from 'vitest';
import { clock, errorReporter, mailer, testServer } from './testServer';

// A test that expects a report takes it out of `errorReporter.reports`.
afterEach(() => {
  clock.resetTime();
  mailer.isUnavailable = false;
  expect(errorReporter.reports.splice(0)).toEqual([]);
});

afterAll(async () => {
  // The worker's next file then evaluates our modules again, and shares only the packages in node_modules.
  vi.resetModules();
  await testServer.stopServer();
});
