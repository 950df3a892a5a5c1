import { randomUUID } from 'node:crypto';
import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { describe, expect, test } from 'vitest';
import { createPopulatedCompany, SITE_POINT } from '../access/createPopulatedCompany';
import { generateEmail, getDate } from '../support/fixtures';
import { createRefusal, fetchBody, sendRequest } from '../support/requests';
import { TRACK_DATE } from '../support/tripFixtures';

const { admin, owner, project, machine, vehicle, group } = await createPopulatedCompany();
const date = getDate();
const projectDay = { project_id: project.id, date };
const tripTimes = { started_at: `${TRACK_DATE}T12:00:00.000Z`, ended_at: `${TRACK_DATE}T12:30:00.000Z` };

// Scripts and installed apps depend on these names and defaults.
const resources = {
  users: {
    createBody: () => ({ name: 'Sara Lind', email: generateEmail(), role: 'operator' }),
    defaults: { language: 'en', is_active: true, notify_plan: true, deletion_requested_at: null },
  },
  assets: {
    createBody: () => ({ kind: 'machine', name: 'Roller' }),
    defaults: { reg_no: null, tracker_id: null, checklist_id: null, default_driver_id: null, is_active: true },
  },
  projects: {
    createBody: () => ({ name: 'Ringvägen' }),
    defaults: { customer_name: '', site_address: '', status: 'active', lat: null, radius_m: 200, foreman_id: null },
  },
  'gazetteer-entries': { createBody: () => ({ name: 'Yard', ...SITE_POINT }), defaults: { radius_m: 200 } },
  'checklist-templates': {
    createBody: () => ({ name: 'Van', asset_kind: 'vehicle', items: [{ id: 'a', label: { en: 'Oil', sv: 'Olja' } }] }),
    defaults: { is_default: false },
  },
  jobs: {
    createBody: () => ({ ...projectDay, start_time: '22:00', end_time: '06:00', user_id: owner.id }),
    defaults: { asset_id: null, notes: '', published: false },
  },
  checks: {
    createBody: () => ({ asset_id: machine.id, date, results: [{ item_id: 'fluids', result: 'na' }] }),
    defaults: { user_id: admin.id, submitted_at: expect.any(String), results: [{ note: '', photo_id: null }] },
  },
  deviations: {
    createBody: () => ({ category: 'delay', severity: 'low', text: 'No gravel' }),
    defaults: { reporter_id: admin.id, asset_id: null, lat: null, photo_ids: [], status: 'open', close_comment: null },
  },
  trips: {
    createBody: () => ({ asset_id: vehicle.id, ...tripTimes, km: 12.5 }),
    defaults: { user_id: admin.id, purpose: '', contact_name: null, type: 'business', source: 'manual' },
  },
  'odometer-readings': {
    createBody: () => ({ asset_id: vehicle.id, at: tripTimes.ended_at, odometer_km: 48_300 }),
    defaults: { user_id: admin.id },
  },
  'diary-entries': {
    createBody: () => ({ ...projectDay, text: 'Laid pipe.' }),
    defaults: { author_id: admin.id, weather: '', photo_ids: [] },
  },
  'work-lines': {
    createBody: () => ({ ...projectDay, hours: 7.5 }),
    defaults: { user_id: admin.id, asset_id: null, material: null, quantity: null, quantity_unit: null },
  },
  'report-sends': {
    createBody: () => ({ project_id: project.id, from: date, to: date, recipient: generateEmail() }),
    defaults: { status: 'queued', sent_at: null },
  },
};

const WRITE_ONCE_RESOURCES = ['checks', 'report-sends'];
const UNDELETABLE_RESOURCES = [...WRITE_ONCE_RESOURCES, 'users', 'assets', 'projects', 'deviations'];

function listResources(excludedNames: string[] = []) {
  return Object.entries(resources).filter(([name]) => !excludedNames.includes(name));
}

describe.for(listResources())('PUT /%s/:id', ([name, { createBody, defaults }]) => {
  test('answers a minimal body with the stored record', async () => {
    const [id, body] = [randomUUID(), createBody()];

    const response = await sendRequest(admin, 'PUT', `/${name}/${id}`, body);

    expect(response).toMatchObject({ status: 200, body: { id, company_id: admin.company_id, ...body, ...defaults } });
  });

  test("ignores the body's id, company_id and author", async () => {
    const id = randomUUID();
    const ignoredFields = { id: randomUUID(), company_id: randomUUID(), author_id: owner.id, reporter_id: owner.id };

    const record = await fetchBody(admin, 'PUT', `/${name}/${id}`, { ...createBody(), ...ignoredFields });

    expect(record).toMatchObject({ id, company_id: admin.company_id, ...defaults });
  });

  test('accepts its own response as a body', async () => {
    const path = `/${name}/${randomUUID()}`;
    const record = await fetchBody(admin, 'PUT', path, createBody());

    expect(await fetchBody(admin, 'PUT', path, record)).toEqual(record);
  });
});

describe.for(listResources(WRITE_ONCE_RESOURCES))('a conflict on /%s/:id', ([name, { createBody }]) => {
  test('keeps the later write', async () => {
    const path = `/${name}/${randomUUID()}`;
    const record = await fetchBody(admin, 'PUT', path, createBody());

    expect(await fetchBody(admin, 'PUT', path, { ...record, updated_at: '2020-01-01T00:00:00Z' })).toEqual(record);
  });

  test('lets an edit beat a version with the latest valid updated_at', async () => {
    const path = `/${name}/${randomUUID()}`;
    const record = await fetchBody(admin, 'PUT', path, { ...createBody(), updated_at: '2999-12-31T23:59:59.999Z' });
    const edit = { ...record, updated_at: getNextUpdatedAt(record, new Date()) };

    expect(await sendRequest(admin, 'PUT', path, edit)).toMatchObject({ status: 200, body: edit });
  });
});

test.for(listResources(UNDELETABLE_RESOURCES))(
  'answers 410 to a PUT on a deleted /%s/:id',
  async ([name, resource]) => {
    const path = `/${name}/${randomUUID()}`;
    const record = await fetchBody(admin, 'PUT', path, resource.createBody());
    await fetchBody(admin, 'DELETE', path);

    expect(await sendRequest(admin, 'PUT', path, record)).toMatchObject(createRefusal(410, 'record_deleted'));
  },
);

test.for([
  `/jobs?from=${date}&to=${date}`,
  '/checks',
  '/deviations',
  `/trips?from=${TRACK_DATE}&to=${TRACK_DATE}`,
  '/diary-entries',
  '/work-lines',
  '/positions/latest',
  `/assets/${vehicle.id}/positions?date=${TRACK_DATE}`,
  `/conversations/${group.id}/messages`,
])('answers list %# with items and next_cursor', async (path) => {
  const list = await fetchBody(owner, 'GET', path);

  expect(list, path).toEqual({ items: expect.arrayContaining([expect.any(Object)]), next_cursor: null });
});

test('accepts the JSON content type on a request without a body', async () => {
  const caller = { ...admin, headers: { 'content-type': 'application/json' } };

  expect(await sendRequest(caller, 'POST', `/plans/${getDate(9)}/publish`)).toMatchObject({ status: 200 });
});
