import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { GroupCommitQueue } from '../../src/features/positions/ingest/GroupCommitQueue';

const limits = { fullWeight: 10, maxDelayMs: 20, maxCommitCount: 2 };

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => vi.useRealTimers());

async function runEventLoop() {
  for (let iterationCount = 0; iterationCount < 5; iterationCount++) await setImmediate();
}

/** Returns a queue that is committing the item `first`. Each commit stays in progress until the test settles it. */
async function createBusyQueue() {
  const commits = [];
  const queue = new GroupCommitQueue(
    limits,
    (items) => new Promise((resolve, reject) => commits.push({ items, resolve, reject })),
  );
  const firstResult = queue.submitItem('first', 1);
  await runEventLoop();
  return { queue, commits, firstResult, getGroups: () => commits.map((commit) => commit.items) };
}

test('commits without a delay when idle', async () => {
  const { commits, firstResult } = await createBusyQueue();

  commits[0].resolve('committed');

  expect(await firstResult).toBe('committed');
});

test('groups the items that arrive during a commit into the next one', async () => {
  const { queue, commits, getGroups } = await createBusyQueue();
  queue.submitItem('second', 1);
  await runEventLoop();
  queue.submitItem('third', 1);

  commits[0].resolve();
  await runEventLoop();

  expect(getGroups()).toEqual([['first'], ['second', 'third']]);
});

test('lets an item of the event loop iteration after a commit join the waiting group', async () => {
  const { queue, commits, firstResult, getGroups } = await createBusyQueue();
  queue.submitItem('second', 1);

  commits[0].resolve();
  await firstResult;
  await setImmediate();
  queue.submitItem('third', 1);
  await runEventLoop();

  expect(getGroups()).toEqual([['first'], ['second', 'third']]);
});

test('commits a full group beside the commit in progress', async () => {
  const { queue, getGroups } = await createBusyQueue();

  for (const item of ['second', 'third', 'fourth']) queue.submitItem(item, limits.fullWeight / 2);

  expect(getGroups()).toEqual([['first'], ['second', 'third']]);
});

test('commits a small group after maxDelayMs when the commit in progress is blocked', async () => {
  const { queue, getGroups } = await createBusyQueue();

  queue.submitItem('second', 1);
  vi.advanceTimersByTime(limits.maxDelayMs);

  expect(getGroups()).toEqual([['first'], ['second']]);
});

test('runs at most maxCommitCount commits, oldest group first', async () => {
  const { queue, commits, getGroups } = await createBusyQueue();
  for (const item of ['second', 'third', 'fourth']) queue.submitItem(item, limits.fullWeight);

  commits[0].resolve();
  await runEventLoop();

  expect(getGroups()).toEqual([['first'], ['second'], ['third']]);
});

test('starts the next commit after a failed one', async () => {
  const { queue, commits, firstResult, getGroups } = await createBusyQueue();
  queue.submitItem('second', 1);

  commits[0].reject(new Error('connection lost'));
  await expect(firstResult).rejects.toThrow('connection lost');
  await runEventLoop();

  expect(getGroups()).toEqual([['first'], ['second']]);
});
