import { expect, test } from 'vitest';
import { getAssetStatus } from '../../src/positions/getAssetStatus';

const now = new Date('2026-05-12T08:00:00.000Z');

test.each([
  ['08:00:00.000', 5.1, 'moving'],
  ['08:00:00.000', 5, 'idle'],
  ['07:45:00.000', 40, 'moving'],
  ['07:44:59.999', 40, 'offline'],
])('at 08:00, a position from %s at %d km/h is %s', (time, speed_kmh, expectedStatus) => {
  expect(getAssetStatus({ at: `2026-05-12T${time}Z`, speed_kmh }, now)).toBe(expectedStatus);
});

test('an asset without a position is offline', () => {
  expect(getAssetStatus(null, now)).toBe('offline');
});
