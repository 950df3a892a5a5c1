import { expect, test } from 'vitest';
import { IngestCapacity } from '../../src/features/positions/ingest/IngestCapacity';

function createFullCapacity() {
  const capacity = new IngestCapacity({ maxWeight: 200, maxWeightPerToken: 100 });
  capacity.reserveWeight('first token', 100);
  capacity.reserveWeight('second token', 100);
  return capacity;
}

function createRetryError(statusCode) {
  return expect.objectContaining({ statusCode, headers: { 'retry-after': '2' } });
}

test('answers 429 with Retry-After to a token over its limit', () => {
  expect(() => createFullCapacity().reserveWeight('first token', 1)).toThrow(createRetryError(429));
});

test('answers 503 with Retry-After when the total is over its limit', () => {
  expect(() => createFullCapacity().reserveWeight('third token', 1)).toThrow(createRetryError(503));
});

test('accepts a token again after its weight is released', () => {
  const capacity = createFullCapacity();

  capacity.releaseWeight('first token', 100);

  expect(() => capacity.reserveWeight('first token', 100)).not.toThrow();
});
