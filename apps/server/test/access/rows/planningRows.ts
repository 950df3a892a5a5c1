import { createJob, getDate } from '../../support/fixtures';
import type { PopulatedCompany } from '../createPopulatedCompany';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { createListQuery, generateIdParams, getCurrentTimestamp, getIdParams } from './requestParts';

function createJobBody({ project, owner }: PopulatedCompany) {
  return { project_id: project.id, user_id: owner.id, date: getDate(), start_time: '07:00', end_time: '16:00' };
}

export const planningRows: MatrixRow[] = [
  {
    name: 'GET /jobs',
    policy: policies.everyone,
    createRequest: ({ project }) => ({ query: createListQuery({ project_id: project.id }) }),
  },
  {
    name: 'PUT /jobs/:id (new)',
    policy: policies.foremanRecord,
    createRequest: (company) => ({
      params: generateIdParams(),
      body: {
        ...createJobBody(company),
        asset_id: company.machine.id,
        notes: 'Bring the narrow bucket',
        updated_at: getCurrentTimestamp(),
      },
    }),
  },
  {
    name: 'PUT /jobs/:id (published)',
    policy: policies.foremanRecord,
    createRequest: (company) => ({ params: getIdParams(company.publishedJob), body: createJobBody(company) }),
  },
  {
    name: 'DELETE /jobs/:id',
    policy: policies.foremanRecord,
    successStatus: 204,
    createRequest: async (company) => ({
      params: getIdParams(await createJob(company.foreman, createJobBody(company))),
    }),
  },
  {
    name: 'POST /jobs/:id/repeat',
    policy: policies.foremanRecord,
    createRequest: ({ draftJob }) => ({ params: getIdParams(draftJob), body: { to: getDate(8), weekdays: [1] } }),
  },
  {
    name: 'POST /plans/:date/copy',
    policy: policies.foremen,
    createRequest: () => ({ params: { date: getDate(2) }, body: { from: getDate(1) } }),
  },
  {
    name: 'POST /plans/:date/publish',
    policy: policies.foremen,
    createRequest: () => ({ params: { date: getDate(2) } }),
  },
];
