import { type LogRow, sumKm } from '@groundworks/domain/trips/createLogRows';
import { isStartHidden } from '@groundworks/domain/trips/redactTrip';
import { logLabels } from './driversLogLabels';
import type { DriversLog } from './queryDriversLog';

const CATEGORIES = ['business', 'private', 'unconfirmed', 'unexplained'] as const;

/** A trip counts as business or private only once its driver has said so. */
function getCategory({ trip }: LogRow): (typeof CATEGORIES)[number] {
  if (!trip) return 'unexplained';
  return trip.state === 'confirmed' ? trip.type : 'unconfirmed';
}

export function getCategoryTotals({ rows, language }: DriversLog): { label: string; km: number }[] {
  const categoryTotals = CATEGORIES.map((category) => ({
    label: logLabels[language][category],
    km: sumKm(rows.filter((row) => getCategory(row) === category)),
  }));
  return [...categoryTotals, { label: logLabels[language].total, km: sumKm(rows) }];
}

export function getDriverName({ usersById, language }: DriversLog, userId: string | null): string {
  const user = usersById.get(userId);
  if (!user) return logLabels[language].noDriver;
  return user.is_erased ? logLabels[language].erasedUser : user.name;
}

type RowTexts = Record<'driver' | 'startPlace' | 'endPlace' | 'purpose' | 'contactName' | 'type', string>;

export function getRowTexts(log: DriversLog, row: LogRow): RowTexts {
  const labels = logLabels[log.language];
  const type = labels[getCategory(row)];
  const { trip } = row;
  if (!trip) {
    const purpose = row.km > 0 ? labels.missingDistance : labels.excessDistance;
    return { driver: '', startPlace: '', endPlace: '', purpose, contactName: '', type };
  }

  return {
    driver: getDriverName(log, trip.user_id),
    startPlace: isStartHidden(trip) ? labels.privatePlace : trip.start_place,
    endPlace: trip.end_place,
    purpose: trip.purpose,
    contactName: trip.contact_name ?? '',
    type,
  };
}
