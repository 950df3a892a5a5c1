import { HOUR_MS } from '@groundworks/domain/common/dates';
import { getDate } from '../../../server/test/support/fixtures';
import { pickFile } from '../attachments/queueAttachments';
import type { Step } from './startSimulation';

const PHOTO_PERCENTAGE = 15;

export interface RecordKind {
  table: 'checks' | 'deviations' | 'diary_entries' | 'work_lines' | 'trips' | 'odometer_readings';
  editors: 'nobody' | 'author' | 'author_and_foremen';
  isDeletable: boolean;
  /** The fields that no edit changes. */
  createFixedFields: (step: Step) => object;
  /** The content differs for each `versionNumber`, which lets the model tell a record's versions apart. */
  createContent: (step: Step, versionNumber: number, editedRecord?: { photo_ids?: string[] }) => Promise<object>;
}

export async function drawPhotoIds({ app, random }: Step) {
  return random.drawBoolean(PHOTO_PERCENTAGE) ? [await pickFile(app)] : [];
}

async function createIllustratedText(step: Step, versionNumber: number, editedRecord?: { photo_ids?: string[] }) {
  const keptIds = editedRecord?.photo_ids.slice(-1) ?? [];
  return { text: `Version ${versionNumber}`, photo_ids: [...keptIds, ...(await drawPhotoIds(step))] };
}

function getTimestamp({ app }: Step, offsetMs = 0) {
  return new Date(app.phone.clock.timeMs + offsetMs).toISOString();
}

export const recordKinds: RecordKind[] = [
  {
    table: 'checks',
    editors: 'nobody',
    isDeletable: false,
    createFixedFields: (step) => ({
      asset_id: step.vehicle.id,
      user_id: step.app.user.id,
      date: getDate(),
      submitted_at: getTimestamp(step),
    }),
    async createContent(step) {
      const [photo_id = null] = await drawPhotoIds(step);
      const label = { en: 'Oil', sv: 'Olja' };
      return { results: [{ item_id: 'oil', label, result: 'not_ok', note: 'Leak', photo_id }] };
    },
  },
  {
    table: 'deviations',
    editors: 'author',
    isDeletable: false,
    createFixedFields: (step) => ({
      project_id: step.project.id,
      // Without an asset, only the reporter and foremen see it.
      asset_id: step.random.drawItem([step.vehicle.id, null]),
      reporter_id: step.app.user.id,
      category: 'damage',
      severity: 'medium',
      lat: null,
      lon: null,
      status: 'open',
      close_comment: null,
      status_changes: [],
      date: getDate(),
      created_at: getTimestamp(step),
    }),
    createContent: createIllustratedText,
  },
  {
    table: 'diary_entries',
    editors: 'author_and_foremen',
    isDeletable: true,
    createFixedFields: ({ app, project }) => ({
      project_id: project.id,
      author_id: app.user.id,
      date: getDate(),
      weather: '',
    }),
    createContent: createIllustratedText,
  },
  {
    table: 'work_lines',
    editors: 'author_and_foremen',
    isDeletable: true,
    createFixedFields: ({ app, project }) => ({
      project_id: project.id,
      user_id: app.user.id,
      date: getDate(),
      asset_id: null,
      hours: 0,
      material: 'Gravel',
      quantity_unit: 't',
    }),
    createContent: async (_step, versionNumber) => ({ quantity: versionNumber }),
  },
  {
    table: 'trips',
    editors: 'author',
    isDeletable: true,
    createFixedFields: (step) => ({
      asset_id: step.vehicle.id,
      user_id: step.app.user.id,
      date: getDate(),
      started_at: getTimestamp(step, -HOUR_MS),
      ended_at: getTimestamp(step),
      start_place: 'Yard',
      end_place: 'Gravel pit',
      purpose: 'Delivery',
      contact_name: null,
      source: 'manual',
      state: 'confirmed',
      private_start_user_id: null,
    }),
    createContent: async ({ random }, km) => ({ km, type: random.drawItem(['business', 'private']) }),
  },
  {
    table: 'odometer_readings',
    editors: 'author_and_foremen',
    isDeletable: true,
    createFixedFields: (step) => ({ asset_id: step.vehicle.id, user_id: step.app.user.id, at: getTimestamp(step) }),
    createContent: async (_step, versionNumber) => ({ odometer_km: versionNumber }),
  },
];
