import { waitFor } from '@testing-library/react-native';
import type { TestUser } from '../../../server/test/support/fixtures';
import { createTrackedVehicle, ingestDrive, fetchTrips } from '../../../server/test/support/tripFixtures';

/** Waits until the server's trips match `expectedTrips`, and returns them. */
export function waitForTrips(user: TestUser, expectedTrips: object[]) {
  return waitFor(async () => {
    const trips = await fetchTrips(user);
    expect(trips).toMatchObject(expectedTrips);
    return trips;
  });
}

/** Creates a tracked vehicle with one unconfirmed trip of 10 km. */
export async function createDetectedTrip(vehicleOverrides = {}) {
  const setup = await createTrackedVehicle(vehicleOverrides);
  await ingestDrive(setup.token);
  const [trip] = await waitForTrips(setup.foreman, [{ km: 10 }]);
  return { ...setup, trip };
}
