import { waitFor } from '@testing-library/react-native';
import type { TestUser } from '../../../server/test/support/fixtures';
import { createTrackedVehicle, fetchTrips, ingestDrive, TRACK_DATE } from '../../../server/test/support/tripFixtures';
import { launchSignedIn } from '../support/launchApp';
import { createPhone } from '../support/phones';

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

/** The phone's date is that of the test trips, so the log opens on their month. */
export function launchOnTrackDate(user: TestUser, href: string) {
  const phone = createPhone();
  phone.clock.setTime(`${TRACK_DATE}T15:00:00Z`);
  return launchSignedIn(user, href, phone);
}
