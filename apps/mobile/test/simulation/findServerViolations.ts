import type { TestUser } from '../../../server/test/support/fixtures';
import { fetchServerView } from './fetchServerView';
import { recordKinds } from './recordKinds';
import type { Simulation } from './startSimulation';
import { hasContent, type RecordHistory, type WriteModel } from './WriteModel';

/** A deletion beats every edit. Otherwise the latest write wins, and either of two with the same time may. */
function isAllowedOutcome({ writes }: RecordHistory, record: object | undefined) {
  const keptWrites = writes.filter((write) => !write.isDiscarded);
  if (!record) return keptWrites.length === 0 || writes.some((write) => write.content === null);
  if (keptWrites.some((write) => write.content === null)) return false;
  const storedWrite = writes.find((write) => hasContent(record, write.content));
  return storedWrite !== undefined && keptWrites.every((write) => write.timeMs <= storedWrite.timeMs);
}

function findRecordViolations(model: WriteModel, records: { id: string }[]) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const wrongHistories = [...model.historiesById.values()].filter(
    (history) => !isAllowedOutcome(history, recordsById.get(history.id)),
  );
  const unknownRecords = records.filter(({ id }) => !model.historiesById.has(id));
  return [
    ...wrongHistories.map(
      (history) =>
        `lost write: server has ${JSON.stringify(recordsById.get(history.id))} for ${JSON.stringify(history)}`,
    ),
    ...unknownRecords.map((record) => `duplicate: nobody wrote ${JSON.stringify(record)}`),
  ];
}

/** A message that was refused, because its sender had left the conversation, holds up no later one. */
function findOrderViolations({ model, apps }: Simulation, messages) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const latestNumbers = new Map<string, number>();
  return model.getHistories('messages').flatMap(({ id }) => {
    const message = messagesById.get(id);
    const wasRefused = apps.some((app) => app.faultInjector.refusedRequestLines.has(`PUT /messages/${id}`));
    if (message?.attachment_id !== null || wasRefused) return [];
    const key = `${message.conversation_id}:${message.sender_id}`;
    const previousNumber = latestNumbers.get(key) ?? 0;
    latestNumbers.set(key, message.sequence_number);
    return message.sequence_number > previousNumber ? [] : [`wrong order: message ${id} overtook an earlier one`];
  });
}

function findStatusViolations(model: WriteModel, deviations) {
  const comments = deviations.flatMap((deviation) => deviation.status_changes.map((change) => change.comment));
  return model.statusChanges.flatMap(({ comment, isAcknowledged }) => {
    const storedCount = comments.filter((storedComment) => storedComment === comment).length;
    const isAllowed = storedCount === 1 || (storedCount === 0 && !isAcknowledged);
    return isAllowed ? [] : [`status change "${comment}" is stored ${storedCount} times`];
  });
}

function findSettingsViolations(model: WriteModel, users) {
  return users
    .filter((user) => !hasContent(user, model.settingsByUserId.get(user.id) ?? {}))
    .map((user) => `lost settings: server has ${JSON.stringify(user)}`);
}

/** Leaving a conversation resets its mute and read cursor. */
function findMemberViolations(model: WriteModel, ownMembers) {
  return ownMembers.flatMap((member) => {
    if (model.hasEverLeft(member.user_id, member.conversation_id)) return [];
    const { muted = false, readNumber } = model.getMember(member);
    const isExpected = member.muted === muted && member.last_read_sequence_number === readNumber;
    return isExpected ? [] : [`lost mute ${muted} or read cursor ${readNumber}: server has ${JSON.stringify(member)}`];
  });
}

function findRejectionViolations(model: WriteModel) {
  return model.rejections.flatMap(({ userId, id, code }) => {
    const writes = model.historiesById.get(id)?.writes ?? [];
    const conversationId = model.membersById.get(id)?.conversationId ?? writes[0]?.content.conversation_id;
    const isJustifiedByCode = {
      record_deleted: writes.some((write) => write.content === null),
      forbidden: writes.length > 0 && writes[0].userId !== userId,
      not_found: model.hasEverLeft(userId, conversationId),
    };
    return isJustifiedByCode[code] ? [] : [`unjustified rejection ${code} of ${id}: ${JSON.stringify(writes)}`];
  });
}

async function findPhotoViolations({ verifiedPhotoIds }: Simulation, user: TestUser, records) {
  const ids = records.flatMap(
    (record) => record.photo_ids ?? record.attachment_id ?? record.results?.[0].photo_id ?? [],
  );
  const violations: string[] = [];
  for (const id of ids) {
    if (verifiedPhotoIds.has(id)) continue;
    verifiedPhotoIds.add(id);
    const headers = { authorization: `Bearer ${user.accessToken}` };
    const response = await fetch(`${process.env.TEST_SERVER_URL}/attachments/${id}`, { headers });
    await response.arrayBuffer();
    if (!response.ok) violations.push(`lost photo: attachment ${id} answered ${response.status}`);
  }
  return violations;
}

/** Compares the server with the model. `getAllRecords` returns a whole table, as the admin sees it. */
export async function findServerViolations(simulation: Simulation, getAllRecords: (table: string) => object[]) {
  const { admin, apps, model } = simulation;
  const views = await Promise.all([admin, ...apps.map((app) => app.user)].map(fetchServerView));
  const [adminView] = views;
  const records = recordKinds.flatMap(({ table }) => getAllRecords(table));
  const messages = views.flatMap((view) => view.allMessages);
  const ownMembers = views.flatMap((view) =>
    view.getRecords('members').filter((member) => member.user_id === view.user.id),
  );
  const photoViolations = await Promise.all([
    findPhotoViolations(simulation, adminView.user, records),
    ...views.map((view) => findPhotoViolations(simulation, view.user, view.allMessages)),
  ]);

  return [
    ...findRecordViolations(model, [...records, ...messages]),
    ...findOrderViolations(simulation, messages),
    ...findStatusViolations(model, getAllRecords('deviations')),
    ...findSettingsViolations(model, adminView.getRecords('users')),
    ...findMemberViolations(model, ownMembers),
    ...findRejectionViolations(model),
    ...photoViolations.flat(),
  ];
}
