import { screen, waitFor } from '@testing-library/react-native';
import { sendMessage } from '../../../server/test/support/chatFixtures';
import { createArchivedProject } from '../../../server/test/support/createArchivedProject';
import { createWorkDay, updateUser } from '../../../server/test/support/fixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test('lists an archived project on request', async () => {
  const { operator, project } = await createArchivedProject();
  await launchSignedIn(operator, '/projects');

  await pressButton('Show older projects');

  expect(await screen.findByText(project.name)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Show older projects')).toBeNull());
});

test('offers no older projects when the company has none', async () => {
  const { operator } = await createWorkDay();

  await launchSignedIn(operator, '/projects');

  await screen.findByText('Your job today');
  expect(screen.queryByText('Show older projects')).toBeNull();
});

test('loads the archive at the second attempt after a failed request', async () => {
  const { operator, project } = await createArchivedProject();
  const phone = await launchSignedIn(operator, '/projects');
  phone.network.answerWithError(/archive/, 503, 'internal_error', 1);
  await pressButton('Show older projects');
  await screen.findByRole('alert');

  await pressButton('Show older projects');

  expect(await screen.findByText(project.name)).toBeOnTheScreen();
});

test('offers the archive again after a pull from the start', async () => {
  const { admin, operator, project } = await createArchivedProject();
  await launchSignedIn(operator, '/projects');
  await pressButton('Show older projects');
  await screen.findByText(project.name);

  await updateUser(admin, operator, { role: 'foreman' });

  await waitFor(() => expect(screen.queryByText(project.name)).toBeNull());
  expect(await screen.findByText('Show older projects')).toBeOnTheScreen();
});

test("lists an archived project's chat on request", async () => {
  const { operator, project } = await createArchivedProject();
  await launchSignedIn(operator, '/chat');

  await pressButton('Show older project chats');

  expect(await screen.findByText(project.name)).toBeOnTheScreen();
});

test("lists an archived project's chat when it gets a message", async () => {
  const { foreman, operator, project, conversation } = await createArchivedProject();
  await launchSignedIn(operator, '/chat');

  await sendMessage(foreman, conversation.id, 'Drawings?');

  expect(await screen.findByLabelText(`${project.name}, Karin: Drawings?, 1 unread`)).toBeOnTheScreen();
});

test('names the archived project of an old job', async () => {
  const { foreman, project, job } = await createArchivedProject();

  await launchSignedIn(foreman, `/plan?date=${job.date}`);

  expect(await screen.findByText(project.name)).toBeOnTheScreen();
});

test('offers an archived project in the work book export', async () => {
  const { foreman, project } = await createArchivedProject();
  await launchSignedIn(foreman, '/work-lines/export');

  await pressButton(/^Project/);

  expect(await screen.findByRole('button', { name: project.name })).toBeOnTheScreen();
});

test("opens an archived project's chat from a link", async () => {
  const { operator, project } = await createArchivedProject();

  await launchSignedIn(operator, `/projects/${project.id}?tab=chat`);

  expect(await screen.findByText('Write the first one below.')).toBeOnTheScreen();
});
