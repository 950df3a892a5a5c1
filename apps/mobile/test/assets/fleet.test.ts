import { screen } from '@testing-library/react-native';
import { createAsset, createCrew, createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { reportDeviation } from '../../../server/test/support/reportDeviation';
import { fetchBody } from '../../../server/test/support/requests';
import { submitCheck } from '../../../server/test/support/submitCheck';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test("finds one of 80 assets by the name of today's user", async () => {
  const { admin, foreman } = await createWorkDay();
  for (let index = 1; index < 80; index++) await createAsset(admin, { name: `Dumper ${index}` });
  await launchSignedIn(foreman, '/fleet');

  await enterText('Search', 'erik');

  expect(await screen.findByLabelText('Excavator 22 t, Erik Operator')).toBeOnTheScreen();
  expect(screen.queryByText('Dumper 1')).toBeNull();
});

test('narrows the list to the assets with a warning', async () => {
  const { admin, foreman, asset } = await createWorkDay();
  await createAsset(admin, { name: 'Loader', inspection_due_date: getDate(-1) });
  await launchSignedIn(foreman, '/fleet');

  await pressButton('With warnings (1)', 'radio');

  expect(await screen.findByLabelText('Loader, Inspection overdue')).toBeOnTheScreen();
  expect(screen.queryByText(asset.name)).toBeNull();
});

test('offers an admin the import when the list is empty', async () => {
  await launchSignedIn((await createCrew()).admin, '/fleet');

  expect(await screen.findByRole('button', { name: 'Import from a spreadsheet' })).toBeOnTheScreen();
});

test("shows today's user of an asset", async () => {
  const { foreman, operator, asset } = await createWorkDay();

  await launchSignedIn(foreman, `/fleet/${asset.id}`);

  expect(await screen.findByText(operator.name)).toBeOnTheScreen();
  expect(screen.getByText('Today 07:00–16:00 · Storängen sewer')).toBeOnTheScreen();
});

test("shows the latest three of an asset's ten checks on one date", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const date = getDate(-1);
  for (const minute of [11, 12, 13, 18, 19, 17, 14, 15, 16, 10]) {
    await submitCheck(operator, asset.id, { date, submitted_at: `${date}T08:${minute}:00Z` });
  }

  await launchSignedIn(foreman, `/fleet/${asset.id}`);

  const rows = await screen.findAllByText(/^\d\d:\d\d · Erik Operator$/);
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/:19 /);
  expect(rows[1]).toHaveTextContent(/:18 /);
  expect(rows[2]).toHaveTextContent(/:17 /);
});

test("loads an asset's old checks on demand", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  await submitCheck(operator, asset.id, { date: getDate(-40) });
  await launchSignedIn(foreman, `/fleet/${asset.id}`);

  await pressButton('Check history, No recent checks');
  await pressButton('Show older');

  expect(await screen.findByLabelText(/\d\d:\d\d · Erik Operator, OK$/)).toBeOnTheScreen();
});

test('puts an asset back in service after asking', async () => {
  const { admin, foreman } = await createCrew();
  const asset = await createAsset(admin, { out_of_service: true });
  const phone = await launchSignedIn(foreman, `/fleet/${asset.id}`);

  await pressButton('Put back in service');

  await screen.findByLabelText('Take out of service');
  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Put Excavator 22 t back in service?' }]);
});

test.each([
  ['My Day', () => '/'],
  ['the pre-start check', (assetId) => `/checks/new?assetId=${assetId}`],
])('shows on %s that the machine is out of service, and why', async (_screenName, getHref) => {
  const { foreman, operator, asset } = await createWorkDay();
  await reportDeviation(foreman, { asset_id: asset.id, text: 'Cracked boom' });
  await fetchBody(foreman, 'POST', `/assets/${asset.id}/status`, { out_of_service: true });

  await launchSignedIn(operator, getHref(asset.id));

  expect(await screen.findByText('Out of service')).toBeOnTheScreen();
  expect(await screen.findByLabelText('1 open deviation, Cracked boom')).toBeOnTheScreen();
});
