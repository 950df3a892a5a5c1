import { expect, test } from 'vitest';
import { createLogRows } from '../../src/trips/createLogRows';

function createTrip(hour: number, km: number) {
  return { started_at: `2026-05-12T${hour}:00:00.000Z`, ended_at: `2026-05-12T${hour}:30:00.000Z`, km };
}

function createReading(time: string, odometer_km: number) {
  return { at: `2026-05-12T${time}:00.000Z`, odometer_km };
}

/** Marks a computed value with an asterisk. */
function summarizeRows(trips, readings) {
  const formatValue = (value) => value && `${value.km}${value.isComputed ? '*' : ''}`;
  return createLogRows(trips, readings).map((row) => [
    row.trip ? 'trip' : 'unexplained',
    formatValue(row.odometerStart),
    formatValue(row.odometerEnd),
    row.km,
  ]);
}

test('computes the odometer between two readings', () => {
  const readings = [createReading('10:00', 1000), createReading('15:00', 1030)];

  expect(summarizeRows([createTrip(11, 10.24), createTrip(12, 20.1)], readings)).toEqual([
    ['trip', '1000', '1010.2*', 10.2],
    ['trip', '1010.2*', '1030', 20.1],
  ]);
});

test.each([
  ['distance that no trip explains', 1045, 35],
  ['trips that exceed the readings', 1008, -2],
])('adds a row for %s', (_name, closingKm, expectedKm) => {
  const readings = [createReading('10:00', 1000), createReading('15:00', closingKm)];

  expect(summarizeRows([createTrip(11, 10)], readings)).toEqual([
    ['trip', '1000', '1010*', 10],
    ['unexplained', '1010*', `${closingKm}`, expectedKm],
  ]);
});

test('counts back from the first reading and on from the last', () => {
  expect(summarizeRows([createTrip(11, 10), createTrip(13, 5)], [createReading('12:00', 1000)])).toEqual([
    ['trip', '990*', '1000', 10],
    ['trip', '1000', '1005*', 5],
  ]);
});

test("takes a reading just before a trip's end as its end value", () => {
  expect(summarizeRows([createTrip(11, 10)], [createReading('11:29', 1000)])).toEqual([['trip', '990*', '1000', 10]]);
});

test('leaves the odometer empty without a reading', () => {
  expect(summarizeRows([createTrip(11, 10)], [])).toEqual([['trip', null, null, 10]]);
});
