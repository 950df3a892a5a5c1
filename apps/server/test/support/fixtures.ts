import { randomUUID } from 'node:crypto';
import { addDaysToDate, getLocalDate } from '@groundworks/domain/common/dates';
import { callControlRoute, fetchBody } from './requests';

export const TEST_PASSWORD = 'correct horse battery';
export const TEST_TIME_ZONE = 'Europe/Stockholm';

export interface TestUser {
  id: string;
  company_id: string;
  name: string;
  email: string;
  role: string;
  password: string;
  accessToken: string;
  refreshToken: string;
}

/** Returns the date `dayOffset` days from today in a test company's time zone. */
export function getDate(dayOffset = 0) {
  return addDaysToDate(getLocalDate(new Date(), TEST_TIME_ZONE), dayOffset);
}

export function getPastTimestamp(minuteCount: number) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Sets the test password and signs in. Also renews a user's tokens after a test has moved the clock. */
export async function startUserSession(email: string): Promise<TestUser> {
  const { user, access_token, refresh_token } = await callControlRoute('/sessions', { email });
  const { id, company_id, name, role } = user;
  return {
    id,
    company_id,
    name,
    email,
    role,
    password: TEST_PASSWORD,
    accessToken: access_token,
    refreshToken: refresh_token,
  };
}

/** Creates a company with nothing but its admin, and returns the admin. */
export async function createCompanyAdmin(overrides = {}) {
  const email = generateEmail();
  await callControlRoute('/companies', {
    name: 'Test Schakt AB',
    admin_name: 'Anna Admin',
    admin_email: email,
    ...overrides,
  });
  return startUserSession(email);
}

export function inviteUser(admin: TestUser, overrides = {}) {
  return fetchBody(admin, 'PUT', `/users/${randomUUID()}`, {
    name: 'Erik Operator',
    email: generateEmail(),
    role: 'operator',
    ...overrides,
  });
}

export async function createUser(admin: TestUser, overrides = {}) {
  const { email } = await inviteUser(admin, overrides);
  return startUserSession(email);
}

export function updateUser(admin: TestUser, { id, name, email, role }: TestUser, changes: object) {
  return fetchBody(admin, 'PUT', `/users/${id}`, { name, email, role, ...changes });
}

/** Creates a company with one user of each role. */
export async function createCrew() {
  const admin = await createCompanyAdmin();
  const foreman = await createUser(admin, { name: 'Karin Foreman', role: 'foreman' });
  const operator = await createUser(admin);
  return { admin, foreman, operator };
}

export function createAsset(admin: TestUser, overrides = {}) {
  return fetchBody(admin, 'PUT', `/assets/${randomUUID()}`, { kind: 'machine', name: 'Excavator 22 t', ...overrides });
}

export function createProject(admin: TestUser, overrides = {}) {
  return fetchBody(admin, 'PUT', `/projects/${randomUUID()}`, {
    name: 'Storängen sewer',
    customer_name: 'Storängen Water',
    customer_email: generateEmail(),
    site_address: 'Ängsvägen 14, Huddinge',
    ...overrides,
  });
}

/** Creates a draft job. `fields` needs `project_id` and `user_id`. */
export function createJob(foreman: TestUser, fields: object) {
  return fetchBody(foreman, 'PUT', `/jobs/${randomUUID()}`, {
    date: getDate(),
    start_time: '07:00',
    end_time: '16:00',
    ...fields,
  });
}

export function publishPlan(foreman: TestUser, date = getDate()) {
  return fetchBody(foreman, 'POST', `/plans/${date}/publish`);
}

/** Creates a crew whose operator has a published job with a machine today. */
export async function createWorkDay() {
  const crew = await createCrew();
  const project = await createProject(crew.admin);
  const asset = await createAsset(crew.admin);
  const job = await createJob(crew.foreman, { project_id: project.id, user_id: crew.operator.id, asset_id: asset.id });
  await publishPlan(crew.foreman, job.date);
  return { ...crew, project, asset, job };
}

export function extractPasswordCode(mail: { text: string } | undefined) {
  return /^[0-9A-Z]{5}-[0-9A-Z]{5}$/m.exec(mail?.text ?? '')?.[0];
}
