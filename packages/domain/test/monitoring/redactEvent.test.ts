import { expect, test } from 'vitest';
import { redactEvent } from '../../src/monitoring/redactEvent';

function redactMessage(value: string) {
  return redactEvent({ exception: { values: [{ value }] } }).exception.values[0].value;
}

test.each([
  ['Expected number but received "Gravel\nat "08:30" sharp"', 'Expected number but received [redacted]'],
  ['invalid input syntax for type uuid: "Gravel at', 'invalid input syntax for type uuid: [redacted]'],
  ['GET https://example.com/ingest/osmand/secret?id=1 failed', 'GET [redacted] failed'],
  ['550 <erik@example.com> is unknown', '550 [redacted] is unknown'],
  ['token eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl expired', 'token [redacted] expired'],
])('redacts %j', (message, expected) => {
  expect(redactMessage(message)).toBe(expected);
});

test('keeps record ids', () => {
  const message = 'users record 6f1c1b0e-8d53-4c57-9d0b-0c7a5a2f7e11 is not in the local database';

  expect(redactMessage(message)).toBe(message);
});

test('removes the request, the breadcrumbs and the extra data', () => {
  const event = {
    event_id: '1',
    request: { url: '/' },
    breadcrumbs: [{ message: 'Gravel' }],
    extra: { body: 'Gravel' },
  };

  expect(redactEvent(event)).toEqual({ event_id: '1' });
});
