import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useHistory } from '../../../sync/useHistory';
import { useIsOnline } from '../../../sync/useSyncStatus';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { useColors } from '../../../ui/theme';

interface MissingMessagesLoaderProps {
  conversationId: string;
  missingNumber: number;
}

/** Fetches the page that ends with `missingNumber` into the local database, and shows the progress. */
export function MissingMessagesLoader({ conversationId, missingNumber }: MissingMessagesLoaderProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { isLoading, error, loadNextPage } = useHistory({
    table: 'messages',
    path: `/conversations/${conversationId}/messages`,
    parameters: { before_sequence_number: String(missingNumber + 1) },
    isEnabled: isOnline,
  });

  if (!isOnline) {
    return <Notice tone="neutral" icon={CloudOff} message={t`Earlier messages load when you have coverage.`} />;
  }
  if (error && !isLoading) return <ErrorNotice error={error} onRetry={loadNextPage} />;
  return <ActivityIndicator aria-label={t`Loading…`} color={colors.textMuted} />;
}
