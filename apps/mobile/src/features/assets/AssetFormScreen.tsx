import { type Asset, type AssetInput, AssetInputSchema } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { AssetFormActions } from './AssetFormActions';
import { AssetFormFields } from './AssetFormFields';

function AssetForm({ asset }: { asset?: Asset }): ReactNode {
  const { t } = useLingui();
  const finishScreen = useFinishScreen();
  const form = useDraftForm(`asset:${asset?.id ?? 'new'}`, AssetInputSchema, {
    kind: 'machine',
    name: '',
    ...asset,
    // A foreman may change this status while the form is open, so the form never sends it.
    out_of_service: undefined,
  });
  const mutation = useSaveMutation<AssetInput>('assets', asset, () => {
    form.deleteDraft();
    finishScreen(t`Saved`);
  });

  return (
    <Screen
      title={asset?.name ?? t`New machine or vehicle`}
      footer={
        <OnlineSubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
      }
    >
      <DraftNotice form={form} />
      <AssetFormFields form={form} />
      {asset && <AssetFormActions asset={asset} />}
    </Screen>
  );
}

export function AssetFormScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const asset = useReferenceData().assetsById.get(id);
  if (id !== 'new' && !asset) return <MissingRecordScreen title={t`Machines and vehicles`} />;
  return <AssetForm key={id} asset={asset} />;
}
