import { expect, test } from 'vitest';
import { createAsset } from '../support/fixtures';
import { createRefusal, sendRequest } from '../support/requests';
import { createManualTrip, createOdometerReading, createTrackedVehicle } from '../support/tripFixtures';
import { createDetectedTrip } from './detectRecords';
import { downloadLogPdf, downloadLogSheets } from './downloadLog';

function createTimes(date: string) {
  return { started_at: `${date}T05:00:00Z`, ended_at: `${date}T05:30:00Z` };
}

/** Readings of 1000 km in April and 1100 km at the end of May, with 85.5 km of trips between them. */
async function createLoggedMonth() {
  const setup = await createTrackedVehicle();
  const { operator, vehicle } = setup;
  const visit = { purpose: 'Fetch pipes', contact_name: 'Łukasz' };
  await createOdometerReading(operator, vehicle.id, '2026-04-20T04:00:00Z', 1000);
  await createManualTrip(operator, vehicle.id, { ...createTimes('2026-04-28'), km: 50 });
  await createManualTrip(operator, vehicle.id, { ...createTimes('2026-05-12'), km: 23.5, ...visit });
  await createManualTrip(operator, vehicle.id, { ...createTimes('2026-05-13'), km: 12, type: 'private' });
  await createOdometerReading(operator, vehicle.id, '2026-05-31T16:00:00Z', 1100);
  return setup;
}

test("gives every field of a trip, with the odometer computed from the previous month's reading", async () => {
  const { foreman, vehicle } = await createLoggedMonth();

  const sheets = await downloadLogSheets(foreman, vehicle.id, 'period=2026-05');

  expect(sheets.Trips[0]).toEqual([
    ...['MLB 735', new Date('2026-05-12'), '07:00–07:30', 'Erik Operator'],
    ...[1050, 'Computed', 1073.5, 'Computed', 23.5],
    ...['Yard', 'Gravel pit', 'Fetch pipes', 'Łukasz', 'Business', 'Manual'],
  ]);
});

test.each([
  ['2026-05', 23.5, 50],
  ['2026', 73.5, 100],
])('totals the period %s', async (period, expectedBusinessKm, expectedTotalKm) => {
  const { foreman, vehicle } = await createLoggedMonth();

  const sheets = await downloadLogSheets(foreman, vehicle.id, `period=${period}`);

  expect(Object.fromEntries(sheets.Totals)).toEqual({
    Business: expectedBusinessKm,
    Private: 12,
    Unconfirmed: 0,
    Unexplained: 14.5,
    Total: expectedTotalKm,
  });
});

test('does not count an unconfirmed trip as business', async () => {
  const { foreman, vehicle, trip } = await createDetectedTrip();

  const sheets = await downloadLogSheets(foreman, vehicle.id, `period=${trip.date.slice(0, 7)}`);

  expect(Object.fromEntries(sheets.Totals)).toMatchObject({ Business: 0, Unconfirmed: 10 });
});

test.each([
  ['en', '*1 050.0 *1 073.5 23.5 Yard Gravel pit Fetch pipes Łukasz Business'],
  ['sv', '*1 085,5 1 100,0 14,5 Sträcka på mätaren som ingen resa förklarar Oförklarad'],
])('writes the PDF in the language %s', async (language, expectedRow) => {
  const { foreman, vehicle } = await createLoggedMonth();

  expect(await downloadLogPdf(foreman, vehicle.id, `period=2026-05&language=${language}`)).toContain(expectedRow);
});

test('says so when the period has no trips', async () => {
  const { foreman, vehicle } = await createTrackedVehicle();

  expect(await downloadLogPdf(foreman, vehicle.id, 'period=2026')).toContain('No trips in this period.');
});

test("leaves other drivers' trips out of an operator's export", async () => {
  const { foreman, operator, vehicle } = await createLoggedMonth();
  await createManualTrip(foreman, vehicle.id, { ...createTimes('2026-05-20'), km: 7 });

  const sheets = await downloadLogSheets(operator, vehicle.id, 'period=2026-05');

  expect(sheets['Own trips only'].map((row) => row[3])).toEqual([operator.name, operator.name]);
});

test('refuses a period that is neither a month nor a year', async () => {
  const { foreman, vehicle } = await createTrackedVehicle();

  const response = await sendRequest(foreman, 'GET', `/assets/${vehicle.id}/drivers-log.pdf?period=2026-13`);

  expect(response).toMatchObject(createRefusal(400, 'invalid_request'));
});

test.each([
  ['2026-04', 0],
  ['2026-05', 7],
])("totals %s as %d km for a trip on 1 May at 00:30 in the company's time zone", async (period, expectedKm) => {
  const { operator, vehicle } = await createTrackedVehicle();
  const times = { started_at: '2026-04-30T22:30:00Z', ended_at: '2026-04-30T23:00:00Z' };
  await createManualTrip(operator, vehicle.id, { ...times, km: 7 });

  const sheets = await downloadLogSheets(operator, vehicle.id, `period=${period}`);

  expect(Object.fromEntries(sheets.Totals).Total).toBe(expectedKm);
});

test("computes the odometer back from the next month's reading", async () => {
  const { operator, vehicle } = await createTrackedVehicle();
  await createManualTrip(operator, vehicle.id, { ...createTimes('2026-05-12'), km: 20 });
  await createManualTrip(operator, vehicle.id, { ...createTimes('2026-06-02'), km: 30 });
  await createOdometerReading(operator, vehicle.id, '2026-06-03T04:00:00Z', 1000);

  const sheets = await downloadLogSheets(operator, vehicle.id, 'period=2026-05');

  expect(sheets.Trips[0].slice(4, 8)).toEqual([950, 'Computed', 970, 'Computed']);
});

test("ignores another vehicle's odometer readings", async () => {
  const { admin, vehicle } = await createLoggedMonth();
  const truck = await createAsset(admin, { kind: 'vehicle' });
  await createOdometerReading(admin, truck.id, '2026-04-25T04:00:00Z', 500);

  const sheets = await downloadLogSheets(admin, vehicle.id, 'period=2026-05');

  expect(Object.fromEntries(sheets.Totals).Unexplained).toBe(14.5);
});
