import { type Trip, TRIP_TYPES, type TripType } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useDependencies } from '../../../ports/Dependencies';
import { useSession } from '../../../session/SessionContext';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card } from '../../../ui/Card';
import { ErrorNotice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useQueuedToastTitle } from '../../../ui/useQueuedToastTitle';
import { AssignDriverButton } from '../AssignDriverButton';
import { TripSummary } from '../TripSummary';
import { privateTripHint, tripTypeLabels } from '../tripTypeLabels';

interface TripCardProps {
  trip: Trip;
  /** Empty unless the user has this trip to confirm. */
  suggestedPurpose: string;
}

function ConfirmButtons({ trip, suggestedPurpose }: TripCardProps): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const { outbox } = useSession();
  const toastTitle = useQueuedToastTitle(t`Trip confirmed`);
  const mutation = useMutation({
    mutationFn(type: TripType): Promise<void> {
      const purpose = type === 'business' ? trip.purpose || suggestedPurpose : trip.purpose;
      return outbox.saveRecord('trips', { ...trip, type, purpose, state: 'confirmed' });
    },
    onSuccess: () => dialogs.showToast(toastTitle),
  });

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <ButtonRow>
        {TRIP_TYPES.map((type) => (
          <Button
            key={type}
            variant={type === trip.type ? 'primary' : 'secondary'}
            label={t(tripTypeLabels[type])}
            onPress={() => mutation.mutate(type)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

export const TripCard = memo(function TripCard({ trip, suggestedPurpose }: TripCardProps): ReactNode {
  const { t } = useLingui();
  const isOwn = trip.user_id === useSession().userId;
  return (
    <Card>
      <TripSummary
        trip={{ ...trip, purpose: trip.purpose || suggestedPurpose }}
        onPress={() => router.navigate(`/trips/${trip.id}`)}
      />
      {isOwn && trip.type === 'private' && (
        <Text variant="detail" color="textMuted">
          {t(privateTripHint)}
        </Text>
      )}
      {isOwn && trip.state === 'unconfirmed' && <ConfirmButtons trip={trip} suggestedPurpose={suggestedPurpose} />}
      {trip.user_id === null && <AssignDriverButton trip={trip} />}
    </Card>
  );
});
