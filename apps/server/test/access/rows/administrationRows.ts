import { randomUUID } from 'node:crypto';
import { addAssetDocument } from '../../support/addAssetDocument';
import { createAsset, generateEmail, getDate, type TestUser } from '../../support/fixtures';
import { fetchBody } from '../../support/requests';
import { SITE_POINT } from '../createPopulatedCompany';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { generateIdParams, getCurrentTimestamp, getIdParams } from './requestParts';

const templateBody = {
  name: 'Roller',
  asset_kind: 'machine',
  items: [{ id: 'drum', label: { en: 'Drum', sv: 'Vals' } }],
};

function createTemplate(admin: TestUser) {
  return fetchBody(admin, 'PUT', `/checklist-templates/${randomUUID()}`, templateBody);
}

export const administrationRows: MatrixRow[] = [
  {
    name: 'PUT /assets/:id (new)',
    policy: policies.adminRecord,
    createRequest: async ({ admin, owner }) => ({
      params: generateIdParams(),
      body: {
        kind: 'machine',
        name: 'Roller 2',
        reg_no: 'ABC 123',
        tracker_id: `TRK-${randomUUID()}`,
        checklist_id: (await createTemplate(admin)).id,
        default_driver_id: owner.id,
        inspection_due_date: getDate(90),
        out_of_service: false,
        is_active: true,
        updated_at: getCurrentTimestamp(),
      },
    }),
  },
  {
    name: 'PUT /assets/:id (stored)',
    policy: policies.adminRecord,
    createRequest: ({ machine }) => ({ params: getIdParams(machine), body: { kind: 'machine', name: 'Excavator' } }),
  },
  {
    name: 'POST /assets/:id/status',
    policy: policies.foremanRecord,
    createRequest: ({ machine }) => ({ params: getIdParams(machine), body: { out_of_service: true } }),
  },
  {
    name: 'PUT /asset-documents/:id',
    policy: policies.foremanRecord,
    createRequest: async ({ admin, assetDocument }) => ({
      params: generateIdParams(),
      body: { asset_id: (await createAsset(admin)).id, attachment_id: assetDocument.attachment.id },
    }),
  },
  {
    name: 'DELETE /asset-documents/:id',
    policy: policies.foremanRecord,
    successStatus: 204,
    createRequest: async ({ admin }) => ({
      params: getIdParams(await addAssetDocument(admin, (await createAsset(admin)).id)),
    }),
  },
  {
    name: 'PUT /checklist-templates/:id',
    policy: policies.adminRecord,
    createRequest: async ({ admin }) => ({
      params: getIdParams(await createTemplate(admin)),
      body: { ...templateBody, updated_at: getCurrentTimestamp() },
    }),
  },
  {
    name: 'DELETE /checklist-templates/:id',
    policy: policies.adminRecord,
    successStatus: 204,
    createRequest: async ({ admin }) => ({ params: getIdParams(await createTemplate(admin)) }),
  },
  {
    name: 'PUT /projects/:id (new)',
    policy: policies.adminRecord,
    createRequest: ({ foreman }) => ({
      params: generateIdParams(),
      body: {
        name: 'Ringvägen',
        customer_name: 'Huddinge kommun',
        customer_email: generateEmail(),
        site_address: 'Ringvägen 2',
        status: 'active',
        ...SITE_POINT,
        radius_m: 150,
        foreman_id: foreman.id,
        utility_locate_reference: 'LK-1041',
        utility_locate_expiry_date: getDate(30),
        updated_at: getCurrentTimestamp(),
      },
    }),
  },
  {
    name: 'PUT /projects/:id (stored)',
    policy: policies.adminRecord,
    createRequest: ({ project }) => ({ params: getIdParams(project), body: { name: 'Storängen', ...SITE_POINT } }),
  },
  {
    name: 'POST /imports/users',
    policy: policies.admins,
    successBody: { created_count: 1 },
    createRequest: () => ({
      query: { dry_run: 'false' },
      csvRow: { Name: 'Sara Lind', 'E-mail': generateEmail(), Role: 'Operator' },
    }),
  },
  {
    name: 'POST /imports/assets',
    policy: policies.admins,
    successBody: { created_count: 1, ignored_columns: [] },
    createRequest: () => ({ csvRow: { Name: `Van ${randomUUID()}`, Kind: 'Vehicle', 'Inspection due': getDate(90) } }),
  },
  {
    name: 'POST /imports/projects',
    policy: policies.admins,
    successBody: { created_count: 1, ignored_columns: [] },
    createRequest: () => ({
      csvRow: { Name: `Site ${randomUUID()}`, Latitude: SITE_POINT.lat, Longitude: SITE_POINT.lon },
    }),
  },
];
