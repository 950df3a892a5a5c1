import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import type { OlderRecords } from '../../ui/useOlderRecords';

interface EmptyHistoryStateProps {
  olderRecords: OlderRecords;
  icon: LucideIcon;
  message: string;
}

/** The phone knows that a project has no records only after the server has found no older ones. */
export function EmptyHistoryState({ olderRecords, icon, message }: EmptyHistoryStateProps): ReactNode {
  const { t } = useLingui();
  const title = olderRecords.hasMore ? t`Nothing in the last two weeks` : t`Nothing here yet`;
  return <EmptyState icon={icon} title={title} message={message} />;
}
