import { HOUR_MS } from '../common/dates';
import type { OdometerReading } from './schemas';
import { getElapsedMs } from './timeRanges';

const MAX_KM_PER_HOUR = 120;
const MAX_KM_PER_DAY = 1000;

type Reading = Pick<OdometerReading, 'at' | 'odometer_km'>;

/** False when the odometer has gone back, or further than a vehicle is driven in that time, which suggests a typo. */
export function isPlausibleReading(reading: Reading, previousReading: Reading): boolean {
  const km = reading.odometer_km - previousReading.odometer_km;
  const hourCount = Math.ceil(getElapsedMs(previousReading.at, reading.at) / HOUR_MS);
  return km >= 0 && km <= Math.min(hourCount * MAX_KM_PER_HOUR, Math.ceil(hourCount / 24) * MAX_KM_PER_DAY);
}
