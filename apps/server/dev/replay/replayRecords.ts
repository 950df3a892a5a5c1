import { randomUUID } from 'node:crypto';
import { SessionSchema } from '@groundworks/domain/auth/schemas';
import { createListSchema } from '@groundworks/domain/common/lists';
import { CreatedIngestTokenSchema, TrackerSchema } from '@groundworks/domain/positions/schemas';
import * as v from 'valibot';
import { type IngestResult, IngestResultSchema, MAX_BATCH_SIZE } from '../../src/features/positions/ingest/schemas';
import { DEMO_PASSWORD, demoEmails } from '../demo/demoAccounts';
import { demoUsers } from '../demo/demoRecords';
import type { TrackRecord } from './parseTrackFile';
import { ReplayError } from './ReplayError';

interface Client {
  serverUrl: string;
  token?: string;
}

async function fetchJson({ serverUrl, token }: Client, method: string, path: string, body?: object): Promise<unknown> {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const response = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) }).catch(
    (cause: unknown) => {
      throw new ReplayError(`no server answers at ${serverUrl}: run "npm run dev" first, or set PORT`, { cause });
    },
  );
  if (!response.ok) throw new ReplayError(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export async function postRecords(client: Client, records: TrackRecord[]): Promise<IngestResult> {
  const total: IngestResult = { accepted_count: 0, rejections: [] };
  for (let offset = 0; offset < records.length; offset += MAX_BATCH_SIZE) {
    const batch = records.slice(offset, offset + MAX_BATCH_SIZE);
    const result = v.parse(IngestResultSchema, await fetchJson(client, 'POST', '/ingest/positions', batch));
    total.accepted_count += result.accepted_count;
    total.rejections.push(...result.rejections.map(({ index, code }) => ({ index: offset + index, code })));
  }
  return total;
}

async function createMissingVehicles(admin: Client, records: TrackRecord[]): Promise<void> {
  const trackers = v.parse(createListSchema(TrackerSchema), await fetchJson(admin, 'GET', '/trackers')).items;
  for (const tracker_id of new Set(records.map((record) => record.tracker_id))) {
    if (trackers.some((tracker) => tracker.tracker_id === tracker_id && tracker.asset_id !== null)) continue;
    const vehicle = { kind: 'vehicle', name: tracker_id, tracker_id, default_driver_id: demoUsers.erik.id };
    await fetchJson(admin, 'PUT', `/assets/${randomUUID()}`, vehicle);
    console.error(`Added the vehicle ${tracker_id}, with ${demoUsers.erik.name} as its driver.`);
  }
}

/** Posts with a temporary ingest token, after adding a vehicle for each tracker that the demo company lacks. */
export async function postRecordsToDemoCompany(serverUrl: string, records: TrackRecord[]): Promise<IngestResult> {
  const credentials = { email: demoEmails.admin, password: DEMO_PASSWORD };
  const session = v.parse(SessionSchema, await fetchJson({ serverUrl }, 'POST', '/auth/sign-in', credentials));
  const admin = { serverUrl, token: session.access_token };
  await createMissingVehicles(admin, records);

  const response = await fetchJson(admin, 'POST', '/ingest-tokens', { name: 'replay-positions' });
  const { id, token } = v.parse(CreatedIngestTokenSchema, response);
  try {
    return await postRecords({ serverUrl, token }, records);
  } finally {
    await fetchJson(admin, 'DELETE', `/ingest-tokens/${id}`);
  }
}
