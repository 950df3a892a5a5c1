import { addDaysToDate } from '@groundworks/domain/common/dates';
import type { Job } from '@groundworks/domain/planning/schemas';
import { getPeriodDates } from '@groundworks/domain/trips/periods';
import type { OdometerReading, Trip } from '@groundworks/domain/trips/schemas';
import { Q } from '@nozbe/watermelondb';
import { queryRecords } from '../../database/queryRecords';
import { useLocalQuery } from '../../database/useLocalQuery';
import { shareRecordsById, useRecords } from '../../database/useRecords';
import { useSession } from '../../session/SessionContext';

/** Also the parameters of `GET /trips`. */
export type TripFilter = { user_id: string } | { asset_id: string };

const isUnconfirmed = Q.where('state', 'unconfirmed');

/** Newest first. `includesEarlierUnconfirmed` adds the unconfirmed trips of earlier months. */
export function useMonthTrips(
  filter: TripFilter,
  month: string,
  includesEarlierUnconfirmed: boolean,
): Trip[] | undefined {
  const { from, to } = getPeriodDates(month);
  const clauses = Object.entries(filter).map(([column, id]) => Q.where(column, id));

  return useLocalQuery({
    key: [filter, month, includesEarlierUnconfirmed],
    tables: ['trips'],
    async runQuery(database): Promise<Trip[]> {
      const trips = await queryRecords(database, 'trips', [
        ...clauses,
        Q.where('date', Q.gte(from)),
        Q.where('date', Q.lte(to)),
      ]);
      if (includesEarlierUnconfirmed) {
        const unconfirmedTrips = await queryRecords(database, 'trips', [isUnconfirmed, ...clauses]);
        trips.push(...unconfirmedTrips.filter((trip) => trip.date < from));
      }
      return trips.sort((first, second) => (first.started_at < second.started_at ? 1 : -1));
    },
    keepsPreviousResult: true,
    shareStructure: shareRecordsById,
  });
}

export function useUnconfirmedTrips(): Trip[] | undefined {
  return useRecords('trips', [isUnconfirmed]);
}

export function useUnassignedTrips(): Trip[] | undefined {
  return useRecords('trips', [isUnconfirmed, Q.where('user_id', null), Q.sortBy('started_at', Q.desc)]);
}

export function useTripsOnDate(date: string): Trip[] | undefined {
  return useRecords('trips', [Q.where('date', date)]);
}

/** Returns at most one trip. */
export function useLatestOwnTrips(): Trip[] | undefined {
  const isOwn = Q.where('user_id', useSession().userId);
  return useRecords('trips', [isOwn, Q.sortBy('date', Q.desc), Q.sortBy('started_at', Q.desc), Q.take(1)]);
}

/** Includes the day before each date, whose night shift may still be running. */
export function useOwnJobs(dates: string[]): Job[] | undefined {
  const jobDates = [...new Set(dates)].flatMap((date) => [addDaysToDate(date, -1), date]);
  const clauses = [
    Q.where('user_id', useSession().userId),
    Q.where('date', Q.oneOf(jobDates)),
    Q.where('published', true),
  ];
  return useRecords('jobs', clauses, { keepsPreviousResult: true });
}

/** Newest first. */
export function useOdometerReadings(assetId: string, maxCount: number): OdometerReading[] | undefined {
  const clauses = [Q.where('asset_id', assetId), Q.sortBy('at', Q.desc), Q.take(maxCount)];
  return useRecords('odometer_readings', clauses, { keepsPreviousResult: true });
}
