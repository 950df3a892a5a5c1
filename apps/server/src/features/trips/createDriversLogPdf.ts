import { getLocalDate, getLocalTime } from '@groundworks/domain/common/dates';
import type { Language } from '@groundworks/domain/common/fields';
import type { LogRow, OdometerValue } from '@groundworks/domain/trips/createLogRows';
import { getPeriodDates } from '@groundworks/domain/trips/periods';
import type { Content } from 'pdfmake/interfaces';
import { formatDocumentNumber } from '../../documents/documentFormats';
import { createPdfFields, createPdfLetterhead, createPdfTable } from '../../documents/pdfContent';
import type { PdfDefinition } from '../../documents/PdfRenderer';
import { logLabels } from './driversLogLabels';
import { getCategoryTotals, getDriverName, getRowTexts } from './driversLogTexts';
import type { DriversLog } from './queryDriversLog';

const zeroFractions: Record<Language, string> = { en: '.0', sv: ',0' };

/** Always has one decimal, so that a column's digits line up. */
function formatKm(km: number, language: Language): string {
  return formatDocumentNumber(km, language) + (Number.isInteger(km) ? zeroFractions[language] : '');
}

function formatOdometer(value: OdometerValue | null | undefined, language: Language): string {
  if (!value) return '';
  return `${value.isComputed ? '*' : ''}${formatKm(value.km, language)}`;
}

function createCells(log: DriversLog, row: LogRow): string[] {
  const { time_zone: timeZone } = log.company;
  const { driver, startPlace, endPlace, purpose, contactName, type } = getRowTexts(log, row);
  const timestamps = row.trip ? [row.trip.started_at, row.trip.ended_at] : [row.at];
  const times = timestamps.map((timestamp) => getLocalTime(timestamp, timeZone)).join('–');
  // Line breaks could make a row taller than a page.
  const typedTexts = [startPlace, endPlace, purpose, contactName].map((text) => text.replace(/\s+/g, ' '));
  return [
    `${getLocalDate(row.at, timeZone)}\n${times}`,
    driver,
    formatOdometer(row.odometerStart, log.language),
    formatOdometer(row.odometerEnd, log.language),
    formatKm(row.km, log.language),
    ...typedTexts,
    row.trip?.source === 'manual' ? `${type}\n${logLabels[log.language].manual}` : type,
  ];
}

function createTripSection(log: DriversLog): Content {
  const labels = logLabels[log.language];
  const heading = { text: log.hasOwnTripsOnly ? labels.ownTrips : labels.trips, style: 'heading' };
  if (log.rows.length === 0) return [heading, { text: labels.noTrips, style: 'muted' }];

  const columns = [
    { header: labels.date, weight: 9 },
    { header: labels.driver, weight: 10.5 },
    { header: labels.odometerStart, weight: 10, isNumeric: true },
    { header: labels.odometerEnd, weight: 10, isNumeric: true },
    { header: labels.km, weight: 6.5, isNumeric: true },
    { header: labels.startPlace, weight: 12 },
    { header: labels.endPlace, weight: 12 },
    { header: labels.purpose, weight: 15 },
    { header: labels.contactName, weight: 11 },
    { header: labels.type, weight: 9.5 },
  ];
  const rows = log.rows.map((row) => createCells(log, row));
  const note = log.rows.some((row) => row.odometerStart) ? labels.computedNote : labels.noReadingsNote;
  return [
    heading,
    { text: note, style: 'caption', marginBottom: 6 },
    { ...createPdfTable(columns, rows), fontSize: 8.5 },
  ];
}

function createReadingSection(log: DriversLog): Content {
  if (log.readings.length === 0) return [];
  const labels = logLabels[log.language];
  const columns = [
    { header: labels.date, weight: 3 },
    { header: labels.odometer, weight: 3, isNumeric: true },
    { header: labels.enteredBy, weight: 10 },
  ];
  const rows = log.readings.map(({ at, odometer_km, user_id }) => [
    `${getLocalDate(at, log.company.time_zone)} ${getLocalTime(at, log.company.time_zone)}`,
    formatKm(odometer_km, log.language),
    getDriverName(log, user_id),
  ]);
  return [
    { text: labels.readings, style: 'heading' },
    { ...createPdfTable(columns, rows), fontSize: 8.5 },
  ];
}

export function createDriversLogPdf(log: DriversLog): PdfDefinition {
  const { company, vehicle, rows, language } = log;
  const labels = logLabels[language];
  const { from, to } = getPeriodDates(log.period);
  const title = [labels.title, vehicle.reg_no ?? vehicle.name, log.period].join(' · ');
  return {
    title,
    language,
    footerText: title,
    pageOrientation: 'landscape',
    content: [
      createPdfLetterhead(company.name, labels.title),
      createPdfFields([
        { label: labels.vehicle, value: vehicle.name },
        { label: labels.regNo, value: vehicle.reg_no ?? '' },
        { label: labels.period, value: `${from} – ${to}` },
        { label: labels.odometerStart, value: formatOdometer(rows[0]?.odometerStart, language) },
        { label: labels.odometerEnd, value: formatOdometer(rows.at(-1)?.odometerEnd, language) },
      ]),
      createPdfFields(
        getCategoryTotals(log).map(({ label, km }) => ({ label, value: `${formatKm(km, language)} km` })),
      ),
      createTripSection(log),
      createReadingSection(log),
    ],
  };
}
