import { waitFor } from '@testing-library/react-native';
import { createAsset, createCrew, createJob, createWorkDay, updateUser } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { queryRecords } from '../../src/database/queryRecords';
import { startAppWithoutSocket, startConnectedApp } from '../support/headlessApps';
import { queueCheck } from '../support/queueCheck';

async function queryIds(session, table) {
  return (await queryRecords(session.database, table)).map((record) => record.id);
}

test('pulls a change when the socket announces it', async () => {
  const { admin, operator } = await createCrew();
  const { session } = await startConnectedApp(operator);

  const asset = await createAsset(admin);

  await waitFor(async () => expect(await queryIds(session, 'assets')).toEqual([asset.id]));
});

test('polls every 30 s without a socket', async () => {
  const { admin, operator } = await createCrew();
  const { phone, session } = await startAppWithoutSocket(operator);
  const asset = await createAsset(admin);

  phone.clock.advanceTime(30_000);

  await waitFor(async () => expect(await queryIds(session, 'assets')).toEqual([asset.id]));
});

test('treats a socket that does not answer a ping as closed', async () => {
  const { operator } = await createCrew();
  const { phone, session } = await startConnectedApp(operator);

  phone.clock.advanceTime(25_000);
  phone.clock.advanceTime(15_000);

  expect(session.sync.status.getState().isRealtimeConnected).toBe(false);
});

test('coalesces simultaneous pull requests', async () => {
  const { operator } = await createCrew();
  const { phone, session } = await startAppWithoutSocket(operator);
  const initialCount = phone.network.countRequests(/sync/);

  await Promise.all(Array.from({ length: 20 }, () => session.sync.runner.requestPull()));

  expect(phone.network.countRequests(/sync/) - initialCount).toBe(1);
});

test('removes a record that was deleted on the server', async () => {
  const { foreman, operator, job } = await createWorkDay();
  const { session } = await startAppWithoutSocket(operator);
  await fetchBody(foreman, 'DELETE', `/jobs/${job.id}`);

  await session.sync.runner.requestPull();

  expect(await queryIds(session, 'jobs')).toEqual([]);
});

test('drops what a demoted user may no longer see', async () => {
  const { admin, foreman, project, job } = await createWorkDay();
  await createJob(foreman, { project_id: project.id, user_id: foreman.id });
  const { session } = await startAppWithoutSocket(foreman);
  await updateUser(admin, foreman, { role: 'operator' });

  await session.sync.runner.requestPull();

  expect(await queryIds(session, 'jobs')).toEqual([job.id]);
});

test('keeps an unsent record when the cursor expires', async () => {
  const { admin, operator, asset } = await createWorkDay();
  const { phone, session } = await startAppWithoutSocket(operator);
  phone.network.answerWithError(/^PUT/, 500, 'internal_error');
  const checkId = await queueCheck(session, asset);
  await updateUser(admin, operator, { role: 'foreman' });

  await session.sync.runner.requestPull();

  expect(await queryIds(session, 'checks')).toEqual([checkId]);
});
