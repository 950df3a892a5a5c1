import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useConfirmation } from '../../ui/useConfirmation';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { useQueuedToastTitle } from '../../ui/useQueuedToastTitle';
import { useActiveJob } from '../my-day/useActiveJob';
import { DeviationFormFields } from './DeviationFormFields';
import { LocationNotice } from './LocationNotice';
import { type PrefilledFields, useNewDeviationForm } from './useNewDeviationForm';
import { useReportDeviation } from './useReportDeviation';

interface NewDeviationFormProps {
  draftId: string;
  prefilledFields: PrefilledFields;
}

function NewDeviationForm({ draftId, prefilledFields }: NewDeviationFormProps): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const reportedTitle = useQueuedToastTitle(t`Deviation reported`);
  const { form, reportLocation } = useNewDeviationForm(draftId, prefilledFields);
  const mutation = useReportDeviation(() => closeDraft(reportedTitle));

  function closeDraft(toastTitle: string): void {
    form.deleteDraft();
    finishScreen(toastTitle);
  }

  function sendDeviation(): void {
    form.submitForm((input) => mutation.mutate({ ...input, lat: null, lon: null, ...reportLocation.location }));
  }

  function confirmDiscard(): void {
    confirmAction({ title: t`Discard this deviation?`, confirmLabel: t`Discard`, isDestructive: true }, () =>
      closeDraft(t`Draft discarded`),
    );
  }

  return (
    <Screen
      title={t`Report deviation`}
      footer={<SubmitButton icon={Send} label={t`Send deviation`} mutation={mutation} onPress={sendDeviation} />}
    >
      {form.isDraftRestored && (
        <Notice
          icon={PencilLine}
          message={t`This draft is not sent yet.`}
          action={{ label: t`Discard`, onPress: confirmDiscard }}
        />
      )}
      <DeviationFormFields form={form} />
      <LocationNotice {...reportLocation} />
    </Screen>
  );
}

export function NewDeviationScreen(): ReactNode {
  const { t } = useLingui();
  const { assetId, draftId = assetId ?? 'manual' } = useLocalSearchParams<{ assetId?: string; draftId?: string }>();
  const job = useActiveJob(assetId);
  if (job === undefined) return <Screen title={t`Report deviation`} />;

  const prefilledFields = { project_id: job?.project_id ?? null, asset_id: assetId ?? job?.asset_id ?? null };
  return <NewDeviationForm key={draftId} draftId={draftId} prefilledFields={prefilledFields} />;
}
