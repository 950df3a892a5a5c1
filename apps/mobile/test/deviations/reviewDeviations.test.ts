import { screen, waitFor } from '@testing-library/react-native';
import { createCrew, createWorkDay } from '../../../server/test/support/fixtures';
import { changeDeviationStatus, fetchDeviations, reportDeviation } from '../../../server/test/support/reportDeviation';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

function waitForListedTexts(expectedTexts: string[]) {
  return waitFor(() =>
    expect(screen.getAllByText(/ fault$/).map((text) => text.props.children)).toEqual(expectedTexts),
  );
}

test("leads from the foreman's My Day to the open deviations, most severe first", async () => {
  const { foreman, operator } = await createCrew();
  await reportDeviation(operator, { severity: 'high', text: 'Brake fault' });
  await reportDeviation(operator, { severity: 'low', text: 'Lamp fault' });
  await changeDeviationStatus(foreman, (await reportDeviation(operator, { text: 'Pump fault' })).id, 'in_progress');
  await launchSignedIn(foreman);

  await pressButton('Deviations to review (2), 1 with high severity');

  await waitForListedTexts(['Brake fault', 'Lamp fault']);
});

test("opens a foreman's list with everyone's deviations", async () => {
  const { foreman, operator } = await createCrew();
  await reportDeviation(operator, { text: 'Pump fault' });

  await launchSignedIn(foreman, '/deviations');

  await waitForListedTexts(['Pump fault']);
});

test('filters the review list by project', async () => {
  const { foreman, operator, project } = await createWorkDay();
  await reportDeviation(operator, { project_id: project.id, text: 'Pump fault' });
  await reportDeviation(operator, { text: 'Lamp fault' });
  await launchSignedIn(foreman, '/deviations/review');

  await pressButton('Show filters');
  await selectOption('Project', project.name);

  await waitForListedTexts(['Pump fault']);
});

test('loads old closed deviations on demand', async () => {
  const { foreman, operator } = await createCrew();
  const { id } = await reportDeviation(operator, { text: 'Pump fault', created_at: '2024-05-12T10:00:00Z' });
  await changeDeviationStatus(foreman, id, 'closed');
  await launchSignedIn(foreman, '/deviations/review');
  await pressButton('Closed', 'radio');
  await screen.findByText('Nothing closed recently');

  await pressButton('Show older');

  await waitForListedTexts(['Pump fault']);
});

test('closes a deviation with a comment', async () => {
  const { foreman, operator } = await createCrew();
  await launchSignedIn(foreman, `/deviations/${(await reportDeviation(operator)).id}`);

  await pressButton('Change status');
  await pressButton('Closed', 'radio');
  await enterText('Comment', 'Glass replaced');
  await pressButton('Save');

  await screen.findByText('Glass replaced');
  expect(await fetchDeviations(operator)).toMatchObject([{ status: 'closed', close_comment: 'Glass replaced' }]);
});

test('shows the reporter who changed the status, and why', async () => {
  const { foreman, operator } = await createCrew();
  const { id } = await reportDeviation(operator);
  await launchSignedIn(operator, `/deviations/${id}`);

  await changeDeviationStatus(foreman, id, 'in_progress', 'Glass ordered');

  expect(await screen.findByText('Glass ordered')).toBeOnTheScreen();
  expect(screen.getByText(/ · Karin Foreman$/)).toBeOnTheScreen();
});

test("offers an operator no action on a colleague's deviation", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const deviation = await reportDeviation(foreman, { asset_id: asset.id });

  await launchSignedIn(operator, `/deviations/${deviation.id}`);

  await screen.findByText('Reported');
  expect(screen.queryByLabelText(/Change status|Edit deviation|Take out of service/)).toBeNull();
});

test('takes the machine out of service from its deviation', async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const deviation = await reportDeviation(operator, { asset_id: asset.id });
  await launchSignedIn(foreman, `/deviations/${deviation.id}`);

  await pressButton('Take out of service');

  expect(await screen.findByLabelText('Excavator 22 t, Out of service')).toBeOnTheScreen();
});
