import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createCrew } from '../support/fixtures';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { fetchChecks, submitCheck } from '../support/submitCheck';

const drumItem = { id: 'drum', label: { en: 'Drum and scrapers', sv: 'Vals och avskrapare' } };

function putTemplate(user, overrides = {}, id = randomUUID()) {
  const body = { name: 'Roller', asset_kind: 'machine', items: [drumItem], ...overrides };
  return sendRequest(user, 'PUT', `/checklist-templates/${id}`, body);
}

async function fetchTemplates(user) {
  return (await pullChanges(user)).getRecords('checklist_templates');
}

async function fetchDefaultMachineTemplate(user) {
  return (await fetchTemplates(user)).find((template) => template.is_default && template.asset_kind === 'machine');
}

test('gives a new company one default template for each asset kind', async () => {
  const templates = await fetchTemplates(await createCompanyAdmin());

  const defaultKinds = templates.filter((template) => template.is_default).map((template) => template.asset_kind);
  expect(defaultKinds.sort()).toEqual(['machine', 'vehicle']);
});

test("syncs an admin's new template to operators", async () => {
  const { admin, operator } = await createCrew();

  const { body: template } = await putTemplate(admin);

  expect(await fetchTemplates(operator)).toContainEqual({ ...template, items: [drumItem], is_default: false });
});

test.each([
  ['no items', []],
  ['a repeated item id', [drumItem, drumItem]],
  ['a blank Swedish label', [{ id: 'drum', label: { en: 'Drum', sv: ' ' } }]],
  ['61 items', Array.from({ length: 61 }, (_, index) => ({ ...drumItem, id: `item-${index}` }))],
])('refuses a template with %s', async (_description, items) => {
  expect(await putTemplate(await createCompanyAdmin(), { items })).toMatchObject(createRefusal(400, 'invalid_request'));
});

test("refuses to change a default template's asset_kind", async () => {
  const admin = await createCompanyAdmin();
  const template = await fetchDefaultMachineTemplate(admin);

  const response = await putTemplate(admin, { asset_kind: 'vehicle' }, template.id);

  expect(response).toMatchObject(createRefusal(409, 'default_template_kind_locked'));
});

test("keeps an old check's wording when its template is edited", async () => {
  const admin = await createCompanyAdmin();
  const { body: template } = await putTemplate(admin);
  const asset = await createAsset(admin, { checklist_id: template.id });
  await submitCheck(admin, asset.id, { results: [{ item_id: 'drum', result: 'ok' }] });

  const items = [{ id: 'drum', label: { en: 'Drum', sv: 'Vals' } }];
  await fetchBody(admin, 'PUT', `/checklist-templates/${template.id}`, { ...template, items });

  expect(await fetchChecks(admin)).toMatchObject([{ results: [{ label: drumItem.label }] }]);
});

test('answers 410 to a PUT on a deleted template', async () => {
  const admin = await createCompanyAdmin();
  const { body: template } = await putTemplate(admin);

  await fetchBody(admin, 'DELETE', `/checklist-templates/${template.id}`);

  expect(await putTemplate(admin, {}, template.id)).toMatchObject(createRefusal(410, 'record_deleted'));
});

test('refuses to delete a template that an asset uses', async () => {
  const admin = await createCompanyAdmin();
  const { body: template } = await putTemplate(admin);
  await createAsset(admin, { checklist_id: template.id });

  const response = await sendRequest(admin, 'DELETE', `/checklist-templates/${template.id}`);

  expect(response).toMatchObject(createRefusal(409, 'template_in_use'));
});

test('refuses to delete a default template', async () => {
  const admin = await createCompanyAdmin();
  const template = await fetchDefaultMachineTemplate(admin);

  const response = await sendRequest(admin, 'DELETE', `/checklist-templates/${template.id}`);

  expect(response).toMatchObject(createRefusal(409, 'template_in_use'));
});
