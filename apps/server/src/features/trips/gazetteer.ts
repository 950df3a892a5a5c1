import { getPlaceName, parseCoordinates, type Place } from '@groundworks/domain/trips/placeNames';
import type { GazetteerEntry, GazetteerEntryInput } from '@groundworks/domain/trips/schemas';
import type { SelectQueryBuilder } from 'kysely';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import type { DB } from '../../database/generatedTableTypes';
import { assertNotDeleted, isDeleted } from '../../database/tombstones';
import type { TenantScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';
import { selectProjects } from '../projects/queries';
import { selectTrips, updateTrip } from './queries';

export function selectGazetteerEntries(
  scope: TenantScope,
): SelectQueryBuilder<DB, 'gazetteer_entries', GazetteerEntry> {
  return scope.transaction.selectFrom('gazetteer_entries').selectAll().where('company_id', '=', scope.companyId);
}

/** Returns the known places and the sites of active projects. */
export async function queryGazetteer(scope: TenantScope): Promise<Place[]> {
  const entries = await selectGazetteerEntries(scope).execute();
  const projects = await selectProjects(scope).where('status', '=', 'active').execute();
  const sites = projects.flatMap(({ name, lat, lon, radius_m }) =>
    lat === null || lon === null ? [] : { name, lat, lon, radius_m },
  );
  return [...entries, ...sites];
}

/** Replaces coordinates within `entry` by its name. A confirmed trip stays as its driver confirmed it. */
async function nameUnconfirmedPlaces(scope: TenantScope, entry: GazetteerEntry): Promise<void> {
  function replaceCoordinates(text: string): string {
    const point = parseCoordinates(text);
    return point ? getPlaceName(point, [entry]) : text;
  }

  for (const trip of await selectTrips(scope).where('state', '=', 'unconfirmed').execute()) {
    const start_place = replaceCoordinates(trip.start_place);
    const end_place = replaceCoordinates(trip.end_place);
    if (start_place === trip.start_place && end_place === trip.end_place) continue;
    await updateTrip(scope, trip.id, { start_place, end_place });
  }
}

export async function saveGazetteerEntry(
  scope: TenantScope,
  id: string,
  input: GazetteerEntryInput,
): Promise<GazetteerEntry> {
  const storedEntry = await selectGazetteerEntries(scope).where('id', '=', id).executeTakeFirst();
  if (!storedEntry) await assertNotDeleted(scope, 'gazetteer_entries', id);
  if (storedEntry && isStaleWrite(input, storedEntry)) return storedEntry;

  const values = { ...input, updated_at: getUpdatedAt(input, storedEntry, scope.now) };
  const entry = await scope.transaction
    .insertInto('gazetteer_entries')
    .values({ ...values, id, company_id: scope.companyId })
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  await nameUnconfirmedPlaces(scope, entry);
  return entry;
}

export async function deleteGazetteerEntry(scope: TenantScope, id: string): Promise<void> {
  const { numDeletedRows } = await scope.transaction
    .deleteFrom('gazetteer_entries')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (numDeletedRows === 0n && !(await isDeleted(scope, 'gazetteer_entries', id))) {
    throw new NotFoundError('gazetteer entry', id);
  }
}
