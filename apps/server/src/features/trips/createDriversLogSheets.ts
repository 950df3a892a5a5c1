import { getLocalDate, getLocalTime } from '@groundworks/domain/common/dates';
import type { LogRow, OdometerValue } from '@groundworks/domain/trips/createLogRows';
import type { XlsxSheet, XlsxValue } from '../../documents/writeXlsx';
import { logLabels } from './driversLogLabels';
import { getCategoryTotals, getDriverName, getRowTexts } from './driversLogTexts';
import type { DriversLog } from './queryDriversLog';

function createOdometerCells({ language }: DriversLog, value: OdometerValue | null): XlsxValue[] {
  if (!value) return [null, null];
  return [value.km, value.isComputed ? logLabels[language].computed : logLabels[language].read];
}

function createCells(log: DriversLog, row: LogRow): XlsxValue[] {
  const { time_zone: timeZone } = log.company;
  const { driver, startPlace, endPlace, purpose, contactName, type } = getRowTexts(log, row);
  const { trip } = row;
  return [
    log.vehicle.reg_no,
    { date: getLocalDate(row.at, timeZone) },
    trip && `${getLocalTime(trip.started_at, timeZone)}–${getLocalTime(trip.ended_at, timeZone)}`,
    driver,
    ...createOdometerCells(log, row.odometerStart),
    ...createOdometerCells(log, row.odometerEnd),
    row.km,
    startPlace,
    endPlace,
    purpose,
    contactName,
    type,
    trip && logLabels[log.language][trip.source],
  ];
}

function createTripSheet(log: DriversLog): XlsxSheet {
  const labels = logLabels[log.language];
  return {
    name: log.hasOwnTripsOnly ? labels.ownTrips : labels.trips,
    columns: [
      { header: labels.regNo, width: 21 },
      { header: labels.date, width: 12 },
      { header: labels.time, width: 13 },
      { header: labels.driver, width: 22 },
      { header: labels.odometerStart, width: 23 },
      { header: labels.startValue, width: 12 },
      { header: labels.odometerEnd, width: 23 },
      { header: labels.endValue, width: 12 },
      { header: labels.km, width: 9 },
      { header: labels.startPlace, width: 28 },
      { header: labels.endPlace, width: 28 },
      { header: labels.purpose, width: 44 },
      { header: labels.contactName, width: 22 },
      { header: labels.type, width: 14 },
      { header: labels.source, width: 14 },
    ],
    rows: log.rows.map((row) => createCells(log, row)),
  };
}

export function createDriversLogSheets(log: DriversLog): XlsxSheet[] {
  const labels = logLabels[log.language];
  const totalSheet: XlsxSheet = {
    name: labels.totals,
    columns: [
      { header: labels.type, width: 16 },
      { header: labels.km, width: 12 },
    ],
    rows: getCategoryTotals(log).map(({ label, km }) => [label, km]),
  };
  const readingSheet: XlsxSheet = {
    name: labels.readings,
    columns: [
      { header: labels.date, width: 12 },
      { header: labels.time, width: 8 },
      { header: labels.odometer, width: 20 },
      { header: labels.enteredBy, width: 24 },
    ],
    rows: log.readings.map(({ at, odometer_km, user_id }) => [
      { date: getLocalDate(at, log.company.time_zone) },
      getLocalTime(at, log.company.time_zone),
      odometer_km,
      getDriverName(log, user_id),
    ]),
  };
  return [createTripSheet(log), totalSheet, readingSheet];
}
