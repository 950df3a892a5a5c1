import { fetchBody } from '../../support/requests';
import { TRACK_DATE } from '../../support/tripFixtures';
import { SITE_POINT } from '../createPopulatedCompany';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { getCurrentTimestamp, getIdParams } from './requestParts';

const coordinates = { latitude: SITE_POINT.lat, longitude: SITE_POINT.lon, speed: 12.5 };

/** An access token is too long for a path parameter, so a user tries the refresh token. */
function getTokenParams(caller: { accessToken?: string; refreshToken?: string }) {
  return { token: caller.refreshToken ?? caller.accessToken ?? 'none' };
}

export const positionRows: MatrixRow[] = [
  {
    name: 'POST /ingest/positions',
    policy: policies.trackers,
    successBody: { accepted_count: 1 },
    createRequest: ({ vehicle: { tracker_id } }) => ({
      body: [{ tracker_id, at: getCurrentTimestamp(), ...SITE_POINT, speed_kmh: 38.5, ignition: true }],
    }),
  },
  {
    name: 'POST /ingest/traccar',
    policy: policies.trackers,
    successBody: { accepted_count: 1 },
    createRequest: ({ vehicle }) => ({
      body: {
        device: { uniqueId: vehicle.tracker_id },
        position: { ...coordinates, fixTime: getCurrentTimestamp(), valid: true, attributes: { ignition: true } },
      },
    }),
  },
  {
    name: 'GET /ingest/osmand/:token',
    policy: policies.trackers,
    successBody: { accepted_count: 1 },
    createRequest: ({ vehicle }, caller) => ({
      params: getTokenParams(caller),
      query: { id: vehicle.tracker_id, ...SITE_POINT, timestamp: Date.now(), speed: 20, valid: true, ignition: true },
    }),
  },
  {
    name: 'POST /ingest/osmand/:token',
    policy: policies.trackers,
    successBody: { accepted_count: 1 },
    createRequest: ({ vehicle }, caller) => ({
      params: getTokenParams(caller),
      body: { device_id: vehicle.tracker_id, location: { timestamp: getCurrentTimestamp(), coords: coordinates } },
    }),
  },
  { name: 'GET /map-settings', policy: policies.everyone },
  { name: 'GET /positions/latest', policy: policies.everyone },
  {
    name: 'GET /assets/:id/positions',
    policy: policies.sharedRecord,
    createRequest: ({ vehicle }) => ({ params: getIdParams(vehicle), query: { date: TRACK_DATE } }),
  },
  { name: 'GET /trackers', policy: policies.admins },
  { name: 'GET /ingest-tokens', policy: policies.admins },
  { name: 'POST /ingest-tokens', policy: policies.admins, createRequest: () => ({ body: { name: 'Traccar' } }) },
  {
    name: 'DELETE /ingest-tokens/:id',
    policy: policies.adminRecord,
    successStatus: 204,
    createRequest: async ({ admin }) => ({
      params: getIdParams(await fetchBody(admin, 'POST', '/ingest-tokens', { name: 'Old trackers' })),
    }),
  },
];
