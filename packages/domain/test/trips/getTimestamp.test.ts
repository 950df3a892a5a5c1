import { expect, test } from 'vitest';
import { getTimestamp } from '../../src/trips/getTimestamp';

test.each([
  ['2026-01-12', '00:30', '2026-01-11T23:30:00.000Z'],
  ['2026-03-29', '01:30', '2026-03-29T00:30:00.000Z'],
  ['2026-03-29', '03:30', '2026-03-29T01:30:00.000Z'],
  ['2026-10-25', '01:30', '2026-10-24T23:30:00.000Z'],
  ['2026-10-25', '03:30', '2026-10-25T02:30:00.000Z'],
])('converts %s %s in Stockholm to %s', (date, time, expected) => {
  expect(getTimestamp(date, time, 'Europe/Stockholm')).toBe(expected);
});
