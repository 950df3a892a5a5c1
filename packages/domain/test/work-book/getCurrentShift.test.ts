import { expect, test } from 'vitest';
import { getCurrentShift } from '../../src/work-book/getCurrentShift';

const TODAY = '2026-05-12';
const jobs = [
  { date: '2026-05-11', start_time: '22:00', end_time: '04:00', asset_id: 'night-truck' },
  { date: TODAY, start_time: '15:00', end_time: '18:00', asset_id: 'dumper' },
  { date: TODAY, start_time: '12:00', end_time: '15:00', asset_id: 'truck' },
];

test.each([
  ['02:00', '2026-05-11', 'night-truck'],
  ['11:30', TODAY, 'truck'],
  ['15:00', TODAY, 'dumper'],
  ['19:00', TODAY, 'dumper'],
])('puts work at %s on %s with the %s', (time, date, assetId) => {
  expect(getCurrentShift(jobs, TODAY, time)).toEqual({ date, asset_id: assetId });
});

test('puts work without a job on today', () => {
  expect(getCurrentShift([], TODAY, '02:00')).toEqual({ date: TODAY, asset_id: null });
});

test("puts no work on yesterday's day shift", () => {
  const dayShift = { date: '2026-05-11', start_time: '07:00', end_time: '16:00', asset_id: 'truck' };

  expect(getCurrentShift([dayShift], TODAY, '08:00')).toEqual({ date: TODAY, asset_id: null });
});
