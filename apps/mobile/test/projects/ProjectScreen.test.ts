import { act, screen } from '@testing-library/react-native';
import { createProject, createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { createWorkLine } from '../../../server/test/support/siteFixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn, navigateTo, restartApp } from '../support/launchApp';

async function openProjectWithOldHours() {
  const { operator, project } = await createWorkDay();
  await createWorkLine(operator, project, { date: getDate(-90), hours: 8 });
  await createWorkLine(operator, project, { hours: 2.5 });
  const phone = await launchSignedIn(operator, `/projects/${project.id}`);
  return { operator, project, phone };
}

test("lists today's own project first and closed projects last", async () => {
  const { admin, operator } = await createWorkDay();
  await createProject(admin, { name: 'A closed sewer', status: 'closed' });
  await createProject(admin, { name: 'Another sewer' });

  await launchSignedIn(operator, '/projects');

  await screen.findByText('Another sewer');
  expect(screen.getAllByText(/sewer$/).map((title) => title.props.children)).toEqual([
    'Storängen sewer',
    'Another sewer',
    'A closed sewer',
  ]);
});

test("shows today's crew with their machines", async () => {
  const { foreman, project } = await createWorkDay();

  await launchSignedIn(foreman, `/projects/${project.id}`);

  expect(await screen.findByText('07:00–16:00 · Excavator 22 t')).toBeOnTheScreen();
});

test('counts lines that the phone does not hold in the hours so far', async () => {
  await openProjectWithOldHours();

  expect(await screen.findByLabelText(/Hours so far 10.5 h$/)).toBeOnTheScreen();
});

test('updates the hours so far when a line arrives', async () => {
  const { operator, project } = await openProjectWithOldHours();
  await screen.findByText('10.5 h');

  await createWorkLine(operator, project, { hours: 1 });

  expect(await screen.findByText('11.5 h')).toBeOnTheScreen();
});

test('shows the last fetched hours, with their time, after a restart offline', async () => {
  const { project, phone } = await openProjectWithOldHours();
  await screen.findByText('10.5 h');
  act(() => phone.network.setOnline(false));

  restartApp(phone);
  await screen.findAllByRole('tab');
  navigateTo(`/projects/${project.id}`);

  expect(await screen.findByLabelText(/Up to .*\d\d:\d\d 10.5 h$/)).toBeOnTheScreen();
});

test('gives the time of the totals offline', async () => {
  const { phone } = await openProjectWithOldHours();
  await pressButton(/Hours so far 10.5 h$/);

  act(() => phone.network.setOnline(false));

  expect(await screen.findByText(/^Totals up to .*\d\d:\d\d\./)).toBeOnTheScreen();
});

test('shows no partial sum offline when the totals were never fetched', async () => {
  const { operator, project } = await createWorkDay();
  await createWorkLine(operator, project);
  const phone = await launchSignedIn(operator);
  act(() => phone.network.setOnline(false));
  navigateTo(`/projects/${project.id}`);

  await pressButton(/Hours so far –$/);

  expect(await screen.findByText("The project's totals need coverage")).toBeOnTheScreen();
});

test('offers an operator no report', async () => {
  await openProjectWithOldHours();

  await screen.findByText('Close the day');
  expect(screen.queryByText('Send report')).toBeNull();
});
