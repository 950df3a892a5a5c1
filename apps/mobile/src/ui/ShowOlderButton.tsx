import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import type { OlderRecords } from './useOlderRecords';

export function ShowOlderButton({ olderRecords }: { olderRecords: OlderRecords }): ReactNode {
  const { t } = useLingui();
  if (!olderRecords.hasMore) return null;
  return (
    <>
      <ErrorNotice error={olderRecords.error} />
      <Button icon={History} label={t`Show older`} isLoading={olderRecords.isLoading} onPress={olderRecords.loadMore} />
    </>
  );
}
