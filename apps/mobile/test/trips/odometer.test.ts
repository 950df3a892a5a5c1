import { screen, waitFor } from '@testing-library/react-native';
import { fetchBody } from '../../../server/test/support/requests';
import { createOdometerReading, createTrackedVehicle, TRACK_START } from '../../../server/test/support/tripFixtures';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

/** The vehicle has one reading, of 42,000 km. */
async function launchOdometerScreen() {
  const { operator, vehicle } = await createTrackedVehicle();
  await createOdometerReading(operator, vehicle.id, TRACK_START, 42_000);
  const phone = await launchSignedIn(operator, '/trips/odometer');
  await screen.findByText('42 000 km');

  async function fetchValues() {
    const { items } = await fetchBody(operator, 'GET', `/odometer-readings?asset_id=${vehicle.id}`);
    return items.map((reading) => reading.odometer_km);
  }
  return { phone, fetchValues };
}

test('sends a reading that was entered offline', async () => {
  const { phone, fetchValues } = await launchOdometerScreen();
  phone.network.setOnline(false);

  await enterText('Odometer (km)', '42 150');
  await pressButton('Save reading');
  await waitFor(() => expect(phone.dialogs.toasts).toEqual(['Will be sent when you have coverage']));
  phone.network.setOnline(true);

  await waitFor(async () => expect(await fetchValues()).toEqual([42_150, 42_000]));
});

test('asks before saving a reading that is lower than the one before it', async () => {
  const { phone } = await launchOdometerScreen();
  phone.dialogs.isConfirmed = false;

  await enterText('Odometer (km)', '421');
  await pressButton('Save reading');

  await waitFor(() => expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Is 421 km right?' }]));
});

test('deletes a reading', async () => {
  const { fetchValues } = await launchOdometerScreen();

  await pressButton('Delete reading');

  await waitFor(async () => expect(await fetchValues()).toEqual([]));
});
