import { deviationBody } from '../../support/reportDeviation';
import { createCheckBody } from '../../support/submitCheck';
import { SITE_POINT } from '../createPopulatedCompany';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { createListQuery, generateIdParams, getCurrentTimestamp, getIdParams } from './requestParts';

export const checkRows: MatrixRow[] = [
  {
    name: 'GET /checks',
    policy: policies.everyone,
    createRequest: ({ machine }) => ({ query: createListQuery({ asset_id: machine.id }) }),
  },
  {
    name: 'PUT /checks/:id (new)',
    policy: policies.sharedRecord,
    createRequest({ machine, diaryEntry }) {
      const label = { en: 'Fluids', sv: 'Vätskor' };
      const result = { item_id: 'fluids', label, result: 'not_ok', note: 'Leak', photo_id: diaryEntry.photo_ids[0] };
      const body = createCheckBody(machine.id, { results: [result], submitted_at: getCurrentTimestamp() });
      return { params: generateIdParams(), body };
    },
  },
  {
    name: 'PUT /checks/:id (stored)',
    policy: policies.writePersonalRecord,
    createRequest: ({ check, machine }) => ({ params: getIdParams(check), body: createCheckBody(machine.id) }),
  },
  {
    name: 'GET /deviations',
    policy: policies.everyone,
    createRequest: ({ owner }) => ({
      query: createListQuery({ reporter_id: owner.id, status: 'open', category: 'damage', severity: 'medium' }),
    }),
  },
  {
    name: 'PUT /deviations/:id (new)',
    policy: policies.sharedRecord,
    createRequest: ({ project, machine, diaryEntry }) => ({
      params: generateIdParams(),
      body: {
        ...deviationBody,
        ...SITE_POINT,
        project_id: project.id,
        asset_id: machine.id,
        photo_ids: diaryEntry.photo_ids,
        created_at: getCurrentTimestamp(),
        updated_at: getCurrentTimestamp(),
      },
    }),
  },
  {
    name: 'PUT /deviations/:id (stored, without an asset)',
    policy: policies.writePersonalRecord,
    createRequest: ({ deviation }) => ({
      params: getIdParams(deviation),
      body: { ...deviationBody, photo_ids: deviation.photo_ids },
    }),
  },
  {
    name: 'PUT /deviations/:id (stored, with an asset)',
    policy: policies.authorOnlyRecord,
    createRequest: ({ assetDeviation }) => ({ params: getIdParams(assetDeviation), body: deviationBody }),
  },
  {
    name: 'POST /deviations/:id/status',
    policy: policies.foremanRecord,
    createRequest: ({ deviation }) => ({
      params: getIdParams(deviation),
      body: { status: 'closed', comment: 'Window replaced' },
    }),
  },
];
