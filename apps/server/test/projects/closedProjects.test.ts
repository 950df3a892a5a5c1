import { expect, test } from 'vitest';
import { createProjectConversation, fetchMessageBodies, sendMessage } from '../support/chatFixtures';
import { fetchBody } from '../support/requests';
import { createWorkLine, fetchWorkLines } from '../support/siteFixtures';

async function createClosedProject() {
  const { admin, operator, project, conversation } = await createProjectConversation();
  await fetchBody(admin, 'PUT', `/projects/${project.id}`, { name: project.name, status: 'closed' });
  return { operator, project, conversation };
}

test('accepts a work line that was queued before its project closed', async () => {
  const { operator, project } = await createClosedProject();

  await createWorkLine(operator, project, { hours: 7.5 });

  expect(await fetchWorkLines(operator)).toMatchObject([{ project_id: project.id, hours: 7.5 }]);
});

test('accepts a message that was queued before its project closed', async () => {
  const { operator, conversation } = await createClosedProject();

  await sendMessage(operator, conversation.id, 'The gate is locked.');

  expect(await fetchMessageBodies(operator, conversation.id)).toEqual(['The gate is locked.']);
});
