import { randomUUID } from 'node:crypto';
import { MESSAGE_PAGE_SIZE } from '@groundworks/domain/chat/schemas';
import { IdSchema } from '@groundworks/domain/common/fields';
import { SYNC_TABLES } from '@groundworks/domain/sync/records';
import { sql } from 'kysely';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { createGroupConversation, sendMessages } from '../support/chatFixtures';
import { createUser } from '../support/fixtures';
import { deviationBody } from '../support/reportDeviation';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { server } from '../support/testServer';
import { downloadAttachment, uploadAttachment } from '../support/uploadAttachment';
import { accessMatrix, createValidRequest, sendRowRequest } from './accessMatrix';
import { createPopulatedCompany } from './createPopulatedCompany';

const company = await createPopulatedCompany();

const EVERYONE = ['colleague', 'owner', 'foreman', 'admin'];
const OWNER_AND_FOREMEN = ['owner', 'foreman', 'admin'];
const FOREMEN = ['foreman', 'admin'];

// The second column is a text that occurs only in that record or field.
const readerTable = [
  ['the company', company.admin.company_id, EVERYONE],
  ['a user', company.owner.id, EVERYONE],
  ["a user's e-mail address", company.owner.email, ['owner', 'admin']],
  ['an asset', company.vehicle.id, EVERYONE],
  ["an asset's document", company.assetDocument.id, EVERYONE],
  ['a project', company.project.id, EVERYONE],
  ['a known place', company.knownPlace.id, EVERYONE],
  ['a published job', company.publishedJob.id, EVERYONE],
  ['a draft job', company.draftJob.id, FOREMEN],
  ['a check', company.check.id, OWNER_AND_FOREMEN],
  ['a deviation without an asset', company.deviation.id, OWNER_AND_FOREMEN],
  ['a deviation with an asset', company.assetDeviation.id, EVERYONE],
  ['a business trip', company.trip.id, OWNER_AND_FOREMEN],
  ['a private trip', company.privateTrip.id, OWNER_AND_FOREMEN],
  ["a private trip's purpose", company.privateTrip.purpose, ['owner']],
  ["a private trip's contact", company.privateTrip.contact_name, ['owner']],
  ["a private trip's destination", company.privateTrip.end_place, ['owner']],
  ['an odometer reading', company.odometerReading.id, EVERYONE],
  ['a diary entry', company.diaryEntry.id, EVERYONE],
  ['a work line', company.workLine.id, EVERYONE],
  ['a report send', company.reportSend.id, FOREMEN],
  ['a conversation and its members', company.group.id, ['owner']],
  ['a message', company.message.id, ['owner']],
  ["a message's attachment", company.message.attachment_id, ['owner']],
] as const;

async function fetchAllGetResponses() {
  const responses = [];
  for (const callerName of ['stranger', ...EVERYONE]) {
    for (const row of accessMatrix.filter(({ name }) => name.startsWith('GET '))) {
      const { status, text } = await sendRowRequest(row, await createValidRequest(row, company, callerName));
      if (status === 200) responses.push({ callerName, rowName: row.name, text });
    }
  }
  return responses;
}

const responses = await fetchAllGetResponses();

describe.for(readerTable)('%s', ([, marker, readers]) => {
  const matchingResponses = responses.filter(({ text }) => text.includes(marker));

  test.for(['GET /sync (first pull)', 'GET /sync (changes)'])('reaches its readers through %s', (syncRowName) => {
    const syncResponses = matchingResponses.filter(({ rowName }) => rowName === syncRowName);

    expect(syncResponses.map(({ callerName }) => callerName)).toEqual(readers);
  });

  test('is in no response to anyone else', () => {
    expect(matchingResponses.filter(({ callerName }) => !readers.includes(callerName))).toEqual([]);
  });
});

test.for(SYNC_TABLES)('syncs %s with ids that a cursor can hold', async (table) => {
  const pulls = [await pullChanges(company.admin), await pullChanges(company.owner)];

  const ids = pulls.flatMap(({ getRecords }) => getRecords(table).map(({ id }) => id));

  expect(ids).not.toEqual([]);
  expect(ids.filter((id) => !v.is(IdSchema, id))).toEqual([]);
});

test('serves a new member the attachment of a message that is older than the synced ones', async () => {
  const { admin, foreman, conversation } = await createGroupConversation();
  const attachment_id = await uploadAttachment(foreman);
  await fetchBody(foreman, 'PUT', `/messages/${randomUUID()}`, { conversation_id: conversation.id, attachment_id });
  await sendMessages(foreman, conversation.id, MESSAGE_PAGE_SIZE);
  const newMember = await createUser(admin);

  await fetchBody(foreman, 'POST', `/conversations/${conversation.id}/members`, { user_ids: [newMember.id] });

  expect(await downloadAttachment(newMember, attachment_id)).toMatchObject({ status: 200 });
});

test("answers 404 to a PUT on a hidden record's id, whichever unique index refuses it", async () => {
  // PostgreSQL checks the older index first, and pg_restore creates the primary key after the other one.
  await sql`REINDEX INDEX CONCURRENTLY deviations_pkey`.execute(server.context.database);

  const response = await sendRequest(company.colleague, 'PUT', `/deviations/${company.deviation.id}`, deviationBody);

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});
