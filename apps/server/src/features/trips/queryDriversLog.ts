import type { Asset } from '@groundworks/domain/assets/schemas';
import type { Language } from '@groundworks/domain/common/fields';
import type { Company } from '@groundworks/domain/companies/schemas';
import { createLogRows, type LogRow } from '@groundworks/domain/trips/createLogRows';
import { getPeriodDates } from '@groundworks/domain/trips/periods';
import { redactTrip } from '@groundworks/domain/trips/redactTrip';
import type { OdometerReading } from '@groundworks/domain/trips/schemas';
import { getTimeRange, type TimeRange } from '@groundworks/domain/trips/timeRanges';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { User } from '@groundworks/domain/users/schemas';
import type { ActorScope } from '../../database/transactions';
import { getCompany } from '../companies/queries';
import { getUser, selectUsers } from '../users/queries';
import { selectOdometerReadings } from './odometerReadings';
import { getVehicle, queryTripsInRange } from './queries';

export interface DriversLog {
  company: Company;
  vehicle: Asset;
  period: string;
  language: Language;
  /** True when the log leaves out other drivers' trips. */
  hasOwnTripsOnly: boolean;
  rows: LogRow[];
  readings: OdometerReading[];
  usersById: Map<string | null, User>;
}

/** Odometer values depend on the nearest reading on each side of `range`, and on every trip between those. */
async function queryVehicleRecords(
  scope: ActorScope,
  assetId: string,
  { from, to }: TimeRange,
): Promise<Pick<DriversLog, 'rows' | 'readings'>> {
  const readingQuery = selectOdometerReadings(scope).where('asset_id', '=', assetId);
  const earlierReadings = await readingQuery.where('at', '<', from).orderBy('at', 'desc').limit(1).execute();
  const readings = await readingQuery.where('at', '>=', from).where('at', '<=', to).orderBy('at').execute();
  const laterReadings = await readingQuery.where('at', '>', to).orderBy('at').limit(1).execute();

  const tripRange = { from: earlierReadings[0]?.at ?? from, to: laterReadings[0]?.at ?? to };
  const trips = (await queryTripsInRange(scope, assetId, tripRange)).map((trip) => redactTrip(trip, scope));
  const rows = createLogRows(trips, [...earlierReadings, ...readings, ...laterReadings]);
  return { readings, rows: rows.filter((row) => row.at >= from && row.at <= to) };
}

export async function queryDriversLog(
  scope: ActorScope,
  assetId: string,
  { period, language }: { period: string; language?: Language },
): Promise<DriversLog> {
  const company = await getCompany(scope);
  const vehicle = await getVehicle(scope, assetId);
  const dates = getPeriodDates(period);
  const range = getTimeRange(dates.from, dates.to, company.time_zone);
  const { rows, readings } = await queryVehicleRecords(scope, assetId, range);

  const users = await selectUsers(scope).execute();
  const hasOwnTripsOnly = !hasRole(scope, 'foreman') && rows.some(({ trip }) => trip && trip.user_id !== scope.userId);
  return {
    company,
    vehicle,
    period,
    language: language ?? (await getUser(scope, scope.userId)).language,
    hasOwnTripsOnly,
    rows: hasOwnTripsOnly ? rows.filter(({ trip }) => trip?.user_id === scope.userId) : rows,
    readings,
    usersById: new Map(users.map((user) => [user.id, user])),
  };
}
