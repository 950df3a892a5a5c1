import { useLingui } from '@lingui/react/macro';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../sync/useSyncStatus';
import { Button, type ButtonProps } from '../Button';
import { ErrorNotice } from '../Notice';
import { Text } from '../Text';

/** Marks a mutation whose result is about to become a field's value, such as a photo that is being converted. */
export const PREPARE_INPUT_MUTATION_KEY = ['prepare-input'];

export interface SubmitButtonProps extends ButtonProps {
  mutation: { isPending: boolean; error: Error | null };
}

/** A button that shows its mutation's progress and failure. */
export function SubmitButton({ mutation, variant = 'primary', ...button }: SubmitButtonProps): ReactNode {
  const isPreparingInput = useIsMutating({ mutationKey: PREPARE_INPUT_MUTATION_KEY }) > 0;
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        {...button}
        variant={variant}
        isDisabled={isPreparingInput || button.isDisabled}
        isLoading={mutation.isPending}
      />
    </>
  );
}

/** For a write that is not queued. Offline it is disabled, and the primary one says why. */
export function OnlineSubmitButton({
  isDisabled = false,
  variant = 'primary',
  ...button
}: SubmitButtonProps): ReactNode {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && variant === 'primary' && (
        <Text variant="detail" color="textMuted">{t`This needs a connection to the server.`}</Text>
      )}
      <SubmitButton {...button} variant={variant} isDisabled={isDisabled || !isOnline} />
    </>
  );
}
