import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sendMessage } from '../support/chatFixtures';
import {
  createAsset,
  createCompanyAdmin,
  createCrew,
  createUser,
  createWorkDay,
  getDate,
  updateUser,
} from '../support/fixtures';
import { registerDevice } from '../support/registerDevice';
import { changeDeviationStatus, fetchDeviations, reportDeviation } from '../support/reportDeviation';
import { anonymous, createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { server } from '../support/testServer';
import { uploadAttachment } from '../support/uploadAttachment';
import { eraseUser } from './eraseUser';

const { database } = server.context;

/** Returns the name of every table, the task queue's included, that has `text` in any column. */
async function searchTables(text: string) {
  const { rows: tables } = await sql`
    SELECT schemaname, tablename FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename
  `.execute(database);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      SELECT FROM ${sql.id(schemaname, tablename)} AS record WHERE strpos(lower(record::text), lower(${text})) > 0
    `.execute(database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** Returns a user with a unique name who has used the app, and whose tasks are still waiting. */
async function createActiveUser() {
  const { admin, operator, project, asset } = await createWorkDay();
  const user = { ...operator, name: `Name ${randomUUID()}` };
  await updateUser(admin, user, { role: 'foreman' });
  const device = await registerDevice(user);
  const conversation = await fetchBody(user, 'POST', '/conversations', { user_ids: [admin.id] });
  await sendMessage(user, conversation.id, 'Gravel at 08:30');
  const deviation = await reportDeviation(user, { asset_id: asset.id, photo_ids: [await uploadAttachment(user)] });
  await changeDeviationStatus(user, deviation.id, 'closed', 'Repaired');
  const day = { project_id: project.id, date: getDate() };
  await fetchBody(user, 'PUT', `/diary-entries/${randomUUID()}`, { ...day, text: 'Trench dug' });
  await fetchBody(user, 'PUT', `/work-lines/${randomUUID()}`, { ...day, hours: 8 });
  await fetchBody(anonymous, 'POST', '/auth/request-password-reset', { email: user.email });
  await sendRequest(anonymous, 'POST', '/auth/sign-in', { email: user.email, password: 'incorrect' });
  return { admin, user, device };
}

test('leaves the name, the e-mail address and the push token in no table', async () => {
  const { admin, user, device } = await createActiveUser();
  const searchIdentifiers = () => Promise.all([user.name, user.email, device.push_id].map(searchTables));
  expect(await searchIdentifiers()).toEqual([['users'], ['accounts', 'users'], ['devices']]);

  await eraseUser(admin, user);

  expect(await searchIdentifiers()).toEqual([[], [], []]);
});

test('removes a task that failed permanently with an SMTP refusal of the address', async () => {
  const { admin, operator } = await createCrew();
  await sql`
    SELECT graphile_worker.permanently_fail_jobs(
      ARRAY[(graphile_worker.add_job('send_password_code')).id], ${`550 <${operator.email}> is unknown`}
    )
  `.execute(database);
  expect(await searchTables(operator.email)).toContain('_private_jobs');

  await eraseUser(admin, operator);

  expect(await searchTables(operator.email)).toEqual([]);
});

test('keeps authored records', async () => {
  const { admin, operator } = await createCrew();
  const deviation = await reportDeviation(operator);

  await eraseUser(admin, operator);

  expect(await fetchDeviations(admin)).toEqual([deviation]);
});

test("replaces the name on colleagues' phones", async () => {
  const { admin, foreman, operator } = await createCrew();
  const { cursor } = await pullChanges(foreman);

  await eraseUser(admin, operator);

  expect((await pullChanges(foreman, cursor)).getRecords('users')).toMatchObject([
    { id: operator.id, name: 'Deleted user', is_erased: true },
  ]);
});

test('keeps the account of someone who now works for another company', async () => {
  const { admin, operator } = await createCrew();
  await fetchBody(operator, 'POST', '/me/deletion-request');
  await createUser(await createCompanyAdmin(), { email: operator.email });

  await fetchBody(admin, 'POST', `/users/${operator.id}/erasure`);

  expect(await sendRequest(anonymous, 'POST', '/auth/sign-in', operator)).toMatchObject({ status: 200 });
});

test('refuses to reactivate an erased user', async () => {
  const { admin, operator } = await createCrew();
  await updateUser(admin, operator, { is_active: false });

  await fetchBody(admin, 'POST', `/users/${operator.id}/erasure`);

  const response = await sendRequest(admin, 'PUT', `/users/${operator.id}`, { ...operator, is_active: true });
  expect(response).toMatchObject(createRefusal(409, 'deletion_requested'));
});

test('accepts a repeated erasure', async () => {
  const { admin, operator } = await createCrew();
  await eraseUser(admin, operator);

  expect(await sendRequest(admin, 'POST', `/users/${operator.id}/erasure`)).toMatchObject({ status: 204 });
});

test('refuses to erase an active user', async () => {
  const { admin, operator } = await createCrew();

  expect(await sendRequest(admin, 'POST', `/users/${operator.id}/erasure`)).toMatchObject(
    createRefusal(409, 'user_active'),
  );
});

test('removes only the erased user as a default driver', async () => {
  const { admin, foreman, operator } = await createCrew();
  for (const { id, name } of [foreman, operator])
    await createAsset(admin, { kind: 'vehicle', name, default_driver_id: id });

  await eraseUser(admin, operator);

  const assets = (await pullChanges(admin)).getRecords('assets');
  expect(assets.flatMap((asset) => asset.default_driver_id ?? [])).toEqual([foreman.id]);
});
