import type { Period } from '@groundworks/domain/reports/periods';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { useUnsentCount } from './queries';

interface UnsentRecordsNoticeProps {
  projectId: string | null;
  period: Period;
  isFullWidth?: boolean;
}

/** The server makes reports and exports, so they lack what is still queued on this phone. */
export function UnsentRecordsNotice({ projectId, period, isFullWidth }: UnsentRecordsNoticeProps): ReactNode {
  const { t } = useLingui();
  const unsentCount = useUnsentCount(projectId, period) ?? 0;
  if (unsentCount === 0) return null;
  return (
    <Notice
      icon={Clock}
      isFullWidth={isFullWidth}
      message={t`${plural(unsentCount, { one: '# change is still on this phone and is not included.', other: '# changes are still on this phone and are not included.' })}`}
      action={{ label: t`Show`, onPress: () => router.navigate('/outbox') }}
    />
  );
}
