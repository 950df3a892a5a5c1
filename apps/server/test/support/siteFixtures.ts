import { randomUUID } from 'node:crypto';
import { getDate, type TestUser } from './fixtures';
import { fetchBody } from './requests';

interface TestProject {
  id: string;
  customer_email: string;
}

export function createDiaryEntry(author: TestUser, project: TestProject, overrides = {}) {
  const input = { project_id: project.id, date: getDate(), text: 'Laid 24 m of pipe.', ...overrides };
  return fetchBody(author, 'PUT', `/diary-entries/${randomUUID()}`, input);
}

export function createWorkLine(user: TestUser, project: TestProject, overrides = {}) {
  const input = { project_id: project.id, date: getDate(), hours: 8, ...overrides };
  return fetchBody(user, 'PUT', `/work-lines/${randomUUID()}`, input);
}

/** Returns the body that sends the last seven days to the customer. */
export function createSendInput(project: TestProject, overrides = {}) {
  return { project_id: project.id, from: getDate(-6), to: getDate(), recipient: project.customer_email, ...overrides };
}

export function createReportSend(foreman: TestUser, project: TestProject, overrides = {}) {
  return fetchBody(foreman, 'PUT', `/report-sends/${randomUUID()}`, createSendInput(project, overrides));
}

export async function fetchDiaryEntries(user: TestUser) {
  return (await fetchBody(user, 'GET', '/diary-entries')).items;
}

export async function fetchWorkLines(user: TestUser) {
  return (await fetchBody(user, 'GET', '/work-lines')).items;
}
