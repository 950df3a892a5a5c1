import { screen } from '@testing-library/react-native';
import { createWorkDay } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { startHeadlessApp } from '../support/phones';
import { queueCheck } from '../support/queueCheck';

async function launchWithFailedCheck(status, code, initialUrl = '/outbox') {
  const { operator, asset } = await createWorkDay();
  const { phone, session, sessionManager } = await startHeadlessApp(operator);
  phone.network.answerWithError(/^PUT/, status, code);
  await queueCheck(session, asset, 'Drip at the boom');
  await session.sync.runner.requestFlush();
  sessionManager.stopBackgroundWork();
  launchApp(phone, initialUrl);
  return { phone, operator };
}

test('shows a queued item as pending', async () => {
  await launchWithFailedCheck(500, 'internal_error');

  expect(await screen.findByLabelText(/^Pre-start check, Excavator 22 t.*Pending$/)).toBeOnTheScreen();
});

test('leads from My Day to the reason for a rejection', async () => {
  await launchWithFailedCheck(403, 'forbidden', '/');

  await pressButton('Show');

  expect(await screen.findByText("You don't have permission to do this.")).toBeOnTheScreen();
});

test('sends a rejected item on Retry', async () => {
  const { phone, operator } = await launchWithFailedCheck(403, 'forbidden');
  phone.network.removeInterceptors();

  await pressButton('Retry');

  await screen.findByText('Everything is sent');
  expect((await fetchBody(operator, 'GET', '/checks')).items).toHaveLength(1);
});

test('discards a rejected item after asking', async () => {
  const { phone } = await launchWithFailedCheck(403, 'forbidden');

  await pressButton('Discard');

  await screen.findByText('Everything is sent');
  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Discard this item?' }]);
});
