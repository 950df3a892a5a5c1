import { useLingui } from '@lingui/react/macro';
import { useDependencies } from '../ports/Dependencies';
import type { Confirmation } from '../ports/Dialogs';

/** Returns a function that shows the system's dialog, and calls `onConfirm` when the user confirms. */
export function useConfirmation(): (confirmation: Omit<Confirmation, 'cancelLabel'>, onConfirm: () => void) => void {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  return (confirmation, onConfirm) => {
    void dialogs.requestConfirmation({ ...confirmation, cancelLabel: t`Cancel` }).then((isConfirmed) => {
      if (isConfirmed) onConfirm();
    });
  };
}
