import { expect, test } from 'vitest';
import { getNextWorkDate, getRepeatDates, getWeekStartDate, WORK_WEEKDAYS } from '../../src/planning/calendar';

const THURSDAY = '2027-05-13';
const FRIDAY = '2027-05-14';
const SATURDAY = '2027-05-15';
const MONDAY = '2027-05-17';

test('plans Friday on Thursday', () => {
  expect(getNextWorkDate(THURSDAY, [])).toBe(FRIDAY);
});

test('plans Monday on Friday', () => {
  expect(getNextWorkDate(FRIDAY, [])).toBe(MONDAY);
});

test('counts a Saturday that has jobs as a work day', () => {
  expect(getNextWorkDate(FRIDAY, [SATURDAY])).toBe(SATURDAY);
});

test("starts a Sunday's week on the Monday before it, also across New Year", () => {
  expect(getWeekStartDate('2027-01-03')).toBe('2026-12-28');
});

test('repeats on work days after the job, through the last date', () => {
  expect(getRepeatDates(THURSDAY, MONDAY, WORK_WEEKDAYS)).toEqual([FRIDAY, MONDAY]);
});

test('repeats weekly across the change to summer time', () => {
  expect(getRepeatDates('2027-03-21', '2027-04-04', [7])).toEqual(['2027-03-28', '2027-04-04']);
});
