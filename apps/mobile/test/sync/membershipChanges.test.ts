import { createGroupConversation } from '../../../server/test/support/chatFixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { queryRecords } from '../../src/database/queryRecords';
import { queueMute } from '../../src/sync/queuePreferences';
import { queueMessage } from '../support/chatInteractions';
import { startAppWithoutSocket } from '../support/headlessApps';

async function startMemberApp() {
  const crew = await createGroupConversation();
  return { ...crew, ...(await startAppWithoutSocket(crew.operator)) };
}

async function queryOwnMembers({ database, userId }) {
  return (await queryRecords(database, 'members')).filter((member) => member.user_id === userId);
}

test('holds one membership after the user left and rejoined while a mute was queued', async () => {
  const { phone, session, foreman, operator, conversation } = await startMemberApp();
  phone.network.answerWithError(/^PATCH/, 500, 'internal_error', 1);
  const [member] = await queryOwnMembers(session);
  await queueMute(session, member.id, true);
  await fetchBody(operator, 'DELETE', `/conversations/${conversation.id}/membership`);
  await fetchBody(foreman, 'POST', `/conversations/${conversation.id}/members`, { user_ids: [operator.id] });

  await session.sync.runner.requestPull();
  await session.sync.runner.requestRetry();

  expect(await queryOwnMembers(session)).toHaveLength(1);
});

test('keeps no message whose delivery is confirmed after the user has left', async () => {
  const { phone, session, operator, conversation } = await startMemberApp();
  phone.network.dropNextResponse(/^PUT/);
  await queueMessage(session, conversation, 'Gravel');
  await session.sync.runner.requestFlush();
  await fetchBody(operator, 'DELETE', `/conversations/${conversation.id}/membership`);

  await session.sync.runner.requestPull();
  await session.sync.runner.requestRetry();

  expect(await queryRecords(session.database, 'messages')).toEqual([]);
});
