import { expect, test } from 'vitest';
import { getUnreportedHours } from '../../src/work-book/getUnreportedHours';

function createJob(start_time: string, end_time: string, asset_id = 'excavator') {
  return { start_time, end_time, asset_id };
}

test.each([
  ['07:00', '16:00', 9],
  ['07:00', '14:20', 7.33],
  ['22:00', '05:30', 7.5],
])('counts %s to %s as %d hours', (startTime, endTime, hours) => {
  expect(getUnreportedHours([createJob(startTime, endTime)], [])).toEqual([{ asset_id: 'excavator', hours }]);
});

test('sums the jobs of each machine', () => {
  const jobs = [createJob('07:00', '09:00'), createJob('09:00', '12:00', 'loader'), createJob('13:00', '16:00')];

  expect(getUnreportedHours(jobs, [])).toEqual([
    { asset_id: 'excavator', hours: 5 },
    { asset_id: 'loader', hours: 3 },
  ]);
});

test('returns nothing once hours are reported', () => {
  expect(getUnreportedHours([createJob('07:00', '16:00')], [{ hours: 8 }])).toEqual([]);
});

test('does not take a line with only material for reported hours', () => {
  expect(getUnreportedHours([createJob('07:00', '16:00')], [{ hours: 0, quantity: 3 }])).toHaveLength(1);
});
