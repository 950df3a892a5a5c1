import { createAsset, createCompanyAdmin, getPastTimestamp } from '../support/fixtures';
import { createIngestToken } from '../support/ingestPositions';
import { fetchBody } from '../support/requests';

export function createRecord(overrides = {}) {
  return {
    tracker_id: 'TRK-1',
    at: getPastTimestamp(1),
    lat: 59.3312,
    lon: 18.0581,
    speed_kmh: 38,
    ignition: true,
    ...overrides,
  };
}

/** Creates a company with an ingest token, and the vehicle of `createRecord`'s tracker. */
export async function createTrackedVehicle() {
  const admin = await createCompanyAdmin();
  const vehicle = await createAsset(admin, { kind: 'vehicle', name: 'Van 4', reg_no: 'MLB 735', tracker_id: 'TRK-1' });
  return { admin, vehicle, token: await createIngestToken(admin) };
}

export async function fetchLatestPositions(user) {
  return (await fetchBody(user, 'GET', '/positions/latest')).items;
}
