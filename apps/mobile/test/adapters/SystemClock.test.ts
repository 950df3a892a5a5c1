import { SystemClock } from '../../src/adapters/SystemClock';

jest.useFakeTimers();

test('calls a timer once, after its delay', () => {
  const clock = new SystemClock();
  const startTimeMs = clock.getCurrentTime().getTime();
  const delaysMs = [];

  clock.startTimer(2000, () => delaysMs.push(clock.getCurrentTime().getTime() - startTimeMs));
  jest.advanceTimersByTime(10_000);

  expect(delaysMs).toEqual([2000]);
});

test('does not call a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = new SystemClock().startTimer(2000, callback);

  cancelTimer();
  jest.advanceTimersByTime(10_000);

  expect(callback).not.toHaveBeenCalled();
});
