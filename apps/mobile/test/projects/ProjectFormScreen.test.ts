import { screen } from '@testing-library/react-native';
import { createCompanyAdmin, createCrew, createProject } from '../../../server/test/support/fixtures';
import { pullChanges } from '../../../server/test/support/requests';
import { enterText, pickDateTime, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

const LIST_PATH = '/administration/projects';

async function saveProject(admin) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add project' });
  return (await pullChanges(admin)).getRecords('projects')[0];
}

test('saves every field of a project', async () => {
  const { admin, foreman } = await createCrew();
  const phone = await launchSignedIn(admin, LIST_PATH);

  await pressButton('Add project');
  await enterText('Name', 'Norrby');
  await selectOption('Foreman', foreman.name);
  await enterText('Customer', 'Norrby Schools');
  await enterText("Customer's e-mail", 'bygg@norrby.example');
  await enterText('Site address', 'Skolvägen 3');
  await pressButton(/my location/i);
  await screen.findByRole('button', { name: 'Remove pin' });
  await enterText('Ledningskollen reference', 'LK-48213');
  await pickDateTime('Valid until', '2027-05-12');

  expect(await saveProject(admin)).toMatchObject({
    ...(await phone.locationProvider.getCurrentLocation()),
    name: 'Norrby',
    foreman_id: foreman.id,
    customer_name: 'Norrby Schools',
    customer_email: 'bygg@norrby.example',
    site_address: 'Skolvägen 3',
    utility_locate_reference: 'LK-48213',
    utility_locate_expiry_date: '2027-05-12',
  });
});

test('clears the pin and the expiry date', async () => {
  const admin = await createCompanyAdmin();
  const project = await createProject(admin, { lat: 59.19, lon: 18.15, utility_locate_expiry_date: '2027-05-12' });
  await launchSignedIn(admin, LIST_PATH);

  await pressButton(project.name);
  await pressButton('Remove pin');
  await pressButton('Clear');

  expect(await saveProject(admin)).toMatchObject({ lat: null, lon: null, utility_locate_expiry_date: null });
});

test("marks a customer's e-mail address that is not valid", async () => {
  await launchSignedIn(await createCompanyAdmin(), `${LIST_PATH}/new`);

  await enterText("Customer's e-mail", 'bygg');
  await pressButton('Save');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test.each([
  ['Close project', 'active', 'Storängen sewer, Storängen Water, Closed'],
  ['Reopen project', 'closed', 'Storängen sewer, Storängen Water'],
])('shows the result of %s in the list', async (buttonName, status, expectedLabel) => {
  const admin = await createCompanyAdmin();
  const project = await createProject(admin, { status });
  await launchSignedIn(admin, LIST_PATH);

  await pressButton(project.name);
  await pressButton(buttonName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
