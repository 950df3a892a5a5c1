import { randomUUID } from 'node:crypto';
import { inviteUser } from '../../support/fixtures';
import { createGroup } from '../createPopulatedCompany';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { getIdParams } from './requestParts';

export const chatRows: MatrixRow[] = [
  {
    name: 'POST /conversations (direct)',
    policy: policies.sharedRecord,
    createRequest: ({ groupMembers }) => ({ body: { user_ids: [groupMembers[0].id] } }),
  },
  {
    name: 'POST /conversations (new group)',
    policy: policies.sharedRecord,
    createRequest: ({ groupMembers }) => ({ body: { name: 'Pipe crew', user_ids: groupMembers.map(({ id }) => id) } }),
  },
  {
    name: 'POST /conversations (stored group)',
    policy: policies.privateRecord,
    createRequest: ({ group, groupMembers }) => ({
      body: { id: group.id, name: 'Crew', user_ids: groupMembers.map(({ id }) => id) },
    }),
  },
  {
    name: 'PATCH /conversations/:id',
    policy: policies.privateRecord,
    createRequest: ({ group }) => ({ params: getIdParams(group), body: { name: 'Night crew' } }),
  },
  {
    name: 'POST /conversations/:id/members',
    policy: policies.privateRecord,
    createRequest: async ({ admin, group }) => ({
      params: getIdParams(group),
      body: { user_ids: [(await inviteUser(admin)).id] },
    }),
  },
  {
    name: 'PATCH /conversations/:id/membership',
    policy: policies.privateRecord,
    createRequest: ({ group, message }) => ({
      params: getIdParams(group),
      body: { muted: true, last_read_message_id: message.id },
    }),
  },
  {
    name: 'DELETE /conversations/:id/membership',
    policy: policies.privateRecord,
    successStatus: 204,
    createRequest: async (company) => ({ params: getIdParams(await createGroup(company)) }),
  },
  {
    name: 'PUT /messages/:client_id (new)',
    policy: policies.privateRecord,
    createRequest: ({ group, message }) => ({
      params: { client_id: randomUUID() },
      body: { conversation_id: group.id, body: 'Gravel at 08:30', attachment_id: message.attachment_id },
    }),
  },
  {
    name: 'PUT /messages/:client_id (stored)',
    policy: policies.privateRecord,
    createRequest: ({ group, message }) => ({
      params: { client_id: message.id },
      body: { conversation_id: group.id, body: message.body },
    }),
  },
  {
    name: 'GET /conversations/:id/messages',
    policy: policies.privateRecord,
    createRequest: ({ group }) => ({
      params: getIdParams(group),
      query: { cursor: { before: 1000 }, before_sequence_number: 1000 },
    }),
  },
];
