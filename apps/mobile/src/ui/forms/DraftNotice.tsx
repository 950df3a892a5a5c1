import { useLingui } from '@lingui/react/macro';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Notice } from '../Notice';
import { useConfirmation } from '../useConfirmation';

/** Tells the user that the form shows unsaved input from an earlier visit. */
export function DraftNotice({ form }: { form: { isDraftRestored: boolean; discardDraft: () => void } }): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  if (!form.isDraftRestored) return null;

  function confirmDiscard(): void {
    confirmAction(
      { title: t`Discard your unsaved changes?`, confirmLabel: t`Discard`, isDestructive: true },
      form.discardDraft,
    );
  }

  return (
    <Notice
      icon={PencilLine}
      message={t`You have unsaved changes here.`}
      action={{ label: t`Discard`, onPress: confirmDiscard }}
    />
  );
}
