import { expect, test } from 'vitest';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { createOdometerReading, createTrackedVehicle, TRACK_START } from '../support/tripFixtures';

test("a first pull holds each vehicle's latest reading, however old", async () => {
  const { operator, vehicle } = await createTrackedVehicle();
  const latestReading = await createOdometerReading(operator, vehicle.id, '2025-06-01T06:00:00Z', 42_000);
  await createOdometerReading(operator, vehicle.id, '2025-05-01T06:00:00Z', 41_000);

  expect((await pullChanges(operator)).getRecords('odometer_readings')).toEqual([latestReading]);
});

test("refuses an operator's change to a colleague's reading", async () => {
  const { foreman, operator, vehicle } = await createTrackedVehicle();
  const reading = await createOdometerReading(foreman, vehicle.id, TRACK_START, 42_000);

  const response = await sendRequest(operator, 'PUT', `/odometer-readings/${reading.id}`, reading);

  expect(response).toMatchObject(createRefusal(403, 'forbidden'));
});

test("lets a foreman delete a driver's reading", async () => {
  const { foreman, operator, vehicle } = await createTrackedVehicle();
  const reading = await createOdometerReading(operator, vehicle.id, TRACK_START, 420_000);

  await fetchBody(foreman, 'DELETE', `/odometer-readings/${reading.id}`);

  expect((await fetchBody(operator, 'GET', `/odometer-readings?asset_id=${vehicle.id}`)).items).toEqual([]);
});

test.each([-1, 10_000_000])('refuses an odometer_km of %d', async (odometer_km) => {
  const { operator, vehicle } = await createTrackedVehicle();
  const reading = await createOdometerReading(operator, vehicle.id, TRACK_START, 42_000);

  const response = await sendRequest(operator, 'PUT', `/odometer-readings/${reading.id}`, { ...reading, odometer_km });

  expect(response).toMatchObject(createRefusal(400, 'invalid_request'));
});

test('answers a late retry with the correction that followed it', async () => {
  const { operator, vehicle } = await createTrackedVehicle();
  const reading = await createOdometerReading(operator, vehicle.id, TRACK_START, 420_000);
  const path = `/odometer-readings/${reading.id}`;
  await fetchBody(operator, 'PUT', path, { ...reading, odometer_km: 42_000, updated_at: undefined });

  expect(await fetchBody(operator, 'PUT', path, reading)).toMatchObject({ odometer_km: 42_000 });
});
