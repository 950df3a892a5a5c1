import { act, screen } from '@testing-library/react-native';
import { createProject, createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { createWorkLine } from '../../../server/test/support/siteFixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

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

test('shows no partial sum as the total offline', async () => {
  const { phone } = await openProjectWithOldHours();
  await screen.findByText('10.5 h');

  act(() => phone.network.setOnline(false));
  await pressButton(/Hours so far –$/);

  expect(await screen.findByText("The project's totals need coverage")).toBeOnTheScreen();
});

test('offers an operator no report', async () => {
  await openProjectWithOldHours();

  await screen.findByText('Close the day');
  expect(screen.queryByText('Send report')).toBeNull();
});
