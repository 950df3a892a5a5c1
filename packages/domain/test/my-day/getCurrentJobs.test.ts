import { expect, test } from 'vitest';
import { getCurrentJobs } from '../../src/my-day/getCurrentJobs';

const today = '2026-05-12';
const dayShift = { date: today, start_time: '07:00', end_time: '16:00' };
const lastNightsShift = { date: '2026-05-11', start_time: '22:00', end_time: '06:00' };

test("keeps last night's shift after midnight, before today's jobs", () => {
  expect(getCurrentJobs([dayShift, lastNightsShift], today, '02:00')).toEqual([lastNightsShift, dayShift]);
});

test("drops last night's shift at noon", () => {
  expect(getCurrentJobs([lastNightsShift], today, '12:00')).toEqual([]);
});

test("leaves out yesterday's day shift", () => {
  expect(getCurrentJobs([{ ...dayShift, date: '2026-05-11' }], today, '02:00')).toEqual([]);
});

test('leaves out a night shift from two days ago', () => {
  expect(getCurrentJobs([{ ...lastNightsShift, date: '2026-05-10' }], today, '05:00')).toEqual([]);
});

test("keeps last night's shift after noon while it runs", () => {
  const longShift = { ...lastNightsShift, end_time: '13:00' };

  expect(getCurrentJobs([longShift], today, '12:30')).toEqual([longShift]);
});
