import { HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import type { AssetStatus } from '@groundworks/domain/positions/getAssetStatus';
import type { Position } from '@groundworks/domain/positions/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '../../i18n/useFormatters';
import type { Tone } from '../../ui/theme';

export const statusLabels: Record<AssetStatus, MessageDescriptor> = {
  moving: msg`Moving`,
  idle: msg`Idle`,
  offline: msg({ message: 'Offline', context: 'tracker' }),
};

export const statusTones: Record<AssetStatus, Tone> = { moving: 'success', idle: 'warning', offline: 'neutral' };

interface PositionFormatters {
  /** "8 seconds ago" or "5 minutes ago". After an hour, the time itself. */
  formatAge: (timestamp: string, now: Date) => string;
  /** "Updated 8 seconds ago" */
  formatLastUpdate: (position: Position | null, now: Date) => string;
  /** "Moving · 38 km/h", "Idle" or "Offline" */
  formatStatus: (status: AssetStatus, position: Position | null) => string;
}

export function usePositionFormatters(): PositionFormatters {
  const { t } = useLingui();
  const { formatTimestamp } = useFormatters();

  function formatAge(timestamp: string, now: Date): string {
    const ageMs = now.getTime() - Date.parse(timestamp);
    if (ageMs >= HOUR_MS) return formatTimestamp(timestamp);
    const minuteCount = Math.floor(ageMs / MINUTE_MS);
    if (minuteCount > 0) return t`${plural(minuteCount, { one: '# minute ago', other: '# minutes ago' })}`;
    const secondCount = Math.floor(ageMs / 1000);
    if (secondCount > 0) return t`${plural(secondCount, { one: '# second ago', other: '# seconds ago' })}`;
    return t`just now`;
  }

  return {
    formatAge,
    formatLastUpdate(position, now): string {
      if (!position) return t`No position received`;
      const age = formatAge(position.at, now);
      return t`Updated ${age}`;
    },
    formatStatus(status, position): string {
      if (status !== 'moving' || !position) return t(statusLabels[status]);
      const speed = Math.round(position.speed_kmh);
      return t`Moving · ${speed} km/h`;
    },
  };
}
