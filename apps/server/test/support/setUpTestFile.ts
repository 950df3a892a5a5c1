import { afterAll, afterEach, expect } from 'vitest';
import { clock, errorReporter, mailer, testServer } from './testServer';

// A test that expects a report takes it out of `errorReporter.reports`.
afterEach(() => {
  clock.resetTime();
  mailer.isUnavailable = false;
  expect(errorReporter.reports.splice(0)).toEqual([]);
});

afterAll(() => testServer.stopServer());
