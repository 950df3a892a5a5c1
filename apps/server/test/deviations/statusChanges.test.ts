import { expect, test } from 'vitest';
import { createCrew } from '../support/fixtures';
import { changeDeviationStatus, reportDeviation } from '../support/reportDeviation';
import { createRefusal, fetchBody, sendRequest } from '../support/requests';

async function createReportedDeviation() {
  const crew = await createCrew();
  return { ...crew, deviation: await reportDeviation(crew.operator, { updated_at: '2024-05-12T10:00:00Z' }) };
}

test('keeps the author, time and comment of each change', async () => {
  const { admin, foreman, deviation } = await createReportedDeviation();
  await changeDeviationStatus(foreman, deviation.id, 'in_progress', 'Glass ordered');

  const { status_changes } = await changeDeviationStatus(admin, deviation.id, 'closed', 'Replaced');

  expect(status_changes).toEqual([
    { status: 'in_progress', comment: 'Glass ordered', user_id: foreman.id, changed_at: expect.any(String) },
    { status: 'closed', comment: 'Replaced', user_id: admin.id, changed_at: expect.any(String) },
  ]);
});

test('sets close_comment on closing', async () => {
  const { foreman, deviation } = await createReportedDeviation();

  const closedDeviation = await changeDeviationStatus(foreman, deviation.id, 'closed', 'Replaced');

  expect(closedDeviation).toMatchObject({ status: 'closed', close_comment: 'Replaced' });
});

test('clears close_comment on reopening', async () => {
  const { foreman, deviation } = await createReportedDeviation();
  await changeDeviationStatus(foreman, deviation.id, 'closed', 'Replaced');

  const reopenedDeviation = await changeDeviationStatus(foreman, deviation.id, 'open', 'It leaks');

  expect(reopenedDeviation).toMatchObject({ status: 'open', close_comment: null });
});

test('records a repeated request once', async () => {
  const { foreman, deviation } = await createReportedDeviation();
  const closedDeviation = await changeDeviationStatus(foreman, deviation.id, 'closed', 'Replaced');

  expect(await changeDeviationStatus(foreman, deviation.id, 'closed', 'Replaced')).toEqual(closedDeviation);
});

test('records a new comment under the current status', async () => {
  const { foreman, deviation } = await createReportedDeviation();

  const { status_changes } = await changeDeviationStatus(foreman, deviation.id, 'open', 'Which side?');

  expect(status_changes).toMatchObject([{ status: 'open', comment: 'Which side?' }]);
});

test('applies an edit made before the closing without reopening the deviation', async () => {
  const { foreman, operator, deviation } = await createReportedDeviation();
  const queuedEdit = { ...deviation, text: 'Cracked windscreen', updated_at: '2024-05-12T10:05:00Z' };
  await changeDeviationStatus(foreman, deviation.id, 'closed', 'Replaced');

  const storedDeviation = await fetchBody(operator, 'PUT', `/deviations/${deviation.id}`, queuedEdit);

  expect(storedDeviation).toMatchObject({ text: 'Cracked windscreen', status: 'closed', close_comment: 'Replaced' });
});

test('closes a reopened deviation with the same comment as before', async () => {
  const { foreman, deviation } = await createReportedDeviation();
  await changeDeviationStatus(foreman, deviation.id, 'closed', 'Replaced');
  await changeDeviationStatus(foreman, deviation.id, 'open', 'It leaks');

  expect(await changeDeviationStatus(foreman, deviation.id, 'closed', 'Replaced')).toMatchObject({ status: 'closed' });
});

test.each([
  ['in_progress', createRefusal(409, 'too_many_status_changes')],
  ['closed', { status: 200, body: { status: 'closed' } }],
])('answers a change to %s after 200 status changes with %j', async (status, expectedResponse) => {
  const { foreman, deviation } = await createReportedDeviation();
  for (let index = 0; index < 200; index++) await changeDeviationStatus(foreman, deviation.id, 'open', `Note ${index}`);

  const response = await sendRequest(foreman, 'POST', `/deviations/${deviation.id}/status`, { status });

  expect(response).toMatchObject(expectedResponse);
});
