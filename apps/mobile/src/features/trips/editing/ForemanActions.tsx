import type { Trip } from '@groundworks/domain/trips/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useRecords } from '../../../database/useRecords';
import { useReferenceData } from '../../../session/ReferenceData';
import { Button } from '../../../ui/Button';
import { AssignDriverButton } from '../AssignDriverButton';

/** Renders nothing for an operator. */
export function ForemanActions({ trip }: { trip: Trip }): ReactNode {
  const { t } = useLingui();
  const { currentUser, projects } = useReferenceData();
  const knownPlaces = useRecords('gazetteer_entries');
  if (!knownPlaces || !hasRole(currentUser, 'foreman') || trip.type === 'private') return null;

  const isEndKnown = [...knownPlaces, ...projects].some((place) => place.name === trip.end_place);
  return (
    <>
      {trip.state === 'unconfirmed' && <AssignDriverButton trip={trip} />}
      {trip.source === 'auto' && !isEndKnown && (
        <Button
          icon={MapPinPlus}
          label={t`Save destination as known place`}
          onPress={() => router.navigate(`/known-places/new?tripId=${trip.id}`)}
        />
      )}
    </>
  );
}
