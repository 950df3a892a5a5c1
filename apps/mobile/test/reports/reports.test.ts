import { screen, waitFor } from '@testing-library/react-native';
import { createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { callControlRoute, fetchBody } from '../../../server/test/support/requests';
import { createReportSend } from '../../../server/test/support/siteFixtures';
import { enterText, pickDateTime, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

async function openSendReport() {
  const { foreman, project } = await createWorkDay();
  const phone = await launchSignedIn(foreman, `/send-report?projectId=${project.id}`);
  return { foreman, phone };
}

async function writeMissingEntry() {
  await pressButton('Write');
  await enterText('What was done?', 'Laid pipe.');
  await pressButton('Save');
}

test('names a day without a diary entry until the foreman has written one', async () => {
  await openSendReport();
  await screen.findByText(/^Jobs but no diary entry: \w+ \d+/);

  await writeMissingEntry();

  await screen.findByText('1 diary entry, 0 work lines, 0 photos');
  expect(screen.queryByText(/^Jobs but no diary entry/)).toBeNull();
});

test('refuses a period of more than 62 days', async () => {
  await openSendReport();

  await pickDateTime('First day', getDate(-63));

  expect(await screen.findByText('Choose a period of 1 to 62 days.')).toBeOnTheScreen();
});

test('refuses an invalid recipient', async () => {
  await openSendReport();

  await enterText('Recipient', 'customer');
  await pressButton('Preview');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test("asks before sending while the foreman's own entry is queued", async () => {
  const { phone } = await openSendReport();
  phone.network.answerWithError(/^PUT \/diary-entries/, 500, 'internal_error');
  phone.dialogs.isConfirmed = false;
  await writeMissingEntry();
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');

  await pressButton('Send report');

  await waitFor(() =>
    expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Send without your latest changes?' }]),
  );
  expect(phone.network.countRequests(/^PUT \/report-sends/)).toBe(0);
});

test('creates one send when Send is pressed again after a lost response', async () => {
  const { foreman, phone } = await openSendReport();
  await pressButton('Preview');
  await screen.findByTestId('pdf-view');
  phone.network.dropNextResponse(/^PUT \/report-sends/);
  await pressButton('Send report');
  await screen.findByText(/^No contact with the server/);

  await pressButton('Send report');

  await screen.findByText('Sent');
  expect((await fetchBody(foreman, 'GET', '/report-sends')).items).toHaveLength(1);
});

async function openFailedSend() {
  const { foreman, project } = await createWorkDay();
  await callControlRoute('/fail-next-mail', { recipient: project.customer_email });
  await createReportSend(foreman, project);
  await launchSignedIn(foreman, `/report-sends?projectId=${project.id}`);
  await screen.findByText('Failed');
}

test('shows why a send failed', async () => {
  await openFailedSend();

  expect(screen.getByText('The mail server is not available.')).toBeOnTheScreen();
});

test('sends a failed report on Retry', async () => {
  await openFailedSend();

  await pressButton('Retry');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('shares the PDF of a sent report', async () => {
  const { foreman, project } = await createWorkDay();
  await createReportSend(foreman, project);
  const phone = await launchSignedIn(foreman, `/report-sends?projectId=${project.id}`);

  await pressButton('Sent');
  await screen.findByTestId('pdf-view');
  await pressButton('Share');

  await waitFor(() => expect(phone.fileSharer.sharedFiles[0].content.toString()).toMatch(/^%PDF/));
});
