import { expect, test } from 'vitest';
import { getTodos } from '../../src/my-day/getTodos';

const date = '2026-05-12';
const job = { project_id: 'sewer', asset_id: 'excavator', date };
const assets = [
  { id: 'excavator', kind: 'machine', checklist_id: null },
  { id: 'truck', kind: 'vehicle', checklist_id: 'truck-checklist' },
  { id: 'van', kind: 'vehicle', checklist_id: null },
];

function getTodoKinds(overrides, earlierJobs = []) {
  const noRecords = { checks: [], workLines: [], unconfirmedTrips: [], unassignedTrips: [], diaryEntries: [] };
  return getTodos({ ...noRecords, jobs: [job], ...overrides }, assets, earlierJobs).map((todo) => todo.kind);
}

test('lists each to-do once for two jobs on the same project and machine', () => {
  expect(getTodoKinds({ jobs: [job, job] })).toEqual(['check_missing', 'diary_missing', 'hours_missing']);
});

test('requires a check of a vehicle that has a checklist', () => {
  expect(getTodoKinds({ jobs: [{ ...job, asset_id: 'truck' }] })).toContain('check_missing');
});

test('requires no check of a vehicle without a checklist', () => {
  expect(getTodoKinds({ jobs: [{ ...job, asset_id: 'van' }] })).not.toContain('check_missing');
});

test("clears the check to-do with that day's check", () => {
  expect(getTodoKinds({ checks: [{ asset_id: 'excavator', date }] })).not.toContain('check_missing');
});

test("does not count yesterday's check", () => {
  expect(getTodoKinds({ checks: [{ asset_id: 'excavator', date: '2026-05-11' }] })).toContain('check_missing');
});

test("clears the diary to-do with anyone's entry for the project and day", () => {
  expect(getTodoKinds({ diaryEntries: [{ project_id: 'sewer', date }] })).not.toContain('diary_missing');
});

test('does not count a line with material and no hours as hours', () => {
  expect(getTodoKinds({ workLines: [{ project_id: 'sewer', date, hours: 0 }] })).toContain('hours_missing');
});

test('lists unconfirmed trips on a day without jobs', () => {
  expect(getTodoKinds({ jobs: [], unconfirmedTrips: [{ asset_id: 'van' }] })).toEqual(['unconfirmed_trips']);
});

test('lists trips without a driver', () => {
  expect(getTodoKinds({ jobs: [], unassignedTrips: [{ asset_id: 'van' }] })).toEqual(['unassigned_trips']);
});

test.each([
  ['check_missing', 'a check of another machine', { checks: [{ asset_id: 'loader', date }] }],
  ['diary_missing', "another project's entry", { diaryEntries: [{ project_id: 'school', date }] }],
  ['diary_missing', "another day's entry", { diaryEntries: [{ project_id: 'sewer', date: '2026-05-11' }] }],
  ['hours_missing', "another project's hours", { workLines: [{ project_id: 'school', date, hours: 4 }] }],
])('keeps %s in spite of %s', (expectedKind, _description, unrelatedRecords) => {
  expect(getTodoKinds(unrelatedRecords)).toContain(expectedKind);
});

test("clears a night shift's check to-do with a check made after midnight", () => {
  expect(getTodoKinds({ checks: [{ asset_id: 'excavator', date: '2026-05-13' }] })).not.toContain('check_missing');
});

test("asks only for the hours of an earlier day's job", () => {
  expect(getTodoKinds({ jobs: [] }, [job])).toEqual(['hours_missing']);
});
