import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompanyAdmin, createProject, createWorkDay, getDate } from '../support/fixtures';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { createDiaryEntry, fetchDiaryEntries } from '../support/siteFixtures';
import { downloadAttachment, uploadAttachment } from '../support/uploadAttachment';

test('makes the caller the author, whatever the body says', async () => {
  const { operator, foreman, project } = await createWorkDay();

  const entry = await createDiaryEntry(operator, project, { author_id: foreman.id });

  expect(entry.author_id).toBe(operator.id);
});

test("keeps the author through a foreman's edit", async () => {
  const { operator, foreman, project } = await createWorkDay();
  const entry = await createDiaryEntry(operator, project, { photo_ids: [await uploadAttachment(operator)] });

  const editedEntry = await fetchBody(foreman, 'PUT', `/diary-entries/${entry.id}`, { ...entry, text: 'Laid 26 m.' });

  expect(editedEntry).toEqual({ ...entry, text: 'Laid 26 m.' });
});

test.each(['PUT', 'DELETE'])("refuses an operator's %s of a colleague's entry", async (method) => {
  const { operator, foreman, project } = await createWorkDay();
  const entry = await createDiaryEntry(foreman, project);

  const response = await sendRequest(operator, method, `/diary-entries/${entry.id}`, entry);

  expect(response).toMatchObject(createRefusal(403, 'forbidden'));
});

test('keeps a correction when the original request arrives again', async () => {
  const { operator, project } = await createWorkDay();
  const entry = await createDiaryEntry(operator, project);
  await fetchBody(operator, 'PUT', `/diary-entries/${entry.id}`, {
    ...entry,
    text: 'Corrected',
    updated_at: undefined,
  });

  const storedEntry = await fetchBody(operator, 'PUT', `/diary-entries/${entry.id}`, entry);

  expect(storedEntry.text).toBe('Corrected');
});

test("lets colleagues read an entry's photos", async () => {
  const { operator, foreman, project } = await createWorkDay();
  const photoId = await uploadAttachment(foreman);

  await createDiaryEntry(foreman, project, { text: '', photo_ids: [photoId] });

  expect((await downloadAttachment(operator, photoId)).status).toBe(200);
});

test('refuses an entry with neither text nor photos', async () => {
  const { operator, project } = await createWorkDay();

  const response = await sendRequest(operator, 'PUT', `/diary-entries/${randomUUID()}`, {
    project_id: project.id,
    date: getDate(),
    text: ' ',
  });

  expect(response).toMatchObject(createRefusal(400, 'invalid_request'));
});

test("refuses another company's project", async () => {
  const { project } = await createWorkDay();

  await expect(createDiaryEntry(await createCompanyAdmin(), project)).rejects.toThrow('answered 404');
});

test('accepts an entry for a project that has closed', async () => {
  const { admin, operator } = await createWorkDay();
  const project = await createProject(admin, { status: 'closed' });

  expect(await createDiaryEntry(operator, project)).toMatchObject({ project_id: project.id });
});

test('tells other phones about a deletion', async () => {
  const { operator, foreman, project } = await createWorkDay();
  const entry = await createDiaryEntry(operator, project);
  const { cursor } = await pullChanges(foreman);

  await fetchBody(operator, 'DELETE', `/diary-entries/${entry.id}`);

  expect((await pullChanges(foreman, cursor)).getDeletedIds('diary_entries')).toEqual([entry.id]);
});

test('does not restore a deleted entry', async () => {
  const { operator, project } = await createWorkDay();
  const entry = await createDiaryEntry(operator, project);
  await fetchBody(operator, 'DELETE', `/diary-entries/${entry.id}`);

  const response = await sendRequest(operator, 'PUT', `/diary-entries/${entry.id}`, entry);

  expect(response).toMatchObject(createRefusal(410, 'record_deleted'));
});

test("lists one project's entries within the dates", async () => {
  const { admin, operator, project } = await createWorkDay();
  const oldEntry = await createDiaryEntry(operator, project, { date: getDate(-30) });
  await createDiaryEntry(operator, project);
  await createDiaryEntry(operator, await createProject(admin), { date: getDate(-30) });

  const { items } = await fetchBody(operator, 'GET', `/diary-entries?project_id=${project.id}&to=${getDate(-30)}`);

  expect(items).toEqual([oldEntry]);
});

test("ends colleagues' access to a deleted entry's photos", async () => {
  const { operator, foreman, project } = await createWorkDay();
  const photoId = await uploadAttachment(operator);
  const entry = await createDiaryEntry(operator, project, { photo_ids: [photoId] });

  await fetchBody(operator, 'DELETE', `/diary-entries/${entry.id}`);

  expect((await downloadAttachment(foreman, photoId)).status).toBe(404);
});

test('keeps the other entries when one is deleted', async () => {
  const { operator, project } = await createWorkDay();
  const entry = await createDiaryEntry(operator, project);
  const otherEntry = await createDiaryEntry(operator, project);

  await fetchBody(operator, 'DELETE', `/diary-entries/${entry.id}`);

  expect(await fetchDiaryEntries(operator)).toEqual([otherEntry]);
});
