import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { DEVIATION_STATUSES, DeviationSchema } from '@groundworks/domain/deviations/schemas';
import { queryRecord, queryRecords } from '../../src/database/queryRecords';
import { queueSettings } from '../../src/sync/queuePreferences';
import { type RecordKind, recordKinds } from './recordKinds';
import { attemptRequest } from './SimulatedApp';
import type { Step } from './startSimulation';

/** Few enough that two phones often change the same record. */
const RECENT_RECORD_COUNT = 5;

async function isForeman({ app }: Step) {
  return (await queryRecord(app.session.database, 'users', app.user.id)).role === 'foreman';
}

/** Returns a recent record that the phone offers to change, if there is one. */
async function drawEditableRecord(step: Step, { table, editors }: RecordKind) {
  const { app, model, random } = step;
  const canEditAll = editors === 'author_and_foremen' && (await isForeman(step));
  const histories = model.getHistories(table).filter(({ writes }) => canEditAll || writes[0].userId === app.user.id);
  const records = await Promise.all(
    histories.slice(-RECENT_RECORD_COUNT).map(({ id }) => queryRecord(app.session.database, table, id)),
  );
  return random.drawItem(records.filter((record) => record !== null));
}

async function saveVersion({ app, model }: Step, { table }: RecordKind, record, content: object) {
  const { database, outbox, userId } = app.session;
  // The read and the write are adjacent in the database's queue, so no pull falls between them.
  const [editedRecord] = await Promise.all([
    database.read(() => queryRecord(database, table, record.id)),
    outbox.saveRecord(table, { ...record, ...content }),
  ]);
  model.addWrite(table, record.id, { userId, content, timeMs: app.phone.clock.timeMs }, editedRecord);
}

export async function createRecord(step: Step, kind = step.random.drawItem(recordKinds)) {
  const record = { id: randomUUID(), company_id: step.admin.company_id, updated_at: '' };
  await saveVersion(step, kind, { ...record, ...kind.createFixedFields(step) }, await kind.createContent(step, 1));
  return record;
}

export async function editRecord(step: Step) {
  const kind = step.random.drawItem(recordKinds.filter(({ editors }) => editors !== 'nobody'));
  const record = await drawEditableRecord(step, kind);
  if (!record) return createRecord(step);
  const versionNumber = step.model.historiesById.get(record.id).writes.length + 1;
  await saveVersion(step, kind, record, await kind.createContent(step, versionNumber, record));
}

/** Half of the time it undoes a record at once, as a mistaken tap on the load counter is undone. */
export async function deleteRecord(step: Step) {
  const { app, model, random } = step;
  const kind = random.drawItem(recordKinds.filter(({ isDeletable }) => isDeletable));
  const record = (random.drawBoolean() && (await drawEditableRecord(step, kind))) || (await createRecord(step, kind));
  // Lets a new record's request leave the phone.
  await setImmediate();
  await app.session.outbox.deleteRecord(kind.table, record.id);
  model.addWrite(kind.table, record.id, { userId: app.user.id, content: null, timeMs: app.phone.clock.timeMs });
}

/** A status change is not queued. Its request succeeds or the user sees it fail. */
export async function changeDeviationStatus(step: Step) {
  const { app, model, random } = step;
  const deviation = random.drawItem(model.getHistories('deviations').slice(-2));
  if (!deviation || !(await isForeman(step))) return editRecord(step);

  const comment = `Comment ${model.statusChanges.length + 1}`;
  const body = { id: randomUUID(), status: random.drawItem(DEVIATION_STATUSES), comment };
  const isAcknowledged = await attemptRequest(
    app.session.api.fetchJson({ method: 'POST', path: `/deviations/${deviation.id}/status`, body }, DeviationSchema),
  );
  model.statusChanges.push({ comment, isAcknowledged });
}

export async function changeSetting({ app, model, random }: Step) {
  const settings = random.drawItem([
    { language: random.drawItem(['en', 'sv'] as const) },
    { notify_messages: random.drawBoolean() },
    { notify_plan: random.drawBoolean() },
  ]);
  await queueSettings(app.session, settings);
  model.settingsByUserId.set(app.user.id, { ...model.settingsByUserId.get(app.user.id), ...settings });
}

/** Retries or discards each rejected entry, as on the "Unsent items" screen. */
export async function resolveRejections({ app, model, random }: Step) {
  const { database, outbox, userId } = app.session;
  for (const { id, rejection_code: code } of await queryRecords(database, 'outbox_entries')) {
    if (code === null) continue;
    model.rejections.push({ userId, id, code });
    if (random.drawBoolean()) {
      await outbox.retryEntry(id);
    } else {
      await outbox.discardEntry(id);
      model.discardWrites(userId, id);
    }
  }
}
