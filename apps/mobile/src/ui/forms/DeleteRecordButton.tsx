import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { QueuedTable } from '../../database/tables';
import { useSession } from '../../session/SessionContext';
import { useConfirmation } from '../useConfirmation';
import { useFinishScreen } from '../useFinishScreen';
import { useQueuedToastTitle } from '../useQueuedToastTitle';
import { SubmitButton } from './SubmitButton';

interface DeleteRecordButtonProps {
  table: QueuedTable;
  recordId: string;
  label: string;
  question: string;
  onDeleted: () => void;
}

/** Asks `question`, queues the deletion and leaves the screen. */
export function DeleteRecordButton({
  table,
  recordId,
  label,
  question,
  onDeleted,
}: DeleteRecordButtonProps): ReactNode {
  const { t } = useLingui();
  const { outbox } = useSession();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const toastTitle = useQueuedToastTitle(t`Deleted`);
  const mutation = useMutation({
    mutationFn: () => outbox.deleteRecord(table, recordId),
    onSuccess() {
      onDeleted();
      finishScreen(toastTitle);
    },
  });

  return (
    <SubmitButton
      variant="destructive"
      icon={Trash}
      label={label}
      mutation={mutation}
      onPress={() => confirmAction({ title: question, confirmLabel: t`Delete`, isDestructive: true }, mutation.mutate)}
    />
  );
}
