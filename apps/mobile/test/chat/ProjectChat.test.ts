import { screen, waitFor } from '@testing-library/react-native';
import { createProjectConversation, fetchMessageBodies, sendMessage } from '../../../server/test/support/chatFixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { submitMessage } from '../support/chatInteractions';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';

beforeAll(layOutLists);

test("sends a message from the project's Chat tab", async () => {
  const { operator, project, conversation } = await createProjectConversation();
  await launchSignedIn(operator, `/projects/${project.id}?tab=chat`);

  await submitMessage('Use the east gate.');

  await waitFor(async () =>
    expect(await fetchMessageBodies(operator, conversation.id)).toEqual(['Use the east gate.']),
  );
});

test('replaces the messages with an explanation when the last job is removed', async () => {
  const { foreman, operator, project, job, conversation } = await createProjectConversation();
  await sendMessage(operator, conversation.id, 'Gravel');
  await launchSignedIn(operator, `/projects/${project.id}?tab=chat`);
  await screen.findByText('Gravel');

  await fetchBody(foreman, 'DELETE', `/jobs/${job.id}`);

  expect(await screen.findByText('You are not in this chat')).toBeOnTheScreen();
  expect(screen.queryByText('Gravel')).toBeNull();
});

test("opens the project's conversation from the job on My Day, offline", async () => {
  const { operator, conversation } = await createProjectConversation();
  const phone = await launchSignedIn(operator);
  phone.network.setOnline(false);
  await screen.findByText('Hours missing');
  await screen.findByText(/^Offline/);

  await pressButton(/^Chat$/);

  await waitFor(() => expect(screen).toHavePathname(`/conversations/${conversation.id}`));
});
