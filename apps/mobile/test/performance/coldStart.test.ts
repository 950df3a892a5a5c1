import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { screen, waitFor } from 'expo-router/testing-library';
import { createProjectConversation, sendMessage } from '../../../server/test/support/chatFixtures';
import { createAsset, getDate } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { submitCheck } from '../../../server/test/support/submitCheck';
import { createManualTrip } from '../../../server/test/support/tripFixtures';
import { launchApp } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';
import { startHeadlessApp } from '../support/phones';
import { countQueries } from './countQueries';
import { storeConversationCopies, storeLocalHistory } from './storeLocalHistory';

const USUAL_RECORD_COUNT = 200;

async function createPhoneWithHistory(storeHistory: typeof storeLocalHistory, recordCount: number) {
  const { admin, operator, project, asset, conversation } = await createProjectConversation();
  const vehicle = await createAsset(admin, { kind: 'vehicle', name: 'Van 4' });
  const siteDay = { project_id: project.id, date: getDate() };
  await sendMessage(operator, conversation.id, 'Gravel at 08:30');
  await submitCheck(operator, asset.id);
  await createManualTrip(operator, vehicle.id, { started_at: new Date(), ended_at: new Date(Date.now() + 1000) });
  await fetchBody(operator, 'PUT', `/diary-entries/${randomUUID()}`, { ...siteDay, text: 'Trench dug' });
  await fetchBody(operator, 'PUT', `/work-lines/${randomUUID()}`, { ...siteDay, hours: 8 });

  const { phone, session, sessionManager } = await startHeadlessApp(operator);
  sessionManager.stopBackgroundWork();
  await session.stopSession();
  await storeHistory(session, recordCount);
  return { phone, conversation };
}

/** Starts the app at `href` on a network that never answers, and waits for `expectedText`. */
async function measureColdStart({ phone, conversation }, href: string, expectedText: RegExp) {
  phone.network.setSocketsBlocked(true);
  const rejectFunctions = [];
  phone.network.interceptRequests(/./, () => new Promise((_resolve, reject) => rejectFunctions.push(reject)));
  const getFinalCounts = countQueries(phone);

  launchApp(phone, href.replace(':id', conversation.id));
  await screen.findAllByText(expectedText);

  const counts = await getFinalCounts();
  screen.unmount();
  for (const rejectRequest of rejectFunctions) rejectRequest(new TypeError('Network request failed'));
  return counts;
}

/** `npm run benchmark` prints these counts. */
function reportCounts(counts: object) {
  const path = process.env.COLD_START_COUNTS_PATH;
  if (path) appendFileSync(path, `${JSON.stringify(counts)}\n`);
}

function getFirstCallOrder(mockFunction: jest.SpyInstance) {
  return mockFunction.mock.invocationCallOrder[0];
}

beforeAll(layOutLists);

describe.each([
  ['My Day', '/', /Storängen sewer/],
  ['chat list', '/chat', /Gravel at 08:30/],
  ['conversation', '/conversations/:id', /Gravel at 08:30/],
  ["driver's log", '/trips', /Gravel pit/],
])('%s', (name, href, expectedText) => {
  test('sends no request and opens no socket before the first render', async () => {
    const { phone, conversation } = await createPhoneWithHistory(storeLocalHistory, USUAL_RECORD_COUNT);
    const sendRequest = jest.spyOn(phone.network, 'sendRequest');
    const openSocket = jest.spyOn(phone.network, 'openSocket');

    launchApp(phone, href.replace(':id', conversation.id));
    await screen.findAllByText(expectedText);
    await waitFor(() => expect(sendRequest).toHaveBeenCalled());

    // The splash screen is hidden by an effect of the first render.
    const firstRenderOrder = getFirstCallOrder(phone.splashScreen.hideScreen);
    expect(getFirstCallOrder(sendRequest)).toBeGreaterThan(firstRenderOrder);
    expect(getFirstCallOrder(openSocket)).toBeGreaterThan(firstRenderOrder);
  });

  test('starts without a response, and reads no more with ten times the history', async () => {
    const usualPhone = await createPhoneWithHistory(storeLocalHistory, USUAL_RECORD_COUNT);
    const tenfoldPhone = await createPhoneWithHistory(storeLocalHistory, 10 * USUAL_RECORD_COUNT);

    const usual = await measureColdStart(usualPhone, href, expectedText);
    const tenfold = await measureColdStart(tenfoldPhone, href, expectedText);

    reportCounts({ name, usual, tenfold });
    expect(usual.queryCount).toBeGreaterThan(0);
    expect(tenfold).toEqual(usual);
  });
});

test('the chat list and its badge run no more queries with 1,100 conversations than with 11', async () => {
  const smallPhone = await createPhoneWithHistory(storeConversationCopies, 10);
  const largePhone = await createPhoneWithHistory(storeConversationCopies, 1099);

  const small = await measureColdStart(smallPhone, '/chat', /Gravel at 08:30/);
  const large = await measureColdStart(largePhone, '/chat', /Gravel at 08:30/);

  expect(large.queryCount).toBe(small.queryCount);
});
