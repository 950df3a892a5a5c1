import { expect, test } from 'vitest';
import { getFreeAssets, getUnassignedOperators } from '../../src/planning/availability';

const dayJobs = [{ user_id: 'assigned', asset_id: 'assigned' }];

test.each([
  [{}, 1],
  [{ id: 'assigned' }, 0],
  [{ is_active: false }, 0],
  [{ role: 'foreman' }, 0],
])('counts an operator with %j as %i without a job', (fields, expectedCount) => {
  const user = { id: 'erik', role: 'operator', is_active: true, ...fields };

  expect(getUnassignedOperators([user], dayJobs)).toHaveLength(expectedCount);
});

test.each([
  [{}, 1],
  [{ id: 'assigned' }, 0],
  [{ is_active: false }, 0],
  [{ out_of_service: true }, 0],
])('counts an asset with %j as %i free', (fields, expectedCount) => {
  const asset = { id: 'truck', is_active: true, out_of_service: false, ...fields };

  expect(getFreeAssets([asset], dayJobs)).toHaveLength(expectedCount);
});
