import type { Check } from '@groundworks/domain/checks/schemas';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { CheckRow } from './CheckRow';

export function AssetCheckRow({ check }: { check: Check }): ReactNode {
  const { usersById } = useReferenceData();
  const { formatRelativeDate, formatTime } = useFormatters();
  return (
    <CheckRow
      check={check}
      title={formatRelativeDate(check.date)}
      subtitle={`${formatTime(check.submitted_at)} · ${usersById.get(check.user_id)?.name ?? ''}`}
    />
  );
}
