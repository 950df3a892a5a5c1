import type { Trip } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { type ReferenceData, useReferenceData } from '../../../session/ReferenceData';
import { useSession } from '../../../session/SessionContext';
import { DeleteRecordButton } from '../../../ui/forms/DeleteRecordButton';
import { DraftNotice } from '../../../ui/forms/DraftNotice';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useDraftForm } from '../../../ui/forms/useDraftForm';
import { useNewRecordId } from '../../../ui/forms/useNewRecordId';
import { Screen } from '../../../ui/Screen';
import { useFinishScreen } from '../../../ui/useFinishScreen';
import { useQueuedToastTitle } from '../../../ui/useQueuedToastTitle';
import { ManualTripFields } from './ManualTripFields';
import {
  convertToLocalTimes,
  convertToTripTimes,
  type ManualTripFormOutput,
  ManualTripFormSchema,
} from './ManualTripFormSchema';

function createManualTrip(id: string, values: ManualTripFormOutput, { company, currentUser }: ReferenceData): Trip {
  const { start_time, end_time, ...fields } = values;
  return {
    ...fields,
    ...convertToTripTimes(values, company.time_zone),
    id,
    company_id: company.id,
    user_id: currentUser.id,
    source: 'manual',
    state: 'confirmed',
    private_start_user_id: null,
    // The outbox sets it.
    updated_at: '',
  };
}

interface ManualTripFormProps {
  trip?: Trip;
  /** The initial values of a new trip. */
  suggestions?: Pick<Trip, 'asset_id' | 'date' | 'purpose'>;
}

export function ManualTripForm({ trip, suggestions }: ManualTripFormProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const { outbox } = useSession();
  const referenceData = useReferenceData();
  const finishScreen = useFinishScreen();
  const toastTitle = useQueuedToastTitle(t`Saved`);
  const newId = useNewRecordId();
  const id = trip?.id ?? newId;

  const form = useDraftForm(
    `trip:${trip?.id ?? 'new'}`,
    ManualTripFormSchema,
    trip
      ? { ...trip, ...convertToLocalTimes(trip, referenceData.company.time_zone), km: formatNumber(trip.km) }
      : { ...suggestions, type: 'business', km: '' },
    { isNewRecord: !trip },
  );
  const mutation = useMutation({
    mutationFn: (values: ManualTripFormOutput) =>
      outbox.saveRecord('trips', createManualTrip(id, values, referenceData)),
    onSuccess(): void {
      form.deleteDraft();
      finishScreen(toastTitle);
    },
  });

  return (
    <Screen
      title={trip ? t`Trip` : t`Add trip`}
      footer={
        <SubmitButton label={t`Save trip`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
      }
    >
      <DraftNotice form={form} />
      <ManualTripFields suggestedPurpose={suggestions?.purpose} tripId={id} form={form} />
      {trip && (
        <DeleteRecordButton
          table="trips"
          recordId={id}
          label={t`Delete trip`}
          question={t`Delete this trip?`}
          onDeleted={form.deleteDraft}
        />
      )}
    </Screen>
  );
}
