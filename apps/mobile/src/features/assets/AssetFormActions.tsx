import type { Asset, AssetInput } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useConfirmation } from '../../ui/useConfirmation';
import { useFinishScreen } from '../../ui/useFinishScreen';

export function AssetFormActions({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const mutation = useSaveMutation<AssetInput>('assets', asset, () => finishScreen(t`Saved`));
  // Sending out_of_service could undo a foreman's change that this phone has not pulled yet.
  const { out_of_service, ...input } = asset;
  const { name } = asset;

  function confirmDeactivation(): void {
    confirmAction(
      {
        title: t`Deactivate ${name}?`,
        message: t`It can't be given new jobs. Its checks, trips and deviations stay.`,
        confirmLabel: t`Deactivate`,
        isDestructive: true,
      },
      () => mutation.mutate({ ...input, is_active: false }),
    );
  }

  if (asset.is_active) {
    return (
      <OnlineSubmitButton
        variant="destructive"
        label={t`Deactivate`}
        mutation={mutation}
        onPress={confirmDeactivation}
      />
    );
  }
  return (
    <OnlineSubmitButton
      variant="secondary"
      label={t`Activate again`}
      mutation={mutation}
      onPress={() => mutation.mutate({ ...input, is_active: true })}
    />
  );
}
