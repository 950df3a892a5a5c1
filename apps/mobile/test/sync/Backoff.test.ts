import { Backoff } from '../../src/sync/Backoff';

test('doubles the delay from 2 s up to 5 min', () => {
  const startTimer = jest.fn(() => jest.fn());
  const backoff = new Backoff({ startTimer }, jest.fn());

  for (let index = 0; index < 10; index++) {
    backoff.scheduleRetry();
    const [, fireTimer] = startTimer.mock.lastCall;
    fireTimer();
  }

  expect(startTimer.mock.calls.map(([delayMs]) => delayMs / 1000)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});
