import { type ReactNode, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useSession } from '../session/SessionContext';

/** Forwards its props because on Android the scroll view becomes the child of its refresh control. */
export function SyncRefreshControl(props: ViewProps): ReactNode {
  const { sync } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await sync.runner.requestRetry();
    setIsRefreshing(false);
  }

  return <RefreshControl {...props} refreshing={isRefreshing} onRefresh={() => void refreshRecords()} />;
}
