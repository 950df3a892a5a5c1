import { screen, waitFor } from '@testing-library/react-native';
import { createAsset, createJob, createProject, createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { pickDateTime, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

const TODAY_PATH = `/plan?date=${getDate()}`;

test("adds a job to a project with its crew's hours", async () => {
  const { foreman, job } = await createWorkDay();
  await fetchBody(foreman, 'PUT', `/jobs/${job.id}`, { ...job, start_time: '22:00', end_time: '06:00' });
  await launchSignedIn(foreman, TODAY_PATH);

  await pressButton('Add a job to Storängen sewer');
  await selectOption('Person', 'Anna Admin');
  await pressButton('Save');

  expect(await screen.findByLabelText('Anna Admin, 22:00–06:00, Draft')).toBeOnTheScreen();
});

test('edits a published job', async () => {
  await launchSignedIn((await createWorkDay()).foreman, TODAY_PATH);

  await pressButton('Erik Operator');
  await pickDateTime('End time', '12:00');
  await selectOption('Machine or vehicle', 'No machine');
  await pressButton('Save');

  expect(await screen.findByLabelText('Erik Operator, 07:00–12:00, Published')).toBeOnTheScreen();
});

test('removes a job after asking', async () => {
  const phone = await launchSignedIn((await createWorkDay()).foreman, TODAY_PATH);

  await pressButton('Erik Operator');
  await pressButton('Remove job');

  expect(await screen.findByText('Add a job, or copy an earlier day.')).toBeOnTheScreen();
  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Remove this job?' }]);
});

test('asks for the project and the person', async () => {
  await launchSignedIn((await createWorkDay()).foreman, '/jobs/new');

  await pressButton('Save');

  expect(await screen.findAllByText('Make a choice.')).toHaveLength(2);
});

test('repeats a new job once on each chosen weekday, also when the first response is lost', async () => {
  const { foreman, operator, project } = await createWorkDay();
  const phone = await launchSignedIn(
    foreman,
    `/jobs/new?date=2100-01-07&projectId=${project.id}&userId=${operator.id}`,
  );
  await pickDateTime('Repeat until', '2100-01-12');
  await pressButton('Friday', 'checkbox');
  phone.network.dropNextResponse(/repeat/);
  await pressButton('Save');
  await screen.findByText(/^No contact with the server/);

  await pressButton('Save');

  await waitFor(() => expect(phone.dialogs.toasts).toHaveLength(1));
  const { items } = await fetchBody(foreman, 'GET', '/jobs?from=2100-01-01');
  expect(items.map((job) => job.date)).toEqual(['2100-01-12', '2100-01-11', '2100-01-07']);
});

test("warns in the picker about a person's night shift from the day before", async () => {
  const { foreman, job } = await createWorkDay();
  await createJob(foreman, { ...job, start_time: '23:00', end_time: '08:00' });
  await launchSignedIn(foreman, `/jobs/new?date=${getDate(1)}`);

  await pressButton('Person');

  expect(await screen.findByLabelText('Erik Operator, Booked 23:00–08:00')).toBeOnTheScreen();
});

test('warns in the picker about an unsafe machine', async () => {
  const { admin } = await createWorkDay();
  await createAsset(admin, { name: 'Loader 1', out_of_service: true, inspection_due_date: getDate(-1) });
  await launchSignedIn(admin, '/jobs/new');

  await pressButton('Machine or vehicle');

  expect(await screen.findByLabelText('Loader 1, Out of service, Inspection overdue')).toBeOnTheScreen();
});

test("warns about a marking that will have expired on the job's date", async () => {
  const { admin } = await createWorkDay();
  await createProject(admin, { name: 'Norrby', utility_locate_expiry_date: getDate(1) });
  await launchSignedIn(admin, '/jobs/new');

  await selectOption('Project', 'Norrby');
  await pickDateTime('Date', getDate(2));

  expect(await screen.findByText('The utility marking at Norrby has expired')).toBeOnTheScreen();
});

test('leaves a closed project out of the picker', async () => {
  const { admin, project } = await createWorkDay();
  await createProject(admin, { name: 'Norrby', status: 'closed' });
  await launchSignedIn(admin, '/jobs/new');

  await pressButton('Project');

  expect(await screen.findByText(project.name)).toBeOnTheScreen();
  expect(screen.queryByText('Norrby')).toBeNull();
});
