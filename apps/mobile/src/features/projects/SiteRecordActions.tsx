import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useSession } from '../../session/SessionContext';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { Notice } from '../../ui/Notice';
import { useConfirmation } from '../../ui/useConfirmation';
import { useFinishScreen } from '../../ui/useFinishScreen';

interface DeleteRecordButtonProps {
  table: 'diary_entries' | 'work_lines';
  recordId: string;
  question: string;
  onDeleted: () => void;
}

export function DeleteRecordButton({ table, recordId, question, onDeleted }: DeleteRecordButtonProps): ReactNode {
  const { t } = useLingui();
  const { outbox } = useSession();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const mutation = useMutation({
    mutationFn: () => outbox.deleteRecord(table, recordId),
    onSuccess() {
      onDeleted();
      finishScreen(t`Deleted`);
    },
  });

  return (
    <SubmitButton
      variant="destructive"
      icon={Trash}
      label={t`Delete`}
      mutation={mutation}
      onPress={() => confirmAction({ title: question, confirmLabel: t`Delete`, isDestructive: true }, mutation.mutate)}
    />
  );
}

export function ReadOnlyNotice(): ReactNode {
  const { t } = useLingui();
  return <Notice tone="neutral" icon={Lock} message={t`Only its author or a foreman can change this.`} />;
}
