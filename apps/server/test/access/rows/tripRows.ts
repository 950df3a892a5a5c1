import { randomUUID } from 'node:crypto';
import {
  createKnownPlace,
  createManualTrip,
  createManualTripInput,
  createOdometerReading,
  TRACK_DATE,
  TRACK_START,
} from '../../support/tripFixtures';
import { SITE_POINT } from '../createPopulatedCompany';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';
import { createListQuery, generateIdParams, getCurrentTimestamp, getIdParams } from './requestParts';

const tripDetails = { purpose: 'Site visit', contact_name: 'Lena Ek', type: 'business', state: 'confirmed' };
const logQuery = { period: TRACK_DATE.slice(0, 7), language: 'sv' };

export const tripRows: MatrixRow[] = [
  {
    name: 'GET /trips',
    policy: policies.everyone,
    createRequest: ({ owner, vehicle }) => ({ query: createListQuery({ user_id: owner.id, asset_id: vehicle.id }) }),
  },
  {
    name: 'PUT /trips/:id (new)',
    policy: policies.sharedRecord,
    createRequest: ({ vehicle }) => ({
      params: generateIdParams(),
      body: createManualTripInput(vehicle.id, { ...tripDetails, updated_at: getCurrentTimestamp() }),
    }),
  },
  {
    name: 'PUT /trips/:id (confirmation)',
    policy: policies.writePersonalRecord,
    createRequest: ({ trip: { id, asset_id, user_id, started_at, ended_at, km } }) => ({
      params: { id },
      body: { ...tripDetails, asset_id, user_id, started_at, ended_at, km },
    }),
  },
  {
    name: 'DELETE /trips/:id',
    policy: policies.writePersonalRecord,
    successStatus: 204,
    createRequest: async ({ owner, vehicle }) => ({ params: getIdParams(await createManualTrip(owner, vehicle.id)) }),
  },
  {
    name: 'GET /trips/:id/end-position (business)',
    policy: policies.readPersonalRecord,
    createRequest: ({ trip }) => ({ params: getIdParams(trip) }),
  },
  {
    name: 'GET /trips/:id/end-position (private)',
    policy: policies.privateRecord,
    createRequest: ({ privateTrip }) => ({ params: getIdParams(privateTrip) }),
  },
  {
    name: 'GET /assets/:id/drivers-log.pdf',
    policy: policies.sharedRecord,
    createRequest: ({ vehicle }) => ({ params: getIdParams(vehicle), query: logQuery }),
  },
  {
    name: 'GET /assets/:id/drivers-log.xlsx',
    policy: policies.sharedRecord,
    createRequest: ({ vehicle }) => ({ params: getIdParams(vehicle), query: logQuery }),
  },
  {
    name: 'PUT /gazetteer-entries/:id',
    policy: policies.foremanRecord,
    createRequest: async ({ foreman }) => ({
      params: getIdParams(await createKnownPlace(foreman, 'Depot', SITE_POINT)),
      body: { name: 'Gravel pit', ...SITE_POINT, radius_m: 300, updated_at: getCurrentTimestamp() },
    }),
  },
  {
    name: 'DELETE /gazetteer-entries/:id',
    policy: policies.foremanRecord,
    successStatus: 204,
    createRequest: async ({ foreman }) => ({
      params: getIdParams(await createKnownPlace(foreman, 'Depot', SITE_POINT)),
    }),
  },
  {
    name: 'GET /odometer-readings',
    policy: policies.everyone,
    createRequest: ({ vehicle }) => ({
      query: { asset_id: vehicle.id, cursor: { sortValue: getCurrentTimestamp(), id: randomUUID() } },
    }),
  },
  {
    name: 'PUT /odometer-readings/:id (new)',
    policy: policies.sharedRecord,
    createRequest: ({ vehicle }) => ({
      params: generateIdParams(),
      body: { asset_id: vehicle.id, at: TRACK_START, odometer_km: 48_210, updated_at: getCurrentTimestamp() },
    }),
  },
  {
    name: 'PUT /odometer-readings/:id (stored)',
    policy: policies.authoredRecord,
    createRequest: ({ vehicle, odometerReading }) => ({
      params: getIdParams(odometerReading),
      body: { asset_id: vehicle.id, at: TRACK_START, odometer_km: 48_210 },
    }),
  },
  {
    name: 'DELETE /odometer-readings/:id',
    policy: policies.authoredRecord,
    successStatus: 204,
    createRequest: async ({ owner, vehicle }) => ({
      params: getIdParams(await createOdometerReading(owner, vehicle.id, TRACK_START, 48_210)),
    }),
  },
];
