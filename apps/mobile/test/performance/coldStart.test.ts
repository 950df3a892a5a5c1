import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { createProjectConversation, sendMessage } from '../../../server/test/support/chatFixtures';
import { createAsset, getDate } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { submitCheck } from '../../../server/test/support/submitCheck';
import { createManualTrip } from '../../../server/test/support/tripFixtures';
import { launchApp } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';
import { startHeadlessApp } from '../support/phones';
import { countQueries } from './countQueries';
import { storeLocalHistory } from './storeLocalHistory';

const USUAL_RECORD_COUNT = 200;

async function createPhoneWithHistory(recordCount: number) {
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
  await storeLocalHistory(session, recordCount);
  return { phone, conversation };
}

/** Starts the app at `href` on a network that never answers, and waits for `expectedText`. */
async function measureColdStart(href: string, expectedText: RegExp, recordCount: number) {
  const { phone, conversation } = await createPhoneWithHistory(recordCount);
  phone.network.setSocketsBlocked(true);
  const rejectFunctions = [];
  phone.network.interceptRequests(/./, () => new Promise((_resolve, reject) => rejectFunctions.push(reject)));
  const getFinalCounts = countQueries(phone);

  layOutLists();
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

test.each([
  ['My Day', '/', /Storängen sewer/],
  ['chat list', '/chat', /Gravel at 08:30/],
  ['conversation', '/conversations/:id', /Gravel at 08:30/],
  ["driver's log", '/trips', /Gravel pit/],
])('%s starts without a response, and reads no more with ten times the history', async (name, href, expectedText) => {
  const usual = await measureColdStart(href, expectedText, USUAL_RECORD_COUNT);
  const tenfold = await measureColdStart(href, expectedText, 10 * USUAL_RECORD_COUNT);

  reportCounts({ name, usual, tenfold });
  expect(usual.queryCount).toBeGreaterThan(0);
  expect(tenfold).toEqual(usual);
});
