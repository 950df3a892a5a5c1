import { screen, waitFor } from '@testing-library/react-native';
import { createDirectConversation } from '../../../server/test/support/chatFixtures';
import { launchSignedIn, navigateTo } from '../support/launchApp';
import { createPhone } from '../support/phones';

const planData = { date: '2026-05-12' };

/** Opens a conversation on a phone that has a notification for it, and one for a plan. */
async function openNotifiedConversation() {
  const { recipient, conversation } = await createDirectConversation();
  const messageData = { conversation_id: conversation.id };
  const phone = createPhone();
  const { pushReceiver } = phone;
  pushReceiver.notifications = [messageData, planData];

  await launchSignedIn(recipient, `/conversations/${conversation.id}`, phone);
  await waitFor(() => expect(pushReceiver.notifications).toHaveLength(1));
  return { pushReceiver, messageData };
}

test('removes the notifications of a conversation that is opened', async () => {
  const { pushReceiver } = await openNotifiedConversation();

  expect(pushReceiver.notifications).toEqual([planData]);
});

test('shows no banner for the conversation on screen', async () => {
  const { pushReceiver, messageData } = await openNotifiedConversation();

  pushReceiver.receivePush(messageData);

  expect(pushReceiver.notifications).not.toContainEqual(messageData);
});

test('shows a banner while another screen covers the conversation', async () => {
  const { pushReceiver, messageData } = await openNotifiedConversation();
  navigateTo('/account');
  await screen.findByRole('heading', { name: 'My account' });

  pushReceiver.receivePush(messageData);

  expect(pushReceiver.notifications).toContainEqual(messageData);
});
