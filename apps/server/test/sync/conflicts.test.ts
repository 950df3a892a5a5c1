import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createWorkDay, generateEmail, getPastTimestamp } from '../support/fixtures';
import { createRefusal, fetchBody, sendRequest } from '../support/requests';

const checklistItem = { id: 'brakes', label: { en: 'Brakes', sv: 'Bromsar' } };

test.each([
  ['assets', ({ asset }) => asset, { name: 'Corrected' }],
  ['checklist-templates', () => ({ name: 'Roller', asset_kind: 'machine', items: [checklistItem] }), { name: 'Paver' }],
  ['diary-entries', ({ job }) => ({ project_id: job.project_id, date: job.date, text: 'Typo' }), { text: 'Corrected' }],
  ['gazetteer-entries', () => ({ name: 'Typo', lat: 59.2, lon: 18 }), { name: 'Corrected' }],
  ['jobs', ({ job }) => job, { notes: 'Corrected' }],
  ['projects', ({ project }) => project, { name: 'Corrected' }],
  ['users', () => ({ name: 'Typo', email: generateEmail(), role: 'operator' }), { name: 'Corrected' }],
  ['work-lines', ({ job }) => ({ project_id: job.project_id, date: job.date, hours: 8 }), { hours: 6 }],
])(
  'answers a late retry of PUT /%s/:id with the correction that followed it',
  async (resource, createInput, changes) => {
    const workDay = await createWorkDay();
    const path = `/${resource}/${randomUUID()}`;
    const input = { ...createInput(workDay), updated_at: getPastTimestamp(1) };
    await fetchBody(workDay.admin, 'PUT', path, input);
    await fetchBody(workDay.admin, 'PUT', path, { ...input, ...changes, updated_at: undefined });

    expect(await fetchBody(workDay.admin, 'PUT', path, input)).toMatchObject(changes);
  },
);

test('lets a write without updated_at beat a version from a fast clock', async () => {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin, { updated_at: '2099-01-01T00:00:00Z' });

  const storedAsset = await fetchBody(admin, 'PUT', `/assets/${asset.id}`, { kind: 'machine', name: 'Corrected' });

  expect(storedAsset).toMatchObject({ name: 'Corrected', updated_at: '2099-01-01T00:00:00.001Z' });
});

test('answers 410 to a PUT on a deleted id', async () => {
  const { foreman, job } = await createWorkDay();
  await fetchBody(foreman, 'DELETE', `/jobs/${job.id}`);

  expect(await sendRequest(foreman, 'PUT', `/jobs/${job.id}`, job)).toMatchObject(createRefusal(410, 'record_deleted'));
});
