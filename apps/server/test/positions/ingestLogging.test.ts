import { expect, test, vi } from 'vitest';
import { IngestPipeline } from '../../src/features/positions/ingest/IngestPipeline';
import { ingestPositions } from '../support/ingestPositions';
import { sendRequest } from '../support/requests';
import { errorReporter, testServer } from '../support/testServer';
import { createRecord, createTrackedVehicle } from './trackerFixtures';

test('logs no line for an accepted request', async () => {
  const { token } = await createTrackedVehicle();
  const startIndex = testServer.logLines.length;

  await ingestPositions(token, createRecord());

  expect(testServer.logLines.slice(startIndex).join()).not.toContain('/ingest/positions');
});

test('logs the request id that a 500 response names', async () => {
  const { token } = await createTrackedVehicle();
  vi.spyOn(IngestPipeline.prototype, 'ingestRecords').mockRejectedValueOnce(new Error('unexpected failure'));

  const { body } = await sendRequest({ accessToken: token }, 'POST', '/ingest/positions', createRecord());
  errorReporter.reports.splice(0);

  const [, requestId] = /^request (\S+) failed/.exec(body.error.message);
  expect(testServer.logLines.find((line) => line.includes('request failed'))).toContain(`"${requestId}"`);
});
