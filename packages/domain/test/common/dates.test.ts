import { expect, test } from 'vitest';
import { addDaysToDate, countDaysBetween, getLocalDate, getLocalTime } from '../../src/common/dates';

test('takes the calendar date from the given time zone', () => {
  expect(getLocalDate('2026-05-12T22:30:00Z', 'Europe/Stockholm')).toBe('2026-05-13');
});

test('formats the hour after midnight as 00', () => {
  expect(getLocalTime('2026-05-12T22:30:00Z', 'Europe/Stockholm')).toBe('00:30');
});

test('adds days across a daylight-saving change', () => {
  expect(addDaysToDate('2026-03-07', 23)).toBe('2026-03-30');
});

test('counts days across a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});
