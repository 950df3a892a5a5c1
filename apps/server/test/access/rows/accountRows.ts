import { randomUUID } from 'node:crypto';
import { sendPasswordCode } from '../../../src/features/auth/sendPasswordCode';
import { createUser, extractPasswordCode, generateEmail, inviteUser, TEST_PASSWORD } from '../../support/fixtures';
import { sendRequest } from '../../support/requests';
import { mailer, server } from '../../support/testServer';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { generateIdParams, getCurrentTimestamp, getIdParams } from './requestParts';

/** Returns the fields of a cursor from before the first change in the caller's company. */
async function createEarliestCursor(caller: { accessToken?: string }) {
  const { status, body } = await sendRequest(caller, 'GET', '/sync');
  const { epoch, role } = status === 200 ? JSON.parse(Buffer.from(body.cursor, 'base64url').toString()) : {};
  return { epoch, role, version: 0 };
}

export const accountRows: MatrixRow[] = [
  { name: 'GET /health', policy: policies.public },
  { name: 'GET /openapi.json', policy: policies.public },
  {
    name: 'POST /auth/sign-in',
    policy: policies.public,
    createRequest: async ({ admin }) => ({ body: { email: (await createUser(admin)).email, password: TEST_PASSWORD } }),
  },
  {
    name: 'POST /auth/set-password',
    policy: policies.public,
    async createRequest({ admin }) {
      const { id, email } = await inviteUser(admin);
      await sendPasswordCode(server.context, { companyId: admin.company_id, userId: id, purpose: 'invitation' });
      return { body: { email, code: extractPasswordCode(mailer.getMails(email)[0]), password: TEST_PASSWORD } };
    },
  },
  {
    name: 'POST /auth/request-password-reset',
    policy: policies.public,
    successStatus: 204,
    createRequest: ({ owner }) => ({ body: { email: owner.email } }),
  },
  {
    name: 'POST /auth/refresh',
    policy: policies.public,
    createRequest: ({ owner }) => ({ body: { refresh_token: owner.refreshToken } }),
  },
  {
    name: 'POST /auth/sign-out',
    policy: policies.public,
    successStatus: 204,
    createRequest: async ({ admin }) => ({ body: { refresh_token: (await createUser(admin)).refreshToken } }),
  },
  {
    name: 'PATCH /me',
    policy: policies.everyone,
    createRequest: () => ({
      body: { language: 'sv', notify_messages: true, notify_plan: true, notify_deviations: true },
    }),
  },
  {
    name: 'PUT /me/device',
    policy: policies.everyone,
    createRequest: () => ({ body: { push_id: `push-${randomUUID()}`, platform: 'ios' } }),
  },
  {
    name: 'POST /me/deletion-request',
    policy: policies.everyone,
    successStatus: 204,
    // The request deactivates its sender, so a new user with the caller's role sends it.
    async createRequest({ admin, deactivated }, caller) {
      if (!caller.role || caller === deactivated) return {};
      const { accessToken } = await createUser(caller.role === 'admin' ? caller : admin, { role: caller.role });
      return { accessToken };
    },
  },
  { name: 'GET /sync (first pull)', policy: policies.everyone },
  {
    name: 'GET /sync (later page of a first pull)',
    policy: policies.everyone,
    createRequest: async (_company, caller) => ({
      query: {
        cursor: { ...(await createEarliestCursor(caller)), initial: { table: 'users', afterId: randomUUID() } },
      },
    }),
  },
  {
    name: 'GET /sync (changes)',
    policy: policies.everyone,
    createRequest: async (_company, caller) => ({ query: { cursor: await createEarliestCursor(caller) } }),
  },
  {
    name: 'GET /sync/archive',
    policy: policies.everyone,
    createRequest: () => ({ query: { cursor: { afterId: randomUUID() } } }),
  },
  {
    name: 'PUT /users/:id (new)',
    policy: policies.admins,
    createRequest: () => ({
      params: generateIdParams(),
      body: {
        name: 'Sara Lind',
        email: generateEmail(),
        role: 'operator',
        language: 'sv',
        is_active: true,
        updated_at: getCurrentTimestamp(),
      },
    }),
  },
  {
    name: 'PUT /users/:id (stored)',
    policy: policies.adminRecord,
    createRequest: ({ owner }) => ({
      params: getIdParams(owner),
      body: { name: 'Erik Berg', email: owner.email, role: 'operator' },
    }),
  },
  {
    name: 'POST /users/:id/invitation',
    policy: policies.adminRecord,
    successStatus: 204,
    createRequest: async ({ admin }) => ({ params: getIdParams(await inviteUser(admin)) }),
  },
  {
    name: 'POST /users/:id/erasure',
    policy: policies.adminRecord,
    successStatus: 204,
    createRequest: async ({ admin }) => ({ params: getIdParams(await inviteUser(admin, { is_active: false })) }),
  },
];
