import { createIngestToken, queryIngestTokens, revokeIngestToken } from '../src/features/positions/ingestTokens';
import type { App } from '../src/http/App';
import { type DemoContext, writeAsUser } from './demo/DemoContext';
import { simulatedTrackers } from './demo/demoTracks';

const TOKEN_NAME = 'Simulator';
const REPORT_INTERVAL_MS = 5000;

/** A token is stored hashed, so each start needs a new one. */
function replaceSimulatorToken(context: DemoContext): Promise<{ token: string }> {
  return writeAsUser(context, context.admin, async (scope) => {
    for (const { id, name } of await queryIngestTokens(scope)) {
      if (name === TOKEN_NAME) await revokeIngestToken(scope, id);
    }
    return createIngestToken(scope, TOKEN_NAME);
  });
}

/** Posts the demo fleet's positions to the ingest route, until the process ends or an admin revokes the token. */
export async function startTrackerSimulator(app: App, context: DemoContext): Promise<void> {
  const { token } = await replaceSimulatorToken(context);
  const timer = setInterval(() => void reportPositions(), REPORT_INTERVAL_MS).unref();

  async function reportPositions(): Promise<void> {
    const now = context.clock.getCurrentTime();
    const body = simulatedTrackers.map(({ asset, getFix }) => {
      const { lat, lon, speed_kmh, ignition } = getFix(now.getTime());
      return { tracker_id: asset.tracker_id, at: now.toISOString(), lat, lon, speed_kmh, ignition };
    });
    const headers = { authorization: `Bearer ${token}` };
    const response = await app.inject({ method: 'POST', url: '/ingest/positions', headers, body });
    if (response.statusCode === 401) {
      clearInterval(timer);
      console.log('The tracker simulator stopped, because its ingest token was revoked.');
    }
  }
}
