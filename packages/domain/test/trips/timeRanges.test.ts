import { expect, test } from 'vitest';
import { getTimeRange } from '../../src/trips/timeRanges';

test.each([
  ['2026-03-29', '2026-03-28T23:00:00.000Z', '2026-03-29T21:59:59.999Z'],
  ['2026-10-25', '2026-10-24T22:00:00.000Z', '2026-10-25T22:59:59.999Z'],
])('covers all of %s, a day with a daylight-saving change', (date, from, to) => {
  expect(getTimeRange(date, date, 'Europe/Stockholm')).toEqual({ from, to });
});
