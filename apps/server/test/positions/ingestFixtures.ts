import { createAsset, createCompanyAdmin } from '../support/fixtures';
import { createIngestToken } from '../support/ingestPositions';
import { server } from '../support/testServer';

export function queryStoredPositions({ company_id }) {
  return server.context.database
    .selectFrom('positions')
    .select(['at', 'lat', 'speed_kmh', 'ignition'])
    .where('company_id', '=', company_id)
    .orderBy('at')
    .execute();
}

export function injectRecords(app, token, body) {
  return app.inject({ method: 'POST', url: '/ingest/positions', headers: { authorization: `Bearer ${token}` }, body });
}

export async function createFleet(assetCount) {
  const admin = await createCompanyAdmin();
  const trackerIds = Array.from({ length: assetCount }, (_, index) => `TRK-${index}`);
  for (const tracker_id of trackerIds) await createAsset(admin, { kind: 'vehicle', tracker_id });
  return { admin, trackerIds, token: await createIngestToken(admin) };
}
