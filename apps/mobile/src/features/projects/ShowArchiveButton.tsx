import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useArchive } from '../../sync/useArchive';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';

/** The footer of a list of projects or chats. It renders nothing when the phone has them all. */
export function ShowArchiveButton({ label }: { label: string }): ReactNode {
  const { isMissing, error, isFetching, loadArchive } = useArchive({ isEnabled: false });
  if (!isMissing) return null;
  return (
    <>
      <ErrorNotice error={error} />
      <Button icon={History} label={label} isLoading={isFetching} onPress={loadArchive} />
    </>
  );
}
