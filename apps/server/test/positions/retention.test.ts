import { DAY_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import { shiftTimestamp } from '@groundworks/domain/trips/timeRanges';
import { expect, test } from 'vitest';
import { deleteExpiredPositionsTask } from '../../src/features/positions/deleteExpiredPositions';
import { startUserSession } from '../support/fixtures';
import { fetchBody } from '../support/requests';
import { clock, server } from '../support/testServer';
import { createStop, createTrackRecords, fetchTrips, TRACK_START } from '../support/tripFixtures';
import { createDetectedTrip, detectRecords } from '../trips/detectRecords';

/** Runs the task when the first `minuteCount` minutes of the track are over 90 days old. */
async function expirePositions(minuteCount: number) {
  clock.setTime(shiftTimestamp(TRACK_START, 90 * DAY_MS + minuteCount * MINUTE_MS));
  await deleteExpiredPositionsTask.run(server.context, {});
}

test('deletes only the positions that are older than 90 days', async () => {
  const { vehicle, token } = await createDetectedTrip();
  const laterTimestamp = shiftTimestamp(TRACK_START, 120 * MINUTE_MS);
  await detectRecords(token, createTrackRecords([createStop(0.5)], laterTimestamp));

  await expirePositions(60);

  const positionQuery = server.context.database.selectFrom('positions').select('at').where('asset_id', '=', vehicle.id);
  expect(await positionQuery.execute()).toEqual([{ at: laterTimestamp }]);
});

test('keeps a trip whose positions have expired', async () => {
  const { operator, trip } = await createDetectedTrip();

  await expirePositions(60);

  expect(await fetchTrips(await startUserSession(operator.email))).toEqual([trip]);
});

test.each([
  ['keeps a latest position that is under', 0, 1],
  ['deletes a latest position that is over', 60, 0],
])('%s 90 days old', async (_description, minuteCount, expectedCount) => {
  const { operator } = await createDetectedTrip();

  await expirePositions(minuteCount);

  const { items } = await fetchBody(await startUserSession(operator.email), 'GET', '/positions/latest');
  expect(items).toHaveLength(expectedCount);
});
