import { expect, test } from 'vitest';
import { isPlausibleReading } from '../../src/trips/isPlausibleReading';

const previousReading = { at: '2026-05-01T06:00:00.000Z', odometer_km: 42_000 };

test.each([
  ['2026-05-01T07:00:00.000Z', 42_000, true],
  ['2026-05-01T07:00:00.000Z', 41_999, false],
  ['2026-05-01T07:00:00.000Z', 42_400, false],
  ['2026-06-01T06:00:00.000Z', 46_000, true],
  ['2026-06-01T06:00:00.000Z', 430_000, false],
])('at %s, a reading of %d km is plausible: %s', (at, odometer_km, expected) => {
  expect(isPlausibleReading({ at, odometer_km }, previousReading)).toBe(expected);
});
