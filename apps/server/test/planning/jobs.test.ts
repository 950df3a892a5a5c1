import { randomUUID } from 'node:crypto';
import { addDaysToDate } from '@groundworks/domain/common/dates';
import { expect, test } from 'vitest';
import { createJob, createProject, createWorkDay, publishPlan, updateUser } from '../support/fixtures';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';

function putNewJob(caller, job, changes = {}) {
  return sendRequest(caller, 'PUT', `/jobs/${randomUUID()}`, { ...job, ...changes });
}

async function fetchJobIds(caller, query = '') {
  const { items } = await fetchBody(caller, 'GET', `/jobs?${query}`);
  return items.map((job) => job.id);
}

test('creates a draft, whatever the request says', async () => {
  const { foreman, job } = await createWorkDay();

  expect((await putNewJob(foreman, job, { published: true })).body.published).toBe(false);
});

test('stores a night shift', async () => {
  const { foreman, job } = await createWorkDay();
  const times = { start_time: '22:00', end_time: '06:00' };

  expect((await putNewJob(foreman, job, times)).body).toMatchObject(times);
});

test.each([{ end_time: '07:00' }, { start_time: '7:00' }, { end_time: '24:00' }, { date: '2027-02-30' }])(
  'refuses a job with %j',
  async (changes) => {
    const { foreman, job } = await createWorkDay();

    expect(await putNewJob(foreman, job, changes)).toMatchObject(createRefusal(400, 'invalid_request'));
  },
);

test.each(['project_id', 'user_id', 'asset_id'])("refuses another company's %s", async (field) => {
  const { foreman, job } = await createWorkDay();
  const { job: otherJob } = await createWorkDay();

  expect(await putNewJob(foreman, job, { [field]: otherJob[field] })).toMatchObject(createRefusal(404, 'not_found'));
});

test('refuses a new job on a closed project', async () => {
  const { admin, project, job } = await createWorkDay();
  await fetchBody(admin, 'PUT', `/projects/${project.id}`, { ...project, status: 'closed' });

  expect(await putNewJob(admin, job)).toMatchObject(createRefusal(409, 'project_closed'));
});

test('refuses to move a job to a closed project', async () => {
  const { admin, job } = await createWorkDay();
  const closedProject = await createProject(admin, { status: 'closed' });

  const response = await sendRequest(admin, 'PUT', `/jobs/${job.id}`, { ...job, project_id: closedProject.id });

  expect(response).toMatchObject(createRefusal(409, 'project_closed'));
});

test("keeps a closed project's job editable", async () => {
  const { admin, project, job } = await createWorkDay();
  await fetchBody(admin, 'PUT', `/projects/${project.id}`, { ...project, status: 'closed' });

  expect(await fetchBody(admin, 'PUT', `/jobs/${job.id}`, { ...job, end_time: '12:00' })).toMatchObject({
    end_time: '12:00',
  });
});

test('refuses a new job for a deactivated person', async () => {
  const { admin, operator, job } = await createWorkDay();
  await updateUser(admin, operator, { is_active: false });

  expect(await putNewJob(admin, job)).toMatchObject(createRefusal(409, 'user_inactive'));
});

test('refuses a new job with a deactivated asset', async () => {
  const { admin, asset, job } = await createWorkDay();
  await fetchBody(admin, 'PUT', `/assets/${asset.id}`, { ...asset, is_active: false });

  expect(await putNewJob(admin, job)).toMatchObject(createRefusal(409, 'asset_inactive'));
});

test('shows an edit of a published job to the operator at once', async () => {
  const { foreman, operator, job } = await createWorkDay();

  await fetchBody(foreman, 'PUT', `/jobs/${job.id}`, { ...job, notes: 'East gate' });

  expect((await pullChanges(operator)).getRecords('jobs')).toMatchObject([{ notes: 'East gate', published: true }]);
});

test("removes a job from the operator's phone", async () => {
  const { foreman, operator, job } = await createWorkDay();
  const { cursor } = await pullChanges(operator);

  await fetchBody(foreman, 'DELETE', `/jobs/${job.id}`);

  expect((await pullChanges(operator, cursor)).getDeletedIds('jobs')).toEqual([job.id]);
});

test('accepts a repeated removal', async () => {
  const { foreman, job } = await createWorkDay();
  await fetchBody(foreman, 'DELETE', `/jobs/${job.id}`);

  expect((await sendRequest(foreman, 'DELETE', `/jobs/${job.id}`)).status).toBe(204);
});

test('publishes only the drafts of the named date', async () => {
  const { foreman, operator, job } = await createWorkDay();
  const publishedJob = await createJob(foreman, { ...job, date: '2100-01-11' });
  await createJob(foreman, { ...job, date: '2100-01-12' });

  expect(await publishPlan(foreman, '2100-01-11')).toEqual({ published_count: 1 });
  expect(await fetchJobIds(operator)).toEqual([publishedJob.id, job.id]);
});

test('lists drafts to a foreman, with both ends of the range included', async () => {
  const { foreman, job } = await createWorkDay();
  const [firstJob, secondJob] = await Promise.all(
    [11, 12, 13].map((day) => createJob(foreman, { ...job, date: `2100-01-${day}` })),
  );

  expect(await fetchJobIds(foreman, 'from=2100-01-11&to=2100-01-12')).toEqual([secondJob.id, firstJob.id]);
});

test('lists each job once across pages', async () => {
  const { foreman, job } = await createWorkDay();
  for (const hour of [17, 18, 19, 20]) {
    const { id } = await createJob(foreman, { ...job, start_time: `${hour}:00`, end_time: `${hour}:30` });
    await fetchBody(foreman, 'POST', `/jobs/${id}/repeat`, {
      to: addDaysToDate(job.date, 59),
      weekdays: [1, 2, 3, 4, 5, 6, 7],
    });
  }

  const firstPage = await fetchBody(foreman, 'GET', '/jobs');
  const lastPage = await fetchBody(foreman, 'GET', `/jobs?cursor=${firstPage.next_cursor}`);

  expect([firstPage.items.length, lastPage.items.length, lastPage.next_cursor]).toEqual([200, 41, null]);
  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(241);
});

test.each([
  ['person', ({ admin, operator }) => updateUser(admin, operator, { is_active: false })],
  ['asset', ({ admin, asset }) => fetchBody(admin, 'PUT', `/assets/${asset.id}`, { ...asset, is_active: false })],
])('keeps the job of a deactivated %s editable', async (_description, deactivateRecord) => {
  const workDay = await createWorkDay();
  const { foreman, job } = workDay;
  await deactivateRecord(workDay);

  const editedJob = await fetchBody(foreman, 'PUT', `/jobs/${job.id}`, { ...job, end_time: '12:00' });

  expect(editedJob.end_time).toBe('12:00');
});

test('lists only the jobs of the named project', async () => {
  const { admin, job } = await createWorkDay();
  await createJob(admin, { ...job, project_id: (await createProject(admin)).id });

  expect(await fetchJobIds(admin, `project_id=${job.project_id}`)).toEqual([job.id]);
});
