import type { Language } from '@groundworks/domain/common/fields';
import { type LogRow, sumKm } from '@groundworks/domain/trips/createLogRows';
import { isStartHidden } from '@groundworks/domain/trips/redactTrip';
import type { DriversLog } from './queryDriversLog';

const englishLabels = {
  title: "Driver's log",
  vehicle: 'Vehicle',
  regNo: 'Registration number',
  period: 'Period',
  date: 'Date',
  time: 'Time',
  driver: 'Driver',
  odometer: 'Odometer (km)',
  odometerStart: 'Odometer at start',
  odometerEnd: 'Odometer at end',
  startValue: 'Start value',
  endValue: 'End value',
  read: 'Read',
  computed: 'Computed',
  km: 'Km',
  startPlace: 'From',
  endPlace: 'To',
  purpose: 'Purpose',
  contactName: 'Contact',
  type: 'Type',
  business: 'Business',
  private: 'Private',
  unconfirmed: 'Unconfirmed',
  unexplained: 'Unexplained',
  total: 'Total',
  totals: 'Totals',
  trips: 'Trips',
  ownTrips: 'Own trips only',
  readings: 'Odometer readings',
  enteredBy: 'Entered by',
  source: 'Source',
  auto: 'Tracker',
  manual: 'Manual',
  noDriver: 'No driver',
  deletedUser: 'Deleted user',
  privatePlace: 'Private place',
  missingDistance: 'Distance on the odometer that no trip explains',
  excessDistance: 'The trips add up to more than the odometer shows',
  noTrips: 'No trips in this period.',
  computedNote: '* Computed from an odometer reading and the distances of the trips.',
  noReadingsNote: 'No odometer reading has been entered for this vehicle.',
};

export const logLabels: Record<Language, typeof englishLabels> = {
  en: englishLabels,
  sv: {
    title: 'Körjournal',
    vehicle: 'Fordon',
    regNo: 'Registreringsnummer',
    period: 'Period',
    date: 'Datum',
    time: 'Tid',
    driver: 'Förare',
    odometer: 'Mätarställning (km)',
    odometerStart: 'Mätarställning vid start',
    odometerEnd: 'Mätarställning vid slut',
    startValue: 'Startvärde',
    endValue: 'Slutvärde',
    read: 'Avläst',
    computed: 'Beräknat',
    km: 'Km',
    startPlace: 'Från',
    endPlace: 'Till',
    purpose: 'Ärende',
    contactName: 'Kontaktperson',
    type: 'Typ',
    business: 'Tjänsteresa',
    private: 'Privatresa',
    unconfirmed: 'Obekräftad',
    unexplained: 'Oförklarad',
    total: 'Totalt',
    totals: 'Summering',
    trips: 'Resor',
    ownTrips: 'Endast egna resor',
    readings: 'Avläsningar',
    enteredBy: 'Angiven av',
    source: 'Källa',
    auto: 'Spårare',
    manual: 'Manuell',
    noDriver: 'Förare saknas',
    deletedUser: 'Raderad användare',
    privatePlace: 'Privat plats',
    missingDistance: 'Sträcka på mätaren som ingen resa förklarar',
    excessDistance: 'Resorna är tillsammans längre än mätaren visar',
    noTrips: 'Inga resor under perioden.',
    computedNote: '* Beräknad utifrån en avläst mätarställning och resornas längd.',
    noReadingsNote: 'Ingen mätarställning har angetts för fordonet.',
  },
};

const CATEGORIES = ['business', 'private', 'unconfirmed', 'unexplained'] as const;

/** A trip counts as business or private only once its driver has said so. */
function getCategory({ trip }: LogRow): (typeof CATEGORIES)[number] {
  if (!trip) return 'unexplained';
  return trip.state === 'confirmed' ? trip.type : 'unconfirmed';
}

export function getTotals({ rows, language }: DriversLog): { label: string; km: number }[] {
  const categoryTotals = CATEGORIES.map((category) => ({
    label: logLabels[language][category],
    km: sumKm(rows.filter((row) => getCategory(row) === category)),
  }));
  return [...categoryTotals, { label: logLabels[language].total, km: sumKm(rows) }];
}

export function getDriverName({ usersById, language }: DriversLog, userId: string | null): string {
  const user = usersById.get(userId);
  if (!user) return logLabels[language].noDriver;
  return user.is_erased ? logLabels[language].deletedUser : user.name;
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
