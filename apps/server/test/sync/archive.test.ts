import { expect, test } from 'vitest';
import { sendMessage, updateMembership } from '../support/chatFixtures';
import { createArchivedProject } from '../support/createArchivedProject';
import { createCompanyAdmin, createProject, getDate } from '../support/fixtures';
import { reportDeviation } from '../support/reportDeviation';
import { fetchBody, pullChanges } from '../support/requests';
import { createDiaryEntry } from '../support/siteFixtures';

const NO_RECORDS = { projects: 0, conversations: 0, members: 0 };
const PROJECT_WITH_CHAT = { projects: 1, conversations: 1, members: 2 };

function countRecords({ changes }) {
  return Object.fromEntries(Object.keys(NO_RECORDS).map((table) => [table, changes[table]?.records.length ?? 0]));
}

function fetchSyncPage(user, cursor = '') {
  return fetchBody(user, 'GET', `/sync?cursor=${cursor}`);
}

test('leaves an archived project and its chat out of a first pull', async () => {
  const { operator } = await createArchivedProject(32);

  expect(countRecords(await fetchSyncPage(operator))).toEqual(NO_RECORDS);
});

test('puts a project closed 28 days ago in a first pull', async () => {
  const { operator } = await createArchivedProject(28);

  expect(countRecords(await fetchSyncPage(operator))).toEqual(PROJECT_WITH_CHAT);
});

test.each([
  [28, false],
  [32, true],
])('with a project closed %i days ago, a first pull sets has_archive to %s', async (ageDays, expected) => {
  const { operator } = await createArchivedProject(ageDays);

  expect((await fetchSyncPage(operator)).has_archive).toBe(expected);
});

test('puts an archived project in a first pull when an open deviation refers to it', async () => {
  const { operator, project } = await createArchivedProject();

  await reportDeviation(operator, { project_id: project.id });

  expect(countRecords(await fetchSyncPage(operator))).toEqual(PROJECT_WITH_CHAT);
});

test('puts an archived project in a first pull when its chat has a recent message', async () => {
  const { foreman, operator, conversation } = await createArchivedProject();

  await sendMessage(foreman, conversation.id, 'The customer asks for the drawings');

  expect(countRecords(await fetchSyncPage(operator))).toEqual(PROJECT_WITH_CHAT);
});

test('delivers an archived project and its chat with a new message', async () => {
  const { foreman, operator, conversation } = await createArchivedProject();
  const { cursor } = await pullChanges(operator);

  await sendMessage(foreman, conversation.id, 'The customer asks for the drawings');

  expect(countRecords(await fetchSyncPage(operator, cursor))).toEqual(PROJECT_WITH_CHAT);
});

test('delivers an archived project and its chat with a late record', async () => {
  const { foreman, operator, project } = await createArchivedProject();
  const { cursor } = await pullChanges(operator);

  await createDiaryEntry(foreman, project, { date: getDate(-45) });

  expect(countRecords(await fetchSyncPage(operator, cursor))).toEqual(PROJECT_WITH_CHAT);
});

test("delivers a changed member of an archived project's chat once", async () => {
  const { operator, conversation } = await createArchivedProject();
  const { cursor } = await pullChanges(operator);

  await updateMembership(operator, conversation.id, { muted: true });

  expect(countRecords(await fetchSyncPage(operator, cursor))).toEqual(PROJECT_WITH_CHAT);
});

test('delivers a reopened project with its chat and latest messages', async () => {
  const { admin, foreman, operator, project, conversation } = await createArchivedProject();
  await sendMessage(foreman, conversation.id, 'Done');
  const { cursor } = await pullChanges(operator);

  await fetchBody(admin, 'PUT', `/projects/${project.id}`, { ...project, status: 'active' });

  const page = await fetchSyncPage(operator, cursor);
  expect(countRecords(page)).toEqual(PROJECT_WITH_CHAT);
  expect(page.changes.messages.records).toMatchObject([{ body: 'Done' }]);
});

test('gives a member an archived project with its chat', async () => {
  const { operator } = await createArchivedProject();

  expect(countRecords(await fetchBody(operator, 'GET', '/sync/archive'))).toEqual(PROJECT_WITH_CHAT);
});

test('gives a non-member an archived project without its chat', async () => {
  const { admin } = await createArchivedProject();

  expect(countRecords(await fetchBody(admin, 'GET', '/sync/archive'))).toEqual({ ...NO_RECORDS, projects: 1 });
});

test("hides another member's mute in the archive", async () => {
  const { foreman, operator } = await createArchivedProject();

  const { changes } = await fetchBody(operator, 'GET', '/sync/archive');

  expect(changes.members.records.find((member) => member.user_id === foreman.id)).not.toHaveProperty('muted');
});

test('delivers each archived project once across pages', async () => {
  const admin = await createCompanyAdmin();
  const fields = { status: 'closed', updated_at: '2020-01-01T00:00:00Z' };
  const projects = await Promise.all(Array.from({ length: 51 }, () => createProject(admin, fields)));

  const firstPage = await fetchBody(admin, 'GET', '/sync/archive');
  const pages = [firstPage, await fetchBody(admin, 'GET', `/sync/archive?cursor=${firstPage.cursor}`)];

  const projectIds = pages.flatMap((page) => page.changes.projects.records).map(({ id }) => id);
  expect(pages.map((page) => page.has_more)).toEqual([true, false]);
  expect(projectIds).toEqual(projects.map(({ id }) => id).sort());
});
