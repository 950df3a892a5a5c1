import { screen } from '@testing-library/react-native';
import { createAsset, createJob, createWorkDay, getDate, publishPlan } from '../../../server/test/support/fixtures';
import { submitCheck } from '../../../server/test/support/submitCheck';
import { pickDateTime, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

const failedResults = [{ item_id: 'hydraulics', result: 'not_ok', note: 'Drip at the boom' }];

test('lists failed checks, then missing ones, then passed ones', async () => {
  const { admin, foreman } = await createWorkDay();
  await submitCheck(admin, (await createAsset(admin, { name: 'Dumper' })).id);
  await submitCheck(admin, (await createAsset(admin, { name: 'Loader' })).id, { results: failedResults });

  await launchSignedIn(foreman, '/checks');

  const rows = await screen.findAllByLabelText(/^(Dumper|Excavator 22 t|Loader),/);
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Loader, .*Not OK, Hydraulic hoses and leaks$/),
    'Excavator 22 t, Erik Operator, Missing',
    expect.stringMatching(/^Dumper, .*, OK$/),
  ]);
});

test('lists missing checks by the name of their asset', async () => {
  const { admin, job } = await createWorkDay();
  const dumper = await createAsset(admin, { name: 'Dumper' });
  await createJob(admin, { ...job, asset_id: dumper.id, start_time: '10:00' });
  await publishPlan(admin);

  await launchSignedIn(admin, '/checks');

  const titles = await screen.findAllByText(/^(Dumper|Excavator 22 t)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Dumper', 'Excavator 22 t']);
});

test('opens a check with its notes', async () => {
  const { foreman, operator, asset } = await createWorkDay();
  await submitCheck(operator, asset.id, { results: failedResults });
  await launchSignedIn(foreman, '/checks');

  await pressButton(asset.name);

  expect(await screen.findByText('Drip at the boom')).toBeOnTheScreen();
});

test('loads a day that is older than the local window', async () => {
  const { foreman, operator, asset } = await createWorkDay();
  await submitCheck(operator, asset.id, { date: getDate(-40), results: failedResults });
  await launchSignedIn(foreman, '/checks');

  await pickDateTime('Date', getDate(-40));

  expect(await screen.findByText('Hydraulic hoses and leaks')).toBeOnTheScreen();
});

test('says that an old day needs coverage', async () => {
  const phone = await launchSignedIn((await createWorkDay()).foreman, '/checks');
  phone.network.setOnline(false);

  await pickDateTime('Date', getDate(-40));

  expect(await screen.findByText(/^No contact with the server/)).toBeOnTheScreen();
});
