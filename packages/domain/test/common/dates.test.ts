import { expect, onTestFinished, test, vi } from 'vitest';
import { addDaysToDate, countDaysBetween, getLocalDate, getLocalTime } from '../../src/common/dates';

test('takes the calendar date from the given time zone', () => {
  expect(getLocalDate('2026-05-12T22:30:00Z', 'Europe/Stockholm')).toBe('2026-05-13');
});

test('formats the hour after midnight as 00', () => {
  expect(getLocalTime('2026-05-12T22:30:00Z', 'Europe/Stockholm')).toBe('00:30');
});

test.each([
  ['2026-05-13 24:30', '2026-05-13 00:30'],
  ['2026-5-13 7:05', '2026-05-13 07:05'],
  ['2026/05/13 kl. 16.24', '2026-05-13 16:24'],
])("reads a platform's output %j as %j", (platformText, expectedText) => {
  const formatSpy = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => platformText);
  onTestFinished(() => formatSpy.mockRestore());
  const instant = new Date(0);

  expect(`${getLocalDate(instant, 'UTC')} ${getLocalTime(instant, 'UTC')}`).toBe(expectedText);
});

test('adds days across a daylight-saving change', () => {
  expect(addDaysToDate('2026-03-07', 23)).toBe('2026-03-30');
});

test('counts days across a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});
