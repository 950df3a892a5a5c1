import { screen, waitFor } from '@testing-library/react-native';
import { createAsset, createCrew } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

/** Opens the map on a vehicle that the crew's operator drives. */
async function openVehiclePanel({ admin, operator }, user) {
  const vehicle = await createAsset(admin, { kind: 'vehicle', reg_no: 'MLB 735', default_driver_id: operator.id });
  const phone = await launchSignedIn(user, `/map?assetId=${vehicle.id}`);
  await screen.findByText(operator.name);
  return phone;
}

test("starts a chat with a vehicle's driver", async () => {
  const crew = await createCrew();
  await openVehiclePanel(crew, crew.foreman);

  await pressButton('Message');

  await screen.findByText('Write the first one below.');
  expect(screen.getByRole('heading', { name: crew.operator.name })).toBeOnTheScreen();
});

test('opens an existing chat offline', async () => {
  const crew = await createCrew();
  const conversation = await fetchBody(crew.foreman, 'POST', '/conversations', { user_ids: [crew.operator.id] });
  const phone = await openVehiclePanel(crew, crew.foreman);
  phone.network.setOnline(false);

  await pressButton('Message');

  await waitFor(() => expect(screen).toHavePathname(`/conversations/${conversation.id}`));
});

test('says that a new chat needs a connection', async () => {
  const crew = await createCrew();
  const phone = await openVehiclePanel(crew, crew.foreman);
  phone.network.setOnline(false);

  await pressButton('Message');

  await waitFor(() => expect(phone.dialogs.toasts).toEqual([expect.stringMatching(/^No contact with the server/)]));
});

test('is not offered to the driver', async () => {
  const crew = await createCrew();

  await openVehiclePanel(crew, crew.operator);

  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});
