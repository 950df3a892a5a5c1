import { randomUUID } from 'node:crypto';
import { Q } from '@nozbe/watermelondb';
import { createJob, publishPlan, startUserSession } from '../../../server/test/support/fixtures';
import { fetchBody, sendRequest } from '../../../server/test/support/requests';
import { queryRecords } from '../../src/database/queryRecords';
import { markMessageRead } from '../../src/features/chat/messages/queries';
import { queueMute } from '../../src/sync/queuePreferences';
import { drawPhotoIds } from './recordKinds';
import type { Step } from './startSimulation';

async function drawOwnMember({ app, random }: Step) {
  return random.drawItem(await queryRecords(app.session.database, 'members', [Q.where('user_id', app.user.id)]));
}

/** Returns false when the update failed because a pull had just removed the member. */
async function attemptMemberUpdate(update: Promise<void>) {
  try {
    await update;
    return true;
  } catch (error) {
    if (!error.message.endsWith('is not in the local database')) throw error;
    return false;
  }
}

export async function sendMessage(step: Step) {
  const { session, phone, user } = step.app;
  const { conversation_id } = await drawOwnMember(step);
  const [attachment_id = null] = await drawPhotoIds(step);
  const id = randomUUID();
  const content = { conversation_id, sender_id: user.id, body: `Message ${id}`, attachment_id };
  await session.outbox.saveRecord('messages', {
    ...content,
    id,
    company_id: user.company_id,
    attachment: attachment_id && session.uploads.statesById.getState()[attachment_id].upload,
    sequence_number: null,
    created_at: phone.clock.getCurrentTime().toISOString(),
  });
  step.model.addWrite('messages', id, { userId: user.id, content, timeMs: phone.clock.timeMs });
}

export async function readMessages(step: Step) {
  const { session } = step.app;
  const member = await drawOwnMember(step);
  const [message] = await queryRecords(session.database, 'messages', [
    Q.where('conversation_id', member.conversation_id),
    Q.where('sequence_number', Q.gt(member.last_read_sequence_number)),
    Q.sortBy('sequence_number', Q.desc),
    Q.take(1),
  ]);
  if (!message) return sendMessage(step);
  if (await attemptMemberUpdate(markMessageRead(session, member, message))) {
    step.model.getMember(member).readNumber = message.sequence_number;
  }
}

export async function toggleMute(step: Step) {
  const member = await drawOwnMember(step);
  if (await attemptMemberUpdate(queueMute(step.app.session, member.id, !member.muted))) {
    step.model.getMember(member).muted = !member.muted;
  }
}

/** The user leaves on another device, so the phone may still have writes queued for the group. */
export async function leaveGroup({ app, group, model }: Step) {
  model.addDeparture(app.user.id, group.id);
  await sendRequest(await startUserSession(app.user.email), 'DELETE', `/conversations/${group.id}/membership`);
}

export async function joinGroup({ admin, app, group }: Step) {
  const body = { user_ids: [app.user.id] };
  await fetchBody(await startUserSession(admin.email), 'POST', `/conversations/${group.id}/members`, body);
}

/** A published job makes the user a member of the project's chat. */
export async function toggleJob({ admin, app, jobIdsByUserId, model, project, projectConversation }: Step) {
  const planner = await startUserSession(admin.email);
  const jobId = jobIdsByUserId.get(app.user.id);
  if (jobIdsByUserId.delete(app.user.id)) {
    model.addDeparture(app.user.id, projectConversation.id);
    await fetchBody(planner, 'DELETE', `/jobs/${jobId}`);
  } else {
    const job = await createJob(planner, { project_id: project.id, user_id: app.user.id });
    await publishPlan(planner, job.date);
    jobIdsByUserId.set(app.user.id, job.id);
  }
}
