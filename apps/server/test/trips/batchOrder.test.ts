import { randomUUID } from 'node:crypto';
import { detectTrips } from '@groundworks/domain/trips/detectTrips';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { legsArbitrary } from '../../../../packages/domain/test/trips/legsArbitrary';
import { createAsset } from '../support/fixtures';
import { confirmTrip, createTrackedVehicle, createTrackRecords, fetchTrips } from '../support/tripFixtures';
import { detectRecords } from './detectRecords';

/** A track as four interleaved batches in any order, one of which is sent twice. */
const batchesArbitrary = fc
  .tuple(legsArbitrary, fc.constantFrom(1, 7, 25, 70), fc.shuffledSubarray([0, 1, 2, 3, 0], { minLength: 5 }))
  .map(([legs, chunkSize, batchIndexes]) => {
    const records = createTrackRecords(legs);
    return batchIndexes
      .map((batchIndex) => records.filter((_, index) => Math.floor(index / chunkSize) % 4 === batchIndex))
      .filter((batch) => batch.length > 0);
  });

async function addVehicle({ admin, token }) {
  const tracker_id = randomUUID();
  const { id } = await createAsset(admin, { kind: 'vehicle', tracker_id, default_driver_id: admin.id });
  return {
    detectBatch(batch: object[]) {
      const records = batch.map((record) => ({ ...record, tracker_id }));
      return detectRecords(token, records);
    },
    async fetchUnconfirmedTrips() {
      return (await fetchTrips(admin)).filter((trip) => trip.asset_id === id && trip.state === 'unconfirmed');
    },
  };
}

test('gives the same trips for any batches in any order, with detection between them', async () => {
  const company = await createTrackedVehicle();

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const vehicle = await addVehicle(company);

      for (const batch of batches) await vehicle.detectBatch(batch);

      expect(await vehicle.fetchUnconfirmedTrips()).toMatchObject(detectTrips(batches.flat()));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('detects only the driving outside a trip that was confirmed after the first batch', async () => {
  const company = await createTrackedVehicle();

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const vehicle = await addVehicle(company);
      await vehicle.detectBatch(batches[0]);
      const [trip] = await vehicle.fetchUnconfirmedTrips();
      fc.pre(trip !== undefined);
      await confirmTrip(company.admin, trip);

      for (const batch of batches.slice(1)) await vehicle.detectBatch(batch);

      expect(await vehicle.fetchUnconfirmedTrips()).toMatchObject(detectTrips(batches.flat(), [trip]));
    }),
    { seed: 1, numRuns: 20 },
  );
});
