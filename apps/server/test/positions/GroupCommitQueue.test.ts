import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { GroupCommitQueue } from '../../src/features/positions/ingest/GroupCommitQueue';

const GROUP_DELAY_MS = 1;
const fullBatch = Array.from({ length: 100 }, (_, index) => index);

/** Each commit stays in progress until the test settles it. */
function createQueue() {
  const commits = [];
  const limits = {
    groupDelayMs: GROUP_DELAY_MS,
    readyRequestCount: 4,
    maxCommitCount: 2,
    maxCommitCountPerToken: 1,
    maxWeight: 200,
    maxWeightPerToken: 100,
  };
  const queue = new GroupCommitQueue(
    limits,
    (token, records) => new Promise((resolve, reject) => commits.push({ token, records, resolve, reject })),
  );
  return { queue, commits };
}

test('groups the requests that arrive during a commit into the next one', async () => {
  const { queue, commits } = createQueue();
  queue.submitRecords('a', [1]);
  await setTimeout(GROUP_DELAY_MS);
  queue.submitRecords('a', [2]);
  await setTimeout(GROUP_DELAY_MS);
  queue.submitRecords('a', [3]);

  commits[0].resolve();
  await setTimeout(GROUP_DELAY_MS);

  expect(commits.map((commit) => commit.records)).toEqual([[1], [2, 3]]);
});

test('commits a full group without waiting for the delay', () => {
  const { queue, commits } = createQueue();

  for (const record of [1, 2, 3, 4]) queue.submitRecords('a', [record]);

  expect(commits.map((commit) => commit.records)).toEqual([[1, 2, 3, 4]]);
});

test('starts no empty commit when the delay of a full group ends', async () => {
  const { queue, commits } = createQueue();
  for (const record of [1, 2, 3, 4]) queue.submitRecords('a', [record]);

  commits[0].resolve();
  await setTimeout(GROUP_DELAY_MS);

  expect(commits).toHaveLength(1);
});

test('gives a free slot to the token that has waited longest', async () => {
  const { queue, commits } = createQueue();
  for (const token of ['a', 'b', 'c', 'a']) {
    queue.submitRecords(token, [1]);
    await setTimeout(GROUP_DELAY_MS);
  }

  commits[0].resolve();
  await setTimeout(GROUP_DELAY_MS);

  expect(commits.map((commit) => commit.token)).toEqual(['a', 'b', 'c']);
});

test('answers 429 with Retry-After to a token over its limit', async () => {
  const { queue } = createQueue();
  queue.submitRecords('a', fullBatch);

  await expect(queue.submitRecords('a', [1])).rejects.toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': '2' },
  });
});

test('answers 503 with Retry-After when the queue is full', async () => {
  const { queue } = createQueue();
  queue.submitRecords('a', fullBatch);
  queue.submitRecords('b', fullBatch);

  await expect(queue.submitRecords('c', [])).rejects.toMatchObject({
    statusCode: 503,
    headers: { 'retry-after': '2' },
  });
});

test('frees the capacity of a failed commit', async () => {
  const { queue, commits } = createQueue();
  const failedRequest = queue.submitRecords('a', fullBatch);
  await setTimeout(GROUP_DELAY_MS);
  commits[0].reject(new Error('connection lost'));
  await expect(failedRequest).rejects.toThrow('connection lost');

  const nextRequest = queue.submitRecords('a', fullBatch);
  await setTimeout(GROUP_DELAY_MS);
  commits[1].resolve('committed');

  expect(await nextRequest).toBe('committed');
});
