import { expect, test } from 'vitest';
import { findActiveJob } from '../../src/my-day/findActiveJob';

const TODAY = '2026-05-12';
const morningJob = { date: TODAY, start_time: '07:00', end_time: '11:00' };
const afternoonJob = { date: TODAY, start_time: '12:00', end_time: '16:00' };

test.each([
  ['06:30', morningJob],
  ['11:30', morningJob],
  ['12:00', afternoonJob],
  ['18:00', afternoonJob],
])('at %s, returns the job %o', (time, expectedJob) => {
  expect(findActiveJob([afternoonJob, morningJob], TODAY, time)).toBe(expectedJob);
});

test("returns last night's shift while it runs", () => {
  const nightJob = { date: '2026-05-11', start_time: '22:00', end_time: '06:00' };

  expect(findActiveJob([nightJob, afternoonJob], TODAY, '03:00')).toBe(nightJob);
});

test("ignores yesterday's day shift", () => {
  expect(findActiveJob([{ ...morningJob, date: '2026-05-11' }], TODAY, '08:00')).toBeNull();
});
