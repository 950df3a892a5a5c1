import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyAdmin, createCrew, updateUser } from '../../../server/test/support/fixtures';
import { fetchBody, pullChanges } from '../../../server/test/support/requests';
import { openDatabase } from '../../src/database/openDatabase';
import { queryRecords } from '../../src/database/queryRecords';
import { describePhoto } from '../../src/sync/files/LocalFiles';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { startHeadlessApp } from '../support/phones';

const DELETION_REQUEST = /^POST \/me\/deletion-request$/;

async function requestDeletionFromAccount(user) {
  const phone = await launchSignedIn(user, '/account');
  await pressButton('Request data deletion');
  await pressButton('Request deletion');
  await waitFor(() => expect(phone.dialogs.toasts).toEqual(['Deletion requested']));
  return phone;
}

async function startAppWithPhoto(user, phone?) {
  const app = await startHeadlessApp(user, phone);
  await app.session.files.storeOriginal(describePhoto(randomUUID()), app.phone.fileStorage.writeTemporaryFile('photo'));
  return app;
}

test('a request from My account signs the user out', async () => {
  await requestDeletionFromAccount((await createCrew()).operator);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/Anything unsent is kept/)).not.toBeOnTheScreen();
});

test("a request empties the user's local database", async () => {
  const { operator } = await createCrew();

  const phone = await requestDeletionFromAccount(operator);

  expect(await queryRecords(openDatabase(phone.databaseDriver, operator.id), 'users')).toEqual([]);
});

test("a request removes the user's files from a shared tablet, and nobody else's", async () => {
  const { foreman, operator } = await createCrew();
  const { phone, sessionManager: previousSessionManager } = await startAppWithPhoto(foreman);
  await previousSessionManager.signOut();
  const { session, sessionManager } = await startAppWithPhoto(operator, phone);

  await sessionManager.requestDeletion(session);

  expect(phone.fileStorage.listPaths()).toEqual([expect.stringContaining(foreman.id)]);
});

test('the local data is removed even when the response is lost', async () => {
  const { phone, session, sessionManager } = await startAppWithPhoto((await createCrew()).operator);
  phone.network.dropNextResponse(DELETION_REQUEST);

  await expect(sessionManager.requestDeletion(session)).rejects.toThrow('no response');
  await session.sync.runner.requestPull();

  await waitFor(() => expect(phone.fileStorage.listPaths()).toEqual([]));
});

test('a request that never reached the server removes nothing when the session is later revoked', async () => {
  const { admin, operator } = await createCrew();
  const { phone, session, sessionManager } = await startAppWithPhoto(operator);
  phone.network.interceptRequests(DELETION_REQUEST, () => Promise.reject(new TypeError('Network request failed')));
  await expect(sessionManager.requestDeletion(session)).rejects.toThrow('no response');

  await updateUser(admin, operator, { is_active: false });
  await session.sync.runner.requestPull();

  expect(sessionManager.state.getState()).toMatchObject({ session: null, hasExpired: true });
  expect(phone.fileStorage.listPaths()).toHaveLength(1);
});

test('the confirmation warns about unsent items', async () => {
  const phone = await launchSignedIn((await createCrew()).operator, '/account');
  phone.network.answerWithError(/^PATCH \/me$/, 400, 'invalid_request');
  phone.dialogs.isConfirmed = false;
  await pressButton('Messages', 'switch');
  await pressButton('Request data deletion');
  await screen.findByText('1 unsent item on this phone will be lost.');

  await pressButton('Request deletion');

  expect(phone.dialogs.confirmations).toMatchObject([{ message: '1 unsent item on this phone will be lost.' }]);
});

test('the last admin is told to appoint another first', async () => {
  await launchSignedIn(await createCompanyAdmin(), '/data-deletion');

  expect(
    await screen.findByText('The company needs an admin. First give that role to someone who has signed in.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
});

test('Administration counts the waiting requests', async () => {
  const { admin, operator } = await createCrew();
  await fetchBody(operator, 'POST', '/me/deletion-request');

  await launchSignedIn(admin, '/administration');

  expect(await screen.findByRole('button', { name: 'Deletion requests, 1 request waiting' })).toBeOnTheScreen();
});

test("an admin erases a requester's data at once", async () => {
  const { admin, operator } = await createCrew();
  await fetchBody(operator, 'POST', '/me/deletion-request');
  const phone = await launchSignedIn(admin, '/administration');

  await pressButton('Deletion requests');
  await pressButton('Erase now');

  await waitFor(() => expect(phone.dialogs.toasts).toEqual(['Personal data erased']));
  expect((await pullChanges(admin)).getRecords('users')).toContainEqual(
    expect.objectContaining({ id: operator.id, is_erased: true }),
  );
});
