import { expect, test } from 'vitest';
import { getCurrentJobs } from '../../src/my-day/getCurrentJobs';

test("does not take a night shift from two days ago for last night's", () => {
  const job = { date: '2026-05-10', start_time: '22:00', end_time: '06:00' };

  expect(getCurrentJobs([job], '2026-05-12', '05:00')).toEqual([]);
});
