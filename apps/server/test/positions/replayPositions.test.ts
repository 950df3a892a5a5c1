import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { parseTrackFile } from '../../dev/replay/parseTrackFile';
import { getPastTimestamp } from '../support/fixtures';
import { testServer } from '../support/testServer';
import { createRecord, createTrackedVehicle, fetchLatestPositions } from './trackerFixtures';

const records = [
  createRecord({ at: '2021-07-26T04:44:00.000Z', lat: 59.4 }),
  createRecord({ at: '2021-07-26T04:43:00.000Z' }),
];
const [firstLine, secondLine] = records.map((record) => JSON.stringify(record));

test.each([
  ['JSON Lines', `${firstLine}\n${secondLine}`, 'utf8'],
  ['a BOM, CRLF and empty lines', `\ufeff${firstLine}\r\n\r\n${secondLine}\r\n \r\n`, 'utf8'],
  ['an indented array', JSON.stringify(records, null, 2), 'utf8'],
  ['UTF-16', `\ufeff${JSON.stringify(records)}`, 'utf16le'],
])('reads a file with %s', (_name, text, encoding) => {
  expect(parseTrackFile(Buffer.from(text, encoding))).toEqual(records);
});

test.each([
  [`${firstLine}\n\n{"tracker_id":`, /^line 3: Invalid JSON/],
  [`${firstLine}\n${secondLine.replace('59.3312', '"59,3"')}`, /^line 2: lat: .*"59,3"/],
  [`[${firstLine.replace('.000Z', '')}]`, /^record 1: at: must be ISO 8601 with a UTC offset/],
  ['\n', /at least one record/],
])('names the fault of invalid file %#', (text, expectedMessage) => {
  expect(() => parseTrackFile(Buffer.from(text))).toThrow(expectedMessage);
});

test('posts a file so that its latest record is at --end-time', async () => {
  const { admin, token } = await createTrackedVehicle();
  const directory = await mkdtemp(join(tmpdir(), 'groundworks-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'track.jsonl');
  await writeFile(filePath, `${firstLine}\n${secondLine}\n`);
  const endTime = getPastTimestamp(30);

  await promisify(execFile)(
    'npm',
    ['run', 'replay-positions', '--', filePath, '--end-time', endTime, `--token=${token}`],
    {
      env: { ...process.env, PORT: new URL(testServer.serverUrl).port },
    },
  );

  expect(await fetchLatestPositions(admin)).toMatchObject([{ at: endTime, lat: 59.4 }]);
});
