import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyAdmin } from '../../../server/test/support/fixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launchApp';
import { createPhone, type Phone } from '../support/phones';

const DEVICE_REQUEST = /^PUT \/me\/device$/;

/** Returns a list that receives each push_id that the server stores from now on. */
function recordRegistrations(phone: Phone) {
  const pushIds: string[] = [];
  phone.network.interceptRequests(DEVICE_REQUEST, async (forwardRequest) => {
    const response = await forwardRequest();
    pushIds.push((await response.clone().json()).push_id);
    return response;
  });
  return pushIds;
}

async function launchRegistered(phone = createPhone()) {
  const pushIds = recordRegistrations(phone);
  await launchSignedIn(await createCompanyAdmin(), '/account', phone);
  await waitFor(() => expect(pushIds).toHaveLength(1));
  return { phone, pushIds };
}

test('registers without permission too, so that allowing notifications later is enough', async () => {
  const phone = createPhone();
  phone.pushReceiver.isPermitted = false;

  const { pushIds } = await launchRegistered(phone);

  expect(pushIds).toEqual([phone.pushReceiver.pushId]);
});

test('registers a token that the platform has replaced', async () => {
  const { phone, pushIds } = await launchRegistered();

  phone.pushReceiver.changeToken(`${phone.pushReceiver.pushId}-2`);

  await waitFor(() => expect(pushIds.slice(1)).toEqual([phone.pushReceiver.pushId]));
});

test('registers when coverage returns after an offline start', async () => {
  const { phone, pushIds } = await launchRegistered();
  phone.network.setOnline(false);
  restartApp(phone);
  await waitFor(() => expect(phone.network.countRequests(DEVICE_REQUEST)).toBe(2));

  phone.network.setOnline(true);

  await waitFor(() => expect(pushIds).toHaveLength(2));
});

test('retries a registration that the server failed', async () => {
  const phone = createPhone();
  phone.network.answerWithError(DEVICE_REQUEST, 503, 'internal_error', 1);
  const pushIds = recordRegistrations(phone);

  await launchSignedIn(await createCompanyAdmin(), '/', phone);

  await waitFor(() => {
    phone.clock.advanceTime(500);
    expect(pushIds).toContain(phone.pushReceiver.pushId);
  });
});

test("leaves the next user none of the previous user's notifications after an offline sign-out", async () => {
  const { phone } = await launchRegistered();
  phone.pushReceiver.receivePush({ date: '2026-05-12' });
  phone.network.setOnline(false);

  await pressButton('Sign out');

  await waitFor(() => expect(phone.pushReceiver).toMatchObject({ isRegistered: false, notifications: [] }));
});

test('stays registered when the app is closed', async () => {
  const { phone } = await launchRegistered();

  screen.unmount();

  expect(phone.pushReceiver.isRegistered).toBe(true);
});

test("renames the Android channels in the user's language", async () => {
  const { phone } = await launchRegistered();

  await pressButton('Svenska', 'radio');

  await waitFor(() =>
    expect(phone.pushReceiver.channelNames).toEqual({
      messages: 'Meddelanden',
      plan: 'Nästa dags planering',
      deviations: 'Avvikelser',
    }),
  );
});
