import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useState } from 'react';
import { useSession } from '../session/SessionContext';
import { useIsOnline } from '../sync/useSyncStatus';
import { EmptyState, LoadingState } from './EmptyState';
import { Screen } from './Screen';

/** For a link to a record that the phone doesn't have. It pulls first, because a push can arrive before its record. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useLingui();
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const [hasPulled, setHasPulled] = useState(false);

  useEffect(() => {
    void sync.runner.requestPull().then(() => setHasPulled(true));
  }, [sync]);

  const message = isOnline
    ? t`This no longer exists, or you no longer have access to it.`
    : t`It will show here when you have coverage.`;
  return (
    <Screen title={title} isRefreshable>
      {hasPulled ? <EmptyState icon={SearchX} title={t`Not on this phone`} message={message} /> : <LoadingState />}
    </Screen>
  );
}
