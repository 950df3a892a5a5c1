import { expect, test } from 'vitest';
import { isInspectionOverdue } from '../../src/assets/isInspectionOverdue';

test.each([
  ['2026-05-11', true],
  ['2026-05-12', false],
  [null, false],
])('on 2026-05-12, inspection_due_date %s gives %s', (inspection_due_date, expected) => {
  expect(isInspectionOverdue({ inspection_due_date }, '2026-05-12')).toBe(expected);
});
