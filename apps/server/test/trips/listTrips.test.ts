import { expect, test } from 'vitest';
import { createAsset } from '../support/fixtures';
import { fetchBody } from '../support/requests';
import { createManualTrip, createTrackedVehicle } from '../support/tripFixtures';

test.each(['user_id', 'asset_id'])('filters the list by %s', async (field) => {
  const { admin, operator, vehicle } = await createTrackedVehicle();
  const truck = await createAsset(admin, { kind: 'vehicle' });
  await createManualTrip(admin, truck.id);
  const trip = await createManualTrip(operator, vehicle.id);

  expect((await fetchBody(admin, 'GET', `/trips?${field}=${trip[field]}`)).items).toEqual([trip]);
});

test('lists the trips between from and to, both inclusive', async () => {
  const { operator, vehicle } = await createTrackedVehicle();
  for (const date of ['2026-05-11', '2026-05-12', '2026-05-13', '2026-05-14']) {
    await createManualTrip(operator, vehicle.id, { started_at: `${date}T10:00:00Z`, ended_at: `${date}T10:30:00Z` });
  }

  const { items } = await fetchBody(operator, 'GET', '/trips?from=2026-05-12&to=2026-05-13');

  expect(items.map((trip) => trip.date)).toEqual(['2026-05-13', '2026-05-12']);
});
