import { type Deviation, type DeviationInput, DeviationInputSchema } from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../database/useRecords';
import { useSession } from '../../session/SessionContext';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { Screen } from '../../ui/Screen';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { useQueuedToastTitle } from '../../ui/useQueuedToastTitle';
import { DeviationFormFields } from './DeviationFormFields';

function EditDeviationForm({ deviation }: { deviation: Deviation }): ReactNode {
  const { t } = useLingui();
  const { outbox } = useSession();
  const finishScreen = useFinishScreen();
  const toastTitle = useQueuedToastTitle(t`Saved`);
  const form = useDraftForm(`deviation:${deviation.id}`, DeviationInputSchema, deviation);
  const mutation = useMutation({
    mutationFn: (input: DeviationInput) =>
      outbox.updateRecord('deviations', deviation.id, (storedDeviation) => ({ ...storedDeviation, ...input })),
    onSuccess(): void {
      form.deleteDraft();
      finishScreen(toastTitle);
    },
  });

  return (
    <Screen
      title={t`Edit deviation`}
      footer={<SubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />}
    >
      <DraftNotice form={form} />
      <DeviationFormFields form={form} isAssetLocked />
    </Screen>
  );
}

export function EditDeviationScreen(): ReactNode {
  const { t } = useLingui();
  const { userId } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const deviation = useRecord('deviations', id);
  if (deviation === undefined) return <Screen title={t`Edit deviation`} />;
  if (deviation?.reporter_id !== userId) return <Redirect href={`/deviations/${id}`} />;
  return <EditDeviationForm key={id} deviation={deviation} />;
}
