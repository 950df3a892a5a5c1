import { screen } from '@testing-library/react-native';
import { createGroupConversation, sendMessage, updateMembership } from '../../../server/test/support/chatFixtures';
import { updateUser } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { launchSignedIn } from '../support/launchApp';

test('marks a muted conversation', async () => {
  const { operator, conversation } = await createGroupConversation();
  await updateMembership(operator, conversation.id, { muted: true });

  await launchSignedIn(operator, '/chat');

  expect(await screen.findByRole('button', { name: /^Crew, .*Muted/ })).toBeOnTheScreen();
});

test("shows an erased sender as a deleted user, in the reader's language", async () => {
  const { admin, operator, conversation } = await createGroupConversation();
  await sendMessage(operator, conversation.id, 'Grus');
  await updateUser(admin, operator, { is_active: false });
  await fetchBody(admin, 'POST', `/users/${operator.id}/erasure`);
  await fetchBody(admin, 'PATCH', '/me', { language: 'sv' });

  await launchSignedIn(admin, '/chat');

  expect(await screen.findByText('Raderad användare: Grus')).toBeOnTheScreen();
});
