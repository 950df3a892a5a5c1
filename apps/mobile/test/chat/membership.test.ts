import { screen, waitFor } from '@testing-library/react-native';
import {
  createDirectConversation,
  createGroupConversation,
  createProjectConversation,
  fetchMembership,
} from '../../../server/test/support/chatFixtures';
import { createUser } from '../../../server/test/support/fixtures';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test('adds a colleague to a group', async () => {
  const { admin, operator, conversation } = await createGroupConversation();
  const newcomer = await createUser(admin, { name: 'Åsa Öberg' });
  const phone = await launchSignedIn(operator, `/conversations/${conversation.id}/members`);

  await pressButton('Add people');
  await pressButton(newcomer.name, 'checkbox');
  await pressButton('Add to group');

  await waitFor(() => expect(phone.dialogs.toasts).toEqual(['Added to the group']));
  expect(await fetchMembership(newcomer, conversation.id)).toMatchObject({ user_id: newcomer.id });
});

test('renames a group', async () => {
  const { operator, conversation } = await createGroupConversation();
  await launchSignedIn(operator, `/conversations/${conversation.id}/members`);

  await pressButton('Rename group');
  await enterText('Group name', 'Night shift');
  await pressButton('Save');

  expect(await screen.findByText('Night shift')).toBeOnTheScreen();
});

test('sends a mute made offline on reconnect', async () => {
  const { recipient, conversation } = await createDirectConversation();
  const phone = await launchSignedIn(recipient, `/conversations/${conversation.id}`);
  phone.network.setOnline(false);

  await pressButton('Chat menu');
  await pressButton(/^Mute/);
  await screen.findByText('Foreman · Muted');
  phone.network.setOnline(true);

  await waitFor(async () => expect((await fetchMembership(recipient, conversation.id)).muted).toBe(true));
});

test('removes a group from the list on leaving it', async () => {
  const { operator } = await createGroupConversation();
  await launchSignedIn(operator, '/chat');

  await pressButton(/^Crew/);
  await pressButton('Chat menu');
  await pressButton('Leave chat');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test("doesn't offer to leave a project's chat", async () => {
  const { operator, conversation } = await createProjectConversation();
  await launchSignedIn(operator, `/conversations/${conversation.id}`);

  await pressButton('Chat menu');

  expect(await screen.findByText('Members')).toBeOnTheScreen();
  expect(screen.queryByText('Leave chat')).toBeNull();
});
