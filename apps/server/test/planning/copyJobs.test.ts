import { expect, test } from 'vitest';
import { createJob, createWorkDay, updateUser } from '../support/fixtures';
import { createRefusal, fetchBody, sendRequest } from '../support/requests';

const THURSDAY = '2100-01-07';
const FRIDAY = '2100-01-08';
const SATURDAY = '2100-01-09';
const MONDAY = '2100-01-11';

function copyToFriday(foreman, fromDate) {
  return fetchBody(foreman, 'POST', `/plans/${FRIDAY}/copy`, { from: fromDate });
}

async function fetchCopies(foreman) {
  return (await fetchBody(foreman, 'GET', `/jobs?from=${FRIDAY}`)).items.reverse();
}

async function createThursdayJob() {
  const workDay = await createWorkDay();
  const job = await createJob(workDay.foreman, { ...workDay.job, date: THURSDAY, notes: 'East gate' });
  return { ...workDay, job, repeatPath: `/jobs/${job.id}/repeat` };
}

test("copies a day's jobs as drafts", async () => {
  const { foreman, job } = await createWorkDay();
  const { project_id, user_id, asset_id, start_time, end_time } = job;

  await copyToFriday(foreman, job.date);

  expect(await fetchCopies(foreman)).toMatchObject([
    { project_id, user_id, asset_id, start_time, end_time, date: FRIDAY, published: false },
  ]);
});

test('copies once when the request is sent twice at the same time', async () => {
  const { foreman, job } = await createWorkDay();

  await Promise.all([copyToFriday(foreman, job.date), copyToFriday(foreman, job.date)]);

  expect(await fetchCopies(foreman)).toHaveLength(1);
});

test('leaves out a person who is already booked at that time', async () => {
  const { foreman, job } = await createWorkDay();
  await createJob(foreman, { ...job, date: FRIDAY, start_time: '15:00', end_time: '20:00' });

  expect(await copyToFriday(foreman, job.date)).toEqual({ created_count: 0, skipped_count: 1 });
});

test('copies the job of a person who is booked at another time', async () => {
  const { foreman, job } = await createWorkDay();
  await createJob(foreman, { ...job, date: FRIDAY, start_time: '16:00', end_time: '20:00' });

  expect(await copyToFriday(foreman, job.date)).toEqual({ created_count: 1, skipped_count: 0 });
});

test.each([
  [
    'a closed project',
    ({ admin, project }) => fetchBody(admin, 'PUT', `/projects/${project.id}`, { ...project, status: 'closed' }),
  ],
  ['a deactivated person', ({ admin, operator }) => updateUser(admin, operator, { is_active: false })],
  [
    'a deactivated asset',
    ({ admin, asset }) => fetchBody(admin, 'PUT', `/assets/${asset.id}`, { ...asset, is_active: false }),
  ],
])('leaves out the job of %s', async (_description, applyChange) => {
  const workDay = await createWorkDay();
  await applyChange(workDay);

  expect(await copyToFriday(workDay.foreman, workDay.job.date)).toEqual({ created_count: 0, skipped_count: 1 });
});

test('repeats a job as drafts from Monday to Friday by default', async () => {
  const { foreman, repeatPath } = await createThursdayJob();

  await fetchBody(foreman, 'POST', repeatPath, { to: MONDAY });

  expect(await fetchCopies(foreman)).toMatchObject(
    [FRIDAY, MONDAY].map((date) => ({ date, notes: 'East gate', published: false })),
  );
});

test('repeats a job on the chosen weekdays', async () => {
  const { foreman, repeatPath } = await createThursdayJob();

  await fetchBody(foreman, 'POST', repeatPath, { to: MONDAY, weekdays: [6] });

  expect(await fetchCopies(foreman)).toMatchObject([{ date: SATURDAY }]);
});

test('adds nothing when a repeat is sent again', async () => {
  const { foreman, repeatPath } = await createThursdayJob();
  await fetchBody(foreman, 'POST', repeatPath, { to: MONDAY });

  expect(await fetchBody(foreman, 'POST', repeatPath, { to: MONDAY })).toEqual({ created_count: 0, skipped_count: 2 });
});

test.each([{ to: THURSDAY }, { to: '2100-03-11' }, { to: MONDAY, weekdays: [] }, { to: MONDAY, weekdays: [0] }])(
  'refuses a repeat with %j',
  async (body) => {
    const { foreman, repeatPath } = await createThursdayJob();

    expect(await sendRequest(foreman, 'POST', repeatPath, body)).toMatchObject(createRefusal(400, 'invalid_request'));
  },
);

test("refuses to repeat a closed project's job", async () => {
  const { admin, project, repeatPath } = await createThursdayJob();
  await fetchBody(admin, 'PUT', `/projects/${project.id}`, { ...project, status: 'closed' });

  expect(await sendRequest(admin, 'POST', repeatPath, { to: MONDAY })).toMatchObject(
    createRefusal(409, 'project_closed'),
  );
});

test('copies a job when only a colleague is booked at that time', async () => {
  const { foreman, job } = await createWorkDay();
  await createJob(foreman, { ...job, date: FRIDAY, user_id: foreman.id, asset_id: null });

  expect(await copyToFriday(foreman, job.date)).toEqual({ created_count: 1, skipped_count: 0 });
});

test('copies a job without an asset', async () => {
  const { foreman, job } = await createWorkDay();
  await createJob(foreman, { ...job, date: THURSDAY, asset_id: null });

  expect(await copyToFriday(foreman, THURSDAY)).toEqual({ created_count: 1, skipped_count: 0 });
});

test('repeats a job through the 62nd day', async () => {
  const { foreman, repeatPath } = await createThursdayJob();

  await fetchBody(foreman, 'POST', repeatPath, { to: '2100-03-10' });

  expect((await fetchCopies(foreman)).at(-1).date).toBe('2100-03-10');
});
