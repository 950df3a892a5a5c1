import type { TimedPoint } from '@groundworks/domain/positions/summarizeTrack';
import type { Formatters } from '../../../i18n/useFormatters';

/** "07:42", or "07:10–11:32" for a stop. */
export function formatPointTime({ position, stopEndedAt }: TimedPoint, { formatTime }: Formatters): string {
  return stopEndedAt === null ? formatTime(position.at) : `${formatTime(position.at)}–${formatTime(stopEndedAt)}`;
}
