import { randomUUID } from 'node:crypto';
import { createDrive, createStop, createTrack, type Leg } from '../../../../packages/domain/test/trips/createTrack';
import { createAsset, createCrew, getDate, type TestUser } from './fixtures';
import { createIngestToken, ingestPositions } from './ingestPositions';
import { fetchBody } from './requests';

export {
  createDrive,
  createStop,
  getPointAtKm,
  summarizeTrips,
} from '../../../../packages/domain/test/trips/createTrack';

const TRACKER_ID = 'TRK-4471';

export const TRACK_DATE = getDate(-2);
export const TRACK_START = `${TRACK_DATE}T06:00:00.000Z`;

export function createTrackRecords(legs: Leg[], startedAt = TRACK_START) {
  return createTrack(startedAt, legs).map((position) => ({ ...position, tracker_id: TRACKER_ID }));
}

/** Creates a crew whose operator is the default driver of a van with a tracker. */
export async function createTrackedVehicle(overrides = {}) {
  const crew = await createCrew();
  const vehicle = await createAsset(crew.admin, {
    kind: 'vehicle',
    name: 'Van 4',
    reg_no: 'MLB 735',
    tracker_id: TRACKER_ID,
    default_driver_id: crew.operator.id,
    ...overrides,
  });
  return { ...crew, vehicle, token: await createIngestToken(crew.admin) };
}

/** Ingests a drive of 10 minutes and 10 km, and a 6-minute stop. */
export function ingestDrive(token: string, startedAt = TRACK_START) {
  return ingestPositions(token, createTrackRecords([createDrive(10), createStop(6)], startedAt));
}

/** Oldest first. */
export async function fetchTrips(user: TestUser) {
  const { items } = await fetchBody(user, 'GET', '/trips');
  return items.sort((first, second) => first.started_at.localeCompare(second.started_at));
}

export function saveTrip(user: TestUser, trip: { id: string }, changes: object) {
  return fetchBody(user, 'PUT', `/trips/${trip.id}`, { ...trip, updated_at: undefined, ...changes });
}

export function confirmTrip(driver: TestUser, trip: { id: string }, changes = {}) {
  return saveTrip(driver, trip, { state: 'confirmed', ...changes });
}

export function createManualTripInput(assetId: string, overrides = {}) {
  return {
    asset_id: assetId,
    started_at: `${TRACK_DATE}T12:00:00.000Z`,
    ended_at: `${TRACK_DATE}T12:30:00.000Z`,
    km: 23.4,
    start_place: 'Yard',
    end_place: 'Gravel pit',
    ...overrides,
  };
}

export function createManualTrip(driver: TestUser, assetId: string, overrides = {}) {
  return fetchBody(driver, 'PUT', `/trips/${randomUUID()}`, createManualTripInput(assetId, overrides));
}

export function createKnownPlace(foreman: TestUser, name: string, point: { lat: number; lon: number }) {
  return fetchBody(foreman, 'PUT', `/gazetteer-entries/${randomUUID()}`, { name, ...point });
}

export function createOdometerReading(user: TestUser, asset_id: string, at: string, odometer_km: number) {
  return fetchBody(user, 'PUT', `/odometer-readings/${randomUUID()}`, { asset_id, at, odometer_km });
}
