import { sumKm } from '@groundworks/domain/trips/createLogRows';
import type { Trip, TripDetails } from '@groundworks/domain/trips/schemas';
import { getTripRange } from '@groundworks/domain/trips/timeRanges';
import { isDeleted } from '../../src/database/tombstones';
import type { ActorScope, TenantScope } from '../../src/database/transactions';
import { detectTripsTask } from '../../src/features/trips/detectionTasks';
import { saveGazetteerEntry } from '../../src/features/trips/gazetteer';
import { saveOdometerReading, selectOdometerReadings } from '../../src/features/trips/odometerReadings';
import { selectTrips, updatePrivateStarts, updateTrip } from '../../src/features/trips/queries';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoPlaces } from './demoPlaces';
import { demoAssets, demoProjects, demoUsers, getDemoId } from './demoRecords';

const FIRST_ODOMETER_KM = 48_210;
const UNEXPLAINED_KM = 6;
// Older than any edit, so seeding again overwrites none.
const SEED_VERSION = '2020-01-01T00:00:00.000Z';

function getTripDetails(trip: Trip): Partial<TripDetails> {
  if (trip.asset_id !== demoAssets.van.id) {
    return { purpose: trip.end_place === demoPlaces.gravelPit.name ? 'Schaktmassor till tipp' : 'Bergkross 0–32' };
  }
  if (trip.end_place === demoPlaces.yard.name) return { purpose: 'Retur av pump' };
  return { purpose: demoProjects.sewer.name, contact_name: 'Maria Ek' };
}

async function insertKnownPlaces(scope: TenantScope): Promise<void> {
  for (const place of Object.values(demoPlaces)) {
    const id = getDemoId(`place:${place.name}`);
    if (await isDeleted(scope, 'gazetteer_entries', id)) continue;
    await saveGazetteerEntry(scope, id, { ...place, radius_m: 200, updated_at: SEED_VERSION });
  }
}

async function insertReadings(scope: ActorScope, vanTrips: Trip[]): Promise<void> {
  const readings = [
    { at: vanTrips[0]?.started_at, odometer_km: FIRST_ODOMETER_KM },
    { at: vanTrips.at(-1)?.ended_at, odometer_km: Math.round(FIRST_ODOMETER_KM + sumKm(vanTrips) + UNEXPLAINED_KM) },
  ];
  for (const { at, odometer_km } of readings) {
    if (at === undefined) continue;
    await saveOdometerReading(scope, getDemoId(`reading:${at}`), { asset_id: demoAssets.van.id, at, odometer_km });
  }
}

/** Adds a private trip, a trip without a driver, and odometer readings. */
async function insertExamples(scope: ActorScope, pastTrips: Trip[]): Promise<void> {
  const vanTrips = pastTrips.filter((trip) => trip.asset_id === demoAssets.van.id);
  await insertReadings(scope, vanTrips);

  const privateTrip = vanTrips.at(-3);
  if (privateTrip) {
    await updateTrip(scope, privateTrip.id, { type: 'private', purpose: '', contact_name: null });
    await updatePrivateStarts(scope, privateTrip.asset_id, getTripRange(privateTrip));
  }
  const unassignedTrip = pastTrips.findLast((trip) => trip.asset_id === demoAssets.secondTruck.id);
  if (unassignedTrip) await updateTrip(scope, unassignedTrip.id, { user_id: null, state: 'unconfirmed', purpose: '' });
}

/** Detects the trips in the demo tracks, and confirms those before today. */
export async function seedTrips(context: DemoContext): Promise<void> {
  await writeAsUser(context, demoUsers.karin, insertKnownPlaces);
  await detectTripsTask.run(context, { companyId: context.companyId });

  await writeAsUser(context, demoUsers.erik, async (scope) => {
    const pastTrips = await selectTrips(scope)
      .where('state', '=', 'unconfirmed')
      .where('user_id', 'is not', null)
      .where('date', '<', context.today)
      .orderBy('started_at')
      .execute();
    for (const trip of pastTrips) await updateTrip(scope, trip.id, { ...getTripDetails(trip), state: 'confirmed' });

    const isFirstStart = (await selectOdometerReadings(scope).executeTakeFirst()) === undefined;
    if (isFirstStart) await insertExamples(scope, pastTrips);
  });
}
