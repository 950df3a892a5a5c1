import { XLSX_MIME } from '@groundworks/domain/documents/files';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createCompanyAdmin } from '../support/fixtures';
import { createRefusal } from '../support/requests';
import { fetchImportErrors, fetchRecords, importFile, sendImport } from './importRequests';

const SWEDISH_EXCEL_TEXT = [
  'Projekt, våren 2027;;;',
  ';;;',
  'Namn;Internt nr;Latitud;Longitud',
  'Norrby skolgård – etapp 2;17;59,1936;18,155',
  ';;;',
].join('\r\n');
const EXPECTED_PROJECT = { name: 'Norrby skolgård – etapp 2', lat: 59.1936, lon: 18.155 };

/** Returns an XLSX file of one project, with `xml` added after its last row. */
async function createXlsxWithXml(xml) {
  const files = unzipSync(await writeXlsxFile([['Namn'], ['Norrby']]).toBuffer());
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...files, [path]: strToU8(strFromU8(files[path]).replace('</sheetData>', `${xml}</sheetData>`)) });
}

test.each([
  ['Windows-1252', iconv.encode(SWEDISH_EXCEL_TEXT, 'windows-1252')],
  ['UTF-8', iconv.encode(SWEDISH_EXCEL_TEXT, 'utf-8')],
  ['UTF-8 with a BOM', iconv.encode(SWEDISH_EXCEL_TEXT, 'utf-8', { addBOM: true })],
  ['UTF-16 with tabs', iconv.encode(SWEDISH_EXCEL_TEXT.replaceAll(';', '\t'), 'utf-16le', { addBOM: true })],
])('reads a file that Swedish Excel saved as %s', async (_encoding, content) => {
  const admin = await createCompanyAdmin();

  await importFile(admin, 'projects', content);

  expect(await fetchRecords(admin, 'projects')).toMatchObject([EXPECTED_PROJECT]);
});

test("finds the table's delimiter under a title that has commas", async () => {
  const admin = await createCompanyAdmin();

  await importFile(admin, 'projects', ['Projekt, Haninge, 2027', 'Namn;Adress', 'Norrby;Skolvägen 3, 136 40, Haninge']);

  expect(await fetchRecords(admin, 'projects')).toMatchObject([
    { name: 'Norrby', site_address: 'Skolvägen 3, 136 40, Haninge' },
  ]);
});

test('skips a repeated header, a separator and a total', async () => {
  const lines = ['Namn;Kund', 'Norrby;A', 'Namn;Kund', 'Storängen;B', '=====;?', 'Totalt;2'];

  expect(await importFile(await createCompanyAdmin(), 'projects', lines)).toMatchObject({ created_count: 2 });
});

test('reads the numbers and dates of an XLSX file', async () => {
  const admin = await createCompanyAdmin();
  const rows = [
    ['Name', 'Latitude', 'Longitude', 'Utility marking', 'Marking valid until'],
    [EXPECTED_PROJECT.name, 59.1936, 18.155, 48213, { value: new Date('2027-05-06'), format: 'mm/dd/yyyy' }],
  ];

  await importFile(admin, 'projects', await writeXlsxFile(rows).toBuffer(), XLSX_MIME);

  expect(await fetchRecords(admin, 'projects')).toMatchObject([
    { ...EXPECTED_PROJECT, utility_locate_reference: '48213', utility_locate_expiry_date: '2027-05-06' },
  ]);
});

test('reads the sheet whose columns fit best, and names the others', async () => {
  const content = await writeXlsxFile([
    {
      sheet: 'Personal',
      data: [
        ['Namn', 'Roll'],
        ['Åsa', 'Förare'],
      ],
    },
    {
      sheet: 'Maskiner',
      data: [
        ['Namn', 'Typ'],
        ['Bil 4', 'Fordon'],
      ],
    },
  ]).toBuffer();

  expect(await importFile(await createCompanyAdmin(), 'assets', content, XLSX_MIME)).toMatchObject({
    changes: [{ name: 'Bil 4' }],
    ignored_sheets: ['Personal'],
  });
});

test('names the columns that it ignores', async () => {
  const result = await importFile(await createCompanyAdmin(), 'projects', [SWEDISH_EXCEL_TEXT]);

  expect(result.ignored_columns).toEqual(['Internt nr']);
});

test.each([
  [
    ['Namn;Kund;Beställare', 'Norrby;A;B'],
    [1, 'Beställare', 'duplicate_column'],
  ],
  [
    ['Namn;Anteckning', 'Norrby;"Grind', 'Storängen;'],
    [2, null, 'malformed_quotes'],
  ],
  [
    ['Name,Address,Customer', 'Norrby,Skolvägen 3, Haninge,Norrby Schools'],
    [2, null, 'extra_cells'],
  ],
  [
    ['Kund;Adress', 'A;Skolvägen 3', 'B;Tallvägen 8'],
    [1, 'Name', 'missing_column'],
  ],
  [
    ['Våra jobb', '', 'Namn;Kund', '', ';A'],
    [5, 'Namn', 'missing_value'],
  ],
])('refuses %j with %j', async (lines, expectedError) => {
  expect(await fetchImportErrors(await createCompanyAdmin(), 'projects', lines)).toEqual([expectedError]);
});

test('counts every error, and lists the first hundred', async () => {
  const lines = ['Namn;Status', ...Array(150).fill('Norrby;Kanske')];

  const { error_count, errors } = await importFile(await createCompanyAdmin(), 'projects', lines);

  expect([error_count, errors.length]).toEqual([150, 100]);
});

test.each([
  ['an empty file', [], 400, 'header_not_found'],
  ['a file without a header', ['Norrby;Skolvägen 3'], 400, 'header_not_found'],
  ['an XLS file', Buffer.from('d0cf11e0a1b11ae1000000', 'hex'), 400, 'header_not_found'],
  ['a truncated XLSX file', Buffer.from('PK\x03\x04 truncated'), 400, 'unreadable_spreadsheet'],
  ['5,001 rows', ['Namn', ...Array(5001).fill('Norrby')], 413, 'spreadsheet_too_large'],
])('refuses %s', async (_description, content, status, code) => {
  expect(await sendImport(await createCompanyAdmin(), 'projects', content)).toMatchObject(createRefusal(status, code));
});

test.each([
  ['inflates to over 50 MB', () => ' '.repeat(51 * 1024 * 1024)],
  ["has a value in Excel's last cell", () => '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ['has a row far beyond those of Excel', () => '<row r="2000000000"></row>'],
])('refuses a small XLSX file that %s', async (_description, createXml) => {
  const content = await createXlsxWithXml(createXml());

  expect(await sendImport(await createCompanyAdmin(), 'projects', content, XLSX_MIME)).toMatchObject(
    createRefusal(413, 'spreadsheet_too_large'),
  );
});

test('refuses a misspelled dry_run rather than importing', async () => {
  expect(await sendImport(await createCompanyAdmin(), 'projects?dry_run=yes', ['Namn', 'Norrby'])).toMatchObject(
    createRefusal(400, 'invalid_request'),
  );
});
