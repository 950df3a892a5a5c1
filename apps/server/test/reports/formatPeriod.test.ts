import { expect, test } from 'vitest';
import { formatPeriod } from '../../src/features/reports/reportFormats';

test.each([
  ['2026-05-04', '2026-05-04', '4 May 2026'],
  ['2026-05-04', '2026-05-10', '4–10 May 2026'],
  ['2026-04-27', '2026-05-03', '27 April – 3 May 2026'],
  ['2026-12-28', '2027-01-03', '28 December 2026 – 3 January 2027'],
])('formats %s to %s as %s', (from, to, expectedText) => {
  expect(formatPeriod({ from, to, language: 'en' })).toBe(expectedText);
});
