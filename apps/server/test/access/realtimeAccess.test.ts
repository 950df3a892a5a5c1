import { expect, test } from 'vitest';
import { sendMessage, updateMembership } from '../support/chatFixtures';
import { createAsset } from '../support/fixtures';
import { ingestPositions } from '../support/ingestPositions';
import { openSocket } from '../support/openSocket';
import { createPopulatedCompany, SITE_POINT } from './createPopulatedCompany';

const company = await createPopulatedCompany();
const { admin, stranger, group, groupMembers } = company;

const RECORD_CHANGES_EVENT = { channel: 'record_changes' };

/** Events arrive in commit order, so a socket that has this change's event has every earlier one. */
async function waitForEarlierEvents(events: unknown[], companyAdmin = admin) {
  await createAsset(companyAdmin);
  await expect.poll(() => events).toContainEqual(RECORD_CHANGES_EVENT);
}

async function sendAndReadMessage() {
  const message = await sendMessage(groupMembers[0], group.id, 'Gravel at 08:30');
  await updateMembership(groupMembers[1], group.id, { last_read_message_id: message.id });
}

async function ingestPositionAndWait(events: { channel: string }[]) {
  const record = { tracker_id: company.vehicle.tracker_id, at: new Date(), ...SITE_POINT, speed_kmh: 0 };
  await ingestPositions(company.tracker.accessToken, record);
  await expect.poll(() => events.map(({ channel }) => channel)).toContain('positions');
}

test.for(['anonymous', 'tracker', 'deactivated'])('closes the socket of the %s caller', async (callerName) => {
  const { closeCode } = await openSocket(company[callerName]);

  expect(await closeCode).toBe(4401);
});

test.for([
  ['colleague', []],
  ['owner', ['messages', 'members']],
  ['foreman', []],
  ['admin', []],
] as const)("sends the %s these events of the owner's group: %j", async ([callerName, expectedChannels]) => {
  const { events } = await openSocket(company[callerName]);

  await sendAndReadMessage();

  await waitForEarlierEvents(events);
  const groupEvents = events.filter((event) => event.conversation_id === group.id);
  expect(groupEvents.map(({ channel }) => channel)).toEqual(expectedChannels);
});

test.for(['colleague', 'owner', 'foreman', 'admin'])('sends live positions to the %s', async (callerName) => {
  const { events } = await openSocket(company[callerName]);

  await ingestPositionAndWait(events);

  expect(events.find(({ channel }) => channel === 'positions').positions[0].asset_id).toBe(company.vehicle.id);
});

test("sends another company's admin none of the events", async () => {
  const strangerSocket = await openSocket(stranger);
  const adminSocket = await openSocket(admin);

  await sendAndReadMessage();
  await ingestPositionAndWait(adminSocket.events);

  await waitForEarlierEvents(strangerSocket.events, stranger);
  expect(strangerSocket.events).toEqual([RECORD_CHANGES_EVENT]);
});
