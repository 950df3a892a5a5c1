import { screen, waitFor } from '@testing-library/react-native';
import { createAsset, createCompanyAdmin, createCrew } from '../../../server/test/support/fixtures';
import { fetchBody, pullChanges } from '../../../server/test/support/requests';
import { enterText, pickDateTime, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

const LIST_PATH = '/administration/assets';

test('saves every field of a vehicle', async () => {
  const { admin, operator } = await createCrew();
  await launchSignedIn(admin, LIST_PATH);

  await pressButton('Add machine or vehicle');
  await pressButton('Vehicle', 'radio');
  await enterText('Name', 'Truck 2');
  await enterText('Registration number', 'MLB 482');
  await enterText('Tracker ID', 'TRK-4471');
  await selectOption('Checklist', 'Truck');
  await pickDateTime('Inspection due', '2027-05-12');
  await selectOption('Usual driver', operator.name);
  await pressButton('Save');

  await screen.findByLabelText('Truck 2, MLB 482 · TRK-4471');
  expect((await pullChanges(admin)).getRecords('assets')).toMatchObject([
    {
      kind: 'vehicle',
      checklist_id: expect.any(String),
      inspection_due_date: '2027-05-12',
      default_driver_id: operator.id,
    },
  ]);
});

test("drops a machine's checklist when the type changes to vehicle", async () => {
  await launchSignedIn(await createCompanyAdmin(), `${LIST_PATH}/new`);
  await selectOption('Checklist', 'Wheel loader');

  await pressButton('Vehicle', 'radio');

  expect(screen.getByRole('button', { name: 'Checklist' })).toHaveAccessibilityValue({
    text: 'No pre-start check required',
  });
});

test("drops a vehicle's usual driver when the type changes to machine", async () => {
  const admin = await createCompanyAdmin();
  const van = await createAsset(admin, { kind: 'vehicle', default_driver_id: admin.id });
  const phone = await launchSignedIn(admin, `${LIST_PATH}/${van.id}`);

  await pressButton('Machine', 'radio');
  await pressButton('Save');

  await waitFor(() => expect(phone.dialogs.toasts).toEqual(['Saved']));
  expect((await pullChanges(admin)).getRecords('assets')).toMatchObject([{ default_driver_id: null }]);
});

test('explains that a tracker ID is taken', async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { tracker_id: 'TRK-4471' });
  await launchSignedIn(admin, `${LIST_PATH}/new`);

  await enterText('Name', 'Truck 2');
  await enterText('Tracker ID', 'TRK-4471');
  await pressButton('Save');

  expect(await screen.findByText('Another machine or vehicle already has this tracker ID.')).toBeOnTheScreen();
});

test('keeps an out-of-service status that was set while the form was open', async () => {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin);
  await launchSignedIn(admin, LIST_PATH);
  await pressButton(asset.name);
  await enterText('Name', 'Excavator 24 t');
  await fetchBody(admin, 'PUT', `/assets/${asset.id}`, { ...asset, out_of_service: true });

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Excavator 24 t' });
  expect((await pullChanges(admin)).getRecords('assets')).toMatchObject([{ out_of_service: true }]);
});

test.each([
  ['Deactivate', true, 'Excavator 22 t, Deactivated'],
  ['Activate again', false, 'Excavator 22 t'],
])('shows the result of %s in the list', async (buttonName, isActive, expectedLabel) => {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin, { is_active: isActive });
  await launchSignedIn(admin, LIST_PATH);

  await pressButton(asset.name);
  await pressButton(buttonName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
