import { getLocalDate } from '@groundworks/domain/common/dates';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../ports/Dependencies';
import { useReferenceData } from './ReferenceData';

const DATE_CHECK_INTERVAL_MS = 30_000;

/** Computes a value from the clock every `intervalMs`, and when the app returns to the foreground. */
function useClockValue<Value>(intervalMs: number, computeValue: (now: Date) => Value): Value {
  const { clock, appLifecycle } = useDependencies();
  const [value, setValue] = useState(() => computeValue(clock.getCurrentTime()));
  const updateValue = useEffectEvent(() => setValue(computeValue(clock.getCurrentTime())));

  useEffect(() => {
    let cancelTimer = clock.startTimer(intervalMs, handleTick);
    function handleTick(): void {
      updateValue();
      cancelTimer = clock.startTimer(intervalMs, handleTick);
    }
    return () => cancelTimer();
  }, [clock, intervalMs]);
  useEffect(() => appLifecycle.subscribeToForeground(() => updateValue()), [appLifecycle]);

  return value;
}

export function useCurrentTime(intervalMs: number): Date {
  return useClockValue(intervalMs, (now) => now);
}

/** Returns today's date in the company's time zone, and renders again only when it changes. */
export function useToday(): string {
  const { company } = useReferenceData();
  return useClockValue(DATE_CHECK_INTERVAL_MS, (now) => getLocalDate(now, company.time_zone));
}
