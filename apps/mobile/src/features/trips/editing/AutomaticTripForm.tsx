import { type Trip, type TripDetails, TripDetailsSchema } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSession } from '../../../session/SessionContext';
import { Card } from '../../../ui/Card';
import { DraftNotice } from '../../../ui/forms/DraftNotice';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useDraftForm } from '../../../ui/forms/useDraftForm';
import { Screen } from '../../../ui/Screen';
import { useFinishScreen } from '../../../ui/useFinishScreen';
import { useQueuedToastTitle } from '../../../ui/useQueuedToastTitle';
import { TripSummary } from '../TripSummary';
import { ForemanActions } from './ForemanActions';
import { TripDetailFields } from './TripDetailFields';
import { TripMapLink } from './TripMapLink';

export function AutomaticTripForm({ trip, suggestedPurpose }: { trip: Trip; suggestedPurpose: string }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const { outbox } = useSession();
  const finishScreen = useFinishScreen();
  // The form's places belong to this version's times, which tell the server whether late positions have moved them.
  const [openedTrip] = useState(trip);
  const isConfirmed = openedTrip.state === 'confirmed';
  const toastTitle = useQueuedToastTitle(isConfirmed ? t`Saved` : t`Trip confirmed`);

  const form = useDraftForm(`trip:${trip.id}`, TripDetailsSchema, {
    ...openedTrip,
    purpose: isConfirmed ? openedTrip.purpose : openedTrip.purpose || suggestedPurpose,
  });
  const mutation = useMutation({
    mutationFn: (details: TripDetails) => outbox.saveRecord('trips', { ...openedTrip, ...details, state: 'confirmed' }),
    onSuccess(): void {
      form.deleteDraft();
      finishScreen(toastTitle);
    },
  });

  return (
    <Screen
      title={t`Trip`}
      subtitle={formatLongDate(trip.date)}
      footer={
        <SubmitButton
          label={isConfirmed ? t`Save` : t`Confirm trip`}
          mutation={mutation}
          onPress={() => form.submitForm(mutation.mutate)}
        />
      }
    >
      <DraftNotice form={form} />
      <Card>
        <TripSummary trip={trip} />
      </Card>
      <TripDetailFields
        suggestedPurpose={suggestedPurpose}
        typeField={form.bindField('type')}
        bindTextField={form.bindField}
      />
      <TripMapLink trip={trip} />
      <ForemanActions trip={trip} />
    </Screen>
  );
}
