import { expect, test } from 'vitest';
import { findLoadLine } from '../../src/work-book/findLoadLine';

const loadLine = { material: 'Gravel', quantity_unit: 'loads', hours: 0 };

test('finds the line of a material whatever its case', () => {
  expect(findLoadLine([loadLine], 'gravel')).toBe(loadLine);
});

test.each([{ material: 'Clay' }, { quantity_unit: 't' }, { hours: 8 }])('skips a line with %o', (fields) => {
  expect(findLoadLine([{ ...loadLine, ...fields }], 'Gravel')).toBeUndefined();
});
