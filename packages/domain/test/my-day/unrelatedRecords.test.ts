import { expect, test } from 'vitest';
import { getTodos } from '../../src/my-day/getTodos';

const date = '2026-05-12';
const jobs = [{ project_id: 'sewer', asset_id: 'excavator', date }];
const assets = [{ id: 'excavator', kind: 'machine', checklist_id: null }];

test.each([
  ['check_missing', 'a check of another machine', { checks: [{ asset_id: 'loader', date }] }],
  ['diary_missing', "another project's entry", { diaryEntries: [{ project_id: 'school', date }] }],
  ['diary_missing', "another day's entry", { diaryEntries: [{ project_id: 'sewer', date: '2026-05-11' }] }],
  ['hours_missing', "another project's hours", { workLines: [{ project_id: 'school', date, hours: 4 }] }],
])('keeps %s in spite of %s', (expectedKind, _description, unrelatedRecords) => {
  const records = { jobs, checks: [], workLines: [], unconfirmedTrips: [], diaryEntries: [], ...unrelatedRecords };

  expect(getTodos(records, assets).map((todo) => todo.kind)).toContain(expectedKind);
});
