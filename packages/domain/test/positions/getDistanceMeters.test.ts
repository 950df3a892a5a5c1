import { expect, test } from 'vitest';
import { getDistanceMeters } from '../../src/positions/getDistanceMeters';

test.each([
  ['a degree of latitude', { lat: 59, lon: 18 }, { lat: 60, lon: 18 }, 111_195],
  ['a degree of longitude at 60° north', { lat: 60, lon: 18 }, { lat: 60, lon: 19 }, 55_597],
  ['a degree across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_195],
  ['half the equator', { lat: 0, lon: 0 }, { lat: 0, lon: 180 }, 20_015_087],
])('measures %s', (_name, from, to, expectedMeters) => {
  expect(getDistanceMeters(from, to)).toBeCloseTo(expectedMeters, 0);
});
