import { expect, test } from 'vitest';
import { createCompanyAdmin, createProject, createWorkDay, getDate } from '../support/fixtures';
import { createRefusal, fetchBody, sendRequest } from '../support/requests';
import { createWorkLine, fetchWorkLines } from '../support/siteFixtures';

test('lets a foreman enter hours for a crew member', async () => {
  const { operator, foreman, project } = await createWorkDay();

  const line = await createWorkLine(foreman, project, { user_id: operator.id });

  expect(line.user_id).toBe(operator.id);
});

test("refuses an operator's hours for a colleague", async () => {
  const { operator, foreman, project } = await createWorkDay();

  await expect(createWorkLine(operator, project, { user_id: foreman.id })).rejects.toThrow('answered 403');
});

test("keeps the line's person through a foreman's edit", async () => {
  const { operator, foreman, project } = await createWorkDay();
  const line = await createWorkLine(operator, project);

  const editedLine = await fetchBody(foreman, 'PUT', `/work-lines/${line.id}`, {
    ...line,
    user_id: foreman.id,
    hours: 7.5,
  });

  expect(editedLine).toMatchObject({ user_id: operator.id, hours: 7.5 });
});

test.each(['PUT', 'DELETE'])("refuses an operator's %s of a colleague's line", async (method) => {
  const { operator, foreman, project } = await createWorkDay();
  const line = await createWorkLine(foreman, project);

  const response = await sendRequest(operator, method, `/work-lines/${line.id}`, { ...line, user_id: operator.id });

  expect(response).toMatchObject(createRefusal(403, 'forbidden'));
});

test.each([
  { hours: -1 },
  { hours: 24.5 },
  { hours: 7.125 },
  { hours: 0 },
  { quantity: 1e9 },
  { quantity: 0.0001 },
  { quantity_unit: 'kg' },
])('refuses %o', async (fields) => {
  const { operator, project } = await createWorkDay();

  await expect(createWorkLine(operator, project, fields)).rejects.toThrow('answered 400');
});

test('answers a repeated deletion with 204', async () => {
  const { operator, project } = await createWorkDay();
  const line = await createWorkLine(operator, project);
  await fetchBody(operator, 'DELETE', `/work-lines/${line.id}`);

  expect((await sendRequest(operator, 'DELETE', `/work-lines/${line.id}`)).status).toBe(204);
});

test("sums all of one project's lines exactly, whatever their age", async () => {
  const { admin, operator, project, asset } = await createWorkDay();
  const gravel = { material: 'Gravel', quantity_unit: 't' };
  await createWorkLine(operator, project, { ...gravel, hours: 0.1, quantity: 1.1, date: getDate(-400) });
  await createWorkLine(operator, project, { ...gravel, hours: 0.2, quantity: 2.2, asset_id: asset.id });
  await createWorkLine(operator, await createProject(admin));

  expect(await fetchBody(operator, 'GET', `/projects/${project.id}/work-totals`)).toEqual({
    hours: 0.3,
    users: [{ id: operator.id, hours: 0.3 }],
    assets: [{ id: asset.id, hours: 0.2 }],
    materials: [{ ...gravel, quantity: 3.3 }],
  });
});

test("answers 404 for the totals of another company's project", async () => {
  const { project } = await createWorkDay();

  const response = await sendRequest(await createCompanyAdmin(), 'GET', `/projects/${project.id}/work-totals`);

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});

test('keeps the other lines when one is deleted', async () => {
  const { operator, project } = await createWorkDay();
  const line = await createWorkLine(operator, project);
  const otherLine = await createWorkLine(operator, project);

  await fetchBody(operator, 'DELETE', `/work-lines/${line.id}`);

  expect(await fetchWorkLines(operator)).toEqual([otherLine]);
});
