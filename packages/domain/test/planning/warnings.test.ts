import { expect, test } from 'vitest';
import { getAssetWarnings, getProjectWarnings, getUserWarnings, sortBySeverity } from '../../src/planning/warnings';

const user = { id: 'erik', name: 'Erik', is_active: true };
const asset = { id: 'truck', name: 'Truck 2', is_active: true, out_of_service: false, inspection_due_date: null };
const project = { id: 'sewer', name: 'Sewer', status: 'active', utility_locate_expiry_date: null };

/** `text` is a day of May 2027 and two times, such as `12 07:00-16:00`. */
function createJob(text, overrides = {}) {
  const [day, start_time, end_time] = text.split(/[ -]/);
  return {
    id: 'job',
    date: `2027-05-${day}`,
    start_time,
    end_time,
    user_id: user.id,
    asset_id: asset.id,
    ...overrides,
  };
}

function getKinds(warnings) {
  return warnings.map((warning) => warning.kind);
}

test.each([
  ['12 07:00-16:00', '12 07:00-16:00', ['booked']],
  ['12 07:00-12:00', '12 10:00-16:00', ['booked']],
  ['12 07:00-16:00', '12 09:00-10:00', ['booked']],
  ['12 07:00-12:00', '12 12:00-16:00', []],
  ['12 07:00-16:00', '13 07:00-16:00', []],
  ['12 22:00-06:00', '12 23:00-23:30', ['booked']],
  ['12 22:00-06:00', '13 05:00-14:00', ['booked']],
  ['12 22:00-06:00', '13 06:00-14:00', []],
  ['12 22:00-06:00', '12 05:00-14:00', []],
  ['12 22:00-06:00', '13 22:00-06:00', []],
  ['12 16:00-00:00', '13 00:00-08:00', []],
])('gives a person with %s and %s the warnings %j, on both jobs', (firstText, secondText, expectedKinds) => {
  const jobs = [createJob(firstText, { id: 'first' }), createJob(secondText, { id: 'second' })];

  expect(jobs.map((job) => getKinds(getUserWarnings(user, job, jobs)))).toEqual([expectedKinds, expectedKinds]);
});

test("ignores a colleague's job at the same time", () => {
  const otherJob = createJob('12 07:00-16:00', { id: 'other', user_id: 'omar' });

  expect(getUserWarnings(user, createJob('12 07:00-16:00'), [otherJob])).toEqual([]);
});

test('names the shift for which an asset is already booked', () => {
  const otherJob = createJob('12 07:00-12:00', { id: 'other', user_id: 'omar' });

  expect(getAssetWarnings(asset, createJob('12 10:00-16:00'), [otherJob])).toEqual([
    { kind: 'booked', name: 'Truck 2', otherShift: otherJob },
  ]);
});

test('warns about a deactivated person', () => {
  expect(getKinds(getUserWarnings({ ...user, is_active: false }, createJob('12 07:00-16:00'), []))).toEqual([
    'deactivated',
  ]);
});

test.each([
  [{ out_of_service: true }, '12 07:00-16:00', ['out_of_service']],
  [{ is_active: false }, '12 07:00-16:00', ['deactivated']],
  [{ inspection_due_date: '2027-05-11' }, '12 07:00-16:00', ['inspection_overdue']],
  [{ inspection_due_date: '2027-05-12' }, '12 07:00-16:00', []],
  [{ inspection_due_date: '2027-05-12' }, '12 22:00-06:00', ['inspection_overdue']],
  [{ inspection_due_date: '2027-05-12' }, '12 16:00-00:00', []],
])('gives an asset with %j on %s the warnings %j', (fields, shiftText, expectedKinds) => {
  expect(getKinds(getAssetWarnings({ ...asset, ...fields }, createJob(shiftText), []))).toEqual(expectedKinds);
});

test.each([
  [{ status: 'closed' }, '12 07:00-16:00', ['project_closed']],
  [{ utility_locate_expiry_date: '2027-05-11' }, '12 07:00-16:00', ['utility_marking_expired']],
  [{ utility_locate_expiry_date: '2027-05-12' }, '12 07:00-16:00', []],
  [{ utility_locate_expiry_date: '2027-05-12' }, '12 22:00-06:00', ['utility_marking_expired']],
])('gives a project with %j on %s the warnings %j', (fields, shiftText, expectedKinds) => {
  expect(getKinds(getProjectWarnings({ ...project, ...fields }, createJob(shiftText)))).toEqual(expectedKinds);
});

test('sorts safety warnings before double bookings', () => {
  const warnings = [{ kind: 'booked' }, { kind: 'inspection_overdue' }, { kind: 'out_of_service' }];

  expect(getKinds(sortBySeverity(warnings))).toEqual(['out_of_service', 'inspection_overdue', 'booked']);
});
