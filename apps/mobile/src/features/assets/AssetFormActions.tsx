import type { Asset, AssetInput } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { ActivationButton } from '../../ui/forms/ActivationButton';
import { useFinishScreen } from '../../ui/useFinishScreen';

export function AssetFormActions({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const finishScreen = useFinishScreen();
  const mutation = useSaveMutation<AssetInput>('assets', asset, () => finishScreen(t`Saved`));
  // Sending out_of_service could undo a foreman's change that this phone has not pulled yet.
  const { out_of_service, ...input } = asset;

  return (
    <ActivationButton
      record={asset}
      deactivationMessage={t`It can't be given new jobs. Its checks, trips and deviations stay.`}
      mutation={mutation}
      onChange={(is_active) => mutation.mutate({ ...input, is_active })}
    />
  );
}
