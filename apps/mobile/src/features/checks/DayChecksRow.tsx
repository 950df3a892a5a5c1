import type { DayChecks } from '@groundworks/domain/checks/getDayChecks';
import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { LinkRow } from '../../ui/LinkRow';
import { getDayChecksSummary } from './getDayChecksSummary';

export function DayChecksRow({ dayChecks }: { dayChecks: DayChecks }): ReactNode {
  const { t } = useLingui();
  return (
    <LinkRow
      href="/checks"
      icon={ClipboardCheck}
      tone={dayChecks.failedChecks.length > 0 ? 'danger' : 'warning'}
      title={t`The day's checks`}
      subtitle={t(getDayChecksSummary(dayChecks))}
    />
  );
}
