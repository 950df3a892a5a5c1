import { useLingui } from '@lingui/react/macro';
import { useIsOnline } from '../sync/useSyncStatus';

/** Returns the toast that confirms a write to the outbox. Offline, it says that the server has received nothing yet. */
export function useQueuedToastTitle(onlineTitle: string): string {
  const { t } = useLingui();
  return useIsOnline() ? onlineTitle : t`Will be sent when you have coverage`;
}
