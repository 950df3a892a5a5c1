import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useConfirmation } from '../useConfirmation';
import { OnlineSubmitButton, type SubmitButtonProps } from './SubmitButton';

interface ActivationButtonProps extends Pick<SubmitButtonProps, 'mutation'> {
  record: { name: string; is_active: boolean };
  /** Says in the confirmation what deactivating leads to. */
  deactivationMessage: string;
  onChange: (isActive: boolean) => void;
}

/** Deactivates an active record after asking, and activates a deactivated one. */
export function ActivationButton({
  record,
  deactivationMessage,
  mutation,
  onChange,
}: ActivationButtonProps): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const { name, is_active: isActive } = record;

  function confirmDeactivation(): void {
    confirmAction(
      { title: t`Deactivate ${name}?`, message: deactivationMessage, confirmLabel: t`Deactivate`, isDestructive: true },
      () => onChange(false),
    );
  }

  return (
    <OnlineSubmitButton
      variant={isActive ? 'destructive' : 'secondary'}
      label={isActive ? t`Deactivate` : t`Activate again`}
      mutation={mutation}
      onPress={isActive ? confirmDeactivation : () => onChange(true)}
    />
  );
}
