import { expect, test } from 'vitest';
import { findNearestJob } from '../../src/trips/findNearestJob';

const jobs = [
  { id: 'night', date: '2026-05-11', start_time: '22:00', end_time: '04:00' },
  { id: 'morning', date: '2026-05-12', start_time: '07:00', end_time: '12:00' },
  { id: 'afternoon', date: '2026-05-12', start_time: '12:00', end_time: '16:00' },
];

test.each([
  ['2026-05-12T01:30:00+02:00', 'night'],
  ['2026-05-12T06:20:00+02:00', 'morning'],
  ['2026-05-12T11:50:00+02:00', 'morning'],
  ['2026-05-12T12:00:00+02:00', 'afternoon'],
  ['2026-05-12T23:00:00+02:00', 'afternoon'],
  ['2026-05-13T00:10:00+02:00', undefined],
])('at %s finds the job %s', (timestamp, expectedId) => {
  expect(findNearestJob(jobs, timestamp, 'Europe/Stockholm')?.id).toBe(expectedId);
});
