import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getWorkTotals, sumHours } from '../../src/work-book/getWorkTotals';

function createLine(fields: object) {
  return { user_id: 'erik', asset_id: null, hours: 0, material: null, quantity: null, quantity_unit: null, ...fields };
}

test('sums hours without binary rounding errors', () => {
  const property = fc.property(fc.array(fc.nat(2400)), (hundredths) => {
    const expectedHours = hundredths.reduce((sum, value) => sum + value, 0) / 100;
    expect(sumHours(hundredths.map((value) => ({ hours: value / 100 })))).toBe(expectedHours);
  });
  fc.assert(property, { seed: 1 });
});

test('joins spellings of a material that differ in case or spacing', () => {
  const { materials } = getWorkTotals([
    createLine({ material: 'Makadam 8/16', quantity: 1.1, quantity_unit: 't' }),
    createLine({ material: 'makadam  8/16', quantity: 2.2, quantity_unit: 't' }),
  ]);

  expect(materials).toEqual([{ material: 'Makadam 8/16', quantity: 3.3, quantity_unit: 't' }]);
});

test('never adds quantities of different units', () => {
  const { materials } = getWorkTotals([
    createLine({ material: 'Gravel', quantity: 3, quantity_unit: 'loads' }),
    createLine({ material: 'Gravel', quantity: 12, quantity_unit: 't' }),
  ]);

  expect(materials.map((total) => total.quantity)).toEqual([3, 12]);
});

test('leaves people and machines without hours out of the hour totals', () => {
  const totals = getWorkTotals([createLine({ asset_id: 'truck', quantity: 3, quantity_unit: 'loads' })]);

  expect(totals).toMatchObject({ users: [], assets: [] });
});
