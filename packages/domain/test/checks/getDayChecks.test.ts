import { expect, test } from 'vitest';
import { getDayChecks } from '../../src/checks/getDayChecks';

const DATE = '2026-05-12';
const assets = [
  { id: 'excavator', kind: 'machine', checklist_id: null },
  { id: 'van', kind: 'vehicle', checklist_id: null },
];
const job = { user_id: 'erik', asset_id: 'excavator', date: DATE, start_time: '07:00', end_time: '16:00' };
const nightJob = { ...job, start_time: '22:00', end_time: '06:00' };
const check = {
  user_id: 'erik',
  asset_id: 'excavator',
  date: DATE,
  submitted_at: '2026-05-12T04:50:00Z',
  results: [{ result: 'ok' }, { result: 'na' }],
};

function getChecks(jobs, checks) {
  return getDayChecks(DATE, { jobs, checks }, assets, 'Europe/Stockholm');
}

test('separates a check with a "Not OK" item from the passed ones', () => {
  const failedCheck = { ...check, results: [{ result: 'ok' }, { result: 'not_ok' }] };

  expect(getChecks([job], [check, failedCheck])).toEqual({
    failedChecks: [failedCheck],
    uncheckedJobs: [],
    passedChecks: [check],
  });
});

test("does not accept a colleague's check of the same machine", () => {
  expect(getChecks([job], [{ ...check, user_id: 'omar' }]).uncheckedJobs).toEqual([job]);
});

test('expects one check for two jobs of a user on one machine', () => {
  expect(getChecks([job, { ...job, start_time: '12:00' }], []).uncheckedJobs).toHaveLength(1);
});

test.each(['van', null])('expects no check for a job with asset_id %s', (asset_id) => {
  expect(getChecks([{ ...job, asset_id }], []).uncheckedJobs).toEqual([]);
});

test.each([
  ['after midnight', '2026-05-12T22:15:00Z'],
  ['in overtime, while My Day still asks for it', '2026-05-13T04:30:00Z'],
])("accepts a night shift's check made %s", (_description, submitted_at) => {
  const nightCheck = { ...check, date: '2026-05-13', submitted_at };

  expect(getChecks([nightJob], [nightCheck]).uncheckedJobs).toEqual([]);
});

test("does not accept the next evening's check for a night shift", () => {
  const nextEveningCheck = { ...check, date: '2026-05-13', submitted_at: '2026-05-13T19:55:00Z' };

  expect(getChecks([nightJob], [nextEveningCheck]).uncheckedJobs).toEqual([nightJob]);
});

test("does not accept the user's check of another asset", () => {
  expect(getChecks([job], [{ ...check, asset_id: 'van' }]).uncheckedJobs).toEqual([job]);
});

test('expects a check from each user of one machine', () => {
  expect(getChecks([job, { ...job, user_id: 'omar' }], []).uncheckedJobs).toHaveLength(2);
});

test("does not list the next day's checks", () => {
  expect(getChecks([], [{ ...check, date: '2026-05-13' }]).passedChecks).toEqual([]);
});
