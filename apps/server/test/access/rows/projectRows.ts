import { generateEmail, getDate } from '../../support/fixtures';
import { createDiaryEntry, createSendInput, createWorkLine } from '../../support/siteFixtures';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { createListQuery, generateIdParams, getCurrentTimestamp, getIdParams, getLastWeek } from './requestParts';

export const projectRows: MatrixRow[] = [
  {
    name: 'GET /diary-entries',
    policy: policies.everyone,
    createRequest: ({ project }) => ({ query: createListQuery({ project_id: project.id }) }),
  },
  {
    name: 'PUT /diary-entries/:id (new)',
    policy: policies.sharedRecord,
    createRequest: ({ project, diaryEntry }) => ({
      params: generateIdParams(),
      body: {
        project_id: project.id,
        date: getDate(),
        weather: 'Rain, 4 °C',
        text: 'Laid 24 m of pipe.',
        photo_ids: diaryEntry.photo_ids,
        updated_at: getCurrentTimestamp(),
      },
    }),
  },
  {
    name: 'PUT /diary-entries/:id (stored)',
    policy: policies.authoredRecord,
    createRequest: async ({ owner, project }) => ({
      params: getIdParams(await createDiaryEntry(owner, project)),
      body: { project_id: project.id, date: getDate(), text: 'Laid 26 m of pipe.' },
    }),
  },
  {
    name: 'DELETE /diary-entries/:id',
    policy: policies.authoredRecord,
    successStatus: 204,
    createRequest: async ({ owner, project }) => ({ params: getIdParams(await createDiaryEntry(owner, project)) }),
  },
  {
    name: 'GET /projects/:id/weather',
    policy: policies.sharedRecord,
    createRequest: ({ project }) => ({ params: getIdParams(project) }),
  },
  {
    name: 'GET /work-lines',
    policy: policies.everyone,
    createRequest: ({ project }) => ({ query: createListQuery({ project_id: project.id }) }),
  },
  {
    name: "PUT /work-lines/:id (new, in the owner's name)",
    policy: policies.authoredRecord,
    createRequest: ({ project, owner, machine }) => ({
      params: generateIdParams(),
      body: {
        project_id: project.id,
        date: getDate(),
        user_id: owner.id,
        asset_id: machine.id,
        hours: 7.5,
        material: 'Gravel 0/32',
        quantity: 12.5,
        quantity_unit: 't',
        updated_at: getCurrentTimestamp(),
      },
    }),
  },
  {
    name: 'PUT /work-lines/:id (stored)',
    policy: policies.authoredRecord,
    createRequest: ({ project, workLine }) => ({
      params: getIdParams(workLine),
      body: { project_id: project.id, date: getDate(), hours: 6 },
    }),
  },
  {
    name: 'DELETE /work-lines/:id',
    policy: policies.authoredRecord,
    successStatus: 204,
    createRequest: async ({ owner, project }) => ({ params: getIdParams(await createWorkLine(owner, project)) }),
  },
  {
    name: 'GET /projects/:id/work-totals',
    policy: policies.sharedRecord,
    createRequest: ({ project }) => ({ params: getIdParams(project) }),
  },
  {
    name: 'GET /work-lines.xlsx',
    policy: policies.foremanRecord,
    createRequest: ({ project }) => ({ query: { ...getLastWeek(), project_id: project.id, language: 'sv' } }),
  },
  {
    name: 'GET /projects/:id/report-summary',
    policy: policies.foremanRecord,
    createRequest: ({ project }) => ({ params: getIdParams(project), query: getLastWeek() }),
  },
  {
    name: 'GET /projects/:id/report.pdf',
    policy: policies.foremanRecord,
    createRequest: ({ project }) => ({ params: getIdParams(project), query: { ...getLastWeek(), language: 'sv' } }),
  },
  {
    name: 'GET /report-sends',
    policy: policies.foremen,
    createRequest: ({ project }) => ({ query: createListQuery({ project_id: project.id }) }),
  },
  {
    name: 'PUT /report-sends/:id',
    policy: policies.foremanRecord,
    createRequest: ({ project }) => ({
      params: generateIdParams(),
      body: createSendInput(project, { recipient: generateEmail(), language: 'sv' }),
    }),
  },
  {
    name: 'POST /report-sends/:id/retry',
    policy: policies.foremanRecord,
    createRequest: ({ reportSend }) => ({ params: getIdParams(reportSend) }),
  },
  {
    name: 'GET /report-sends/:id/report.pdf',
    policy: policies.foremanRecord,
    createRequest: ({ reportSend }) => ({ params: getIdParams(reportSend) }),
  },
];
