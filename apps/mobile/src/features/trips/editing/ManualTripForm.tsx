import type { Trip } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDependencies } from '../../../ports/Dependencies';
import { type ReferenceData, useReferenceData } from '../../../session/ReferenceData';
import { useSession } from '../../../session/SessionContext';
import { DraftNotice } from '../../../ui/forms/DraftNotice';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useDraftForm } from '../../../ui/forms/useDraftForm';
import { Screen } from '../../../ui/Screen';
import { useConfirmation } from '../../../ui/useConfirmation';
import { useFinishScreen } from '../../../ui/useFinishScreen';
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

function DeleteTripButton({ tripId, onDeleted }: { tripId: string; onDeleted: () => void }): ReactNode {
  const { t } = useLingui();
  const { outbox } = useSession();
  const confirmAction = useConfirmation();
  const mutation = useMutation({ mutationFn: () => outbox.deleteRecord('trips', tripId), onSuccess: onDeleted });
  const confirmation = { title: t`Delete this trip?`, confirmLabel: t`Delete`, isDestructive: true };
  return (
    <SubmitButton
      variant="destructive"
      label={t`Delete trip`}
      mutation={mutation}
      onPress={() => confirmAction(confirmation, mutation.mutate)}
    />
  );
}

interface ManualTripFormProps {
  trip?: Trip;
  /** The initial values of a new trip. */
  suggestions?: Pick<Trip, 'asset_id' | 'date' | 'purpose'>;
}

export function ManualTripForm({ trip, suggestions }: ManualTripFormProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const { idGenerator } = useDependencies();
  const { outbox } = useSession();
  const referenceData = useReferenceData();
  const finishScreen = useFinishScreen();
  const [id] = useState(() => trip?.id ?? idGenerator.generateId());

  const form = useDraftForm(
    `trip:${trip?.id ?? 'new'}`,
    ManualTripFormSchema,
    trip
      ? { ...trip, ...convertToLocalTimes(trip, referenceData.company.time_zone), km: formatNumber(trip.km) }
      : { ...suggestions, type: 'business', km: '' },
  );
  const mutation = useMutation({
    mutationFn: (values: ManualTripFormOutput) =>
      outbox.saveRecord('trips', createManualTrip(id, values, referenceData)),
    onSuccess: () => closeForm(t`Saved`),
  });

  function closeForm(toastTitle: string): void {
    form.deleteDraft();
    finishScreen(toastTitle);
  }

  return (
    <Screen
      title={trip ? t`Trip` : t`Add trip`}
      footer={
        <SubmitButton label={t`Save trip`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
      }
    >
      <DraftNotice form={form} />
      <ManualTripFields suggestedPurpose={suggestions?.purpose} tripId={id} form={form} />
      {trip && <DeleteTripButton tripId={id} onDeleted={() => closeForm(t`Trip deleted`)} />}
    </Screen>
  );
}
