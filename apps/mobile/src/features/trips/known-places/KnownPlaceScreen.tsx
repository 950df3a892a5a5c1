import { parseCoordinates } from '@groundworks/domain/trips/placeNames';
import { TripEndSchema } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../../database/useRecords';
import { useServerQuery } from '../../../sync/useServerQuery';
import { LoadingState } from '../../../ui/EmptyState';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { Screen } from '../../../ui/Screen';
import { createPin, DEFAULT_RADIUS_METERS } from '../../positions/pin/Pin';
import { KnownPlaceForm } from './KnownPlaceForm';

/** Starts from where the trip ended, with the name that its driver typed. */
function PlaceFromTrip({ tripId }: { tripId: string }): ReactNode {
  const { t } = useLingui();
  const trip = useRecord('trips', tripId);
  const path = `/trips/${encodeURIComponent(tripId)}/end-position`;
  const { data: endPosition, isPending } = useServerQuery(path, TripEndSchema);
  const endCoordinates = parseCoordinates(trip?.end_place ?? '');

  if (trip === null) return <MissingRecordScreen title={t`Add place`} />;
  if (!trip || (isPending && !endCoordinates)) {
    return (
      <Screen title={t`Add place`}>
        <LoadingState />
      </Screen>
    );
  }
  // The position of an old trip has expired. The user then sets the pin.
  const location = endCoordinates ?? endPosition;
  const pin = location ? createPin(location, DEFAULT_RADIUS_METERS) : null;
  return <KnownPlaceForm draftId={tripId} initialValues={{ name: endCoordinates ? '' : trip.end_place, pin }} />;
}

export function KnownPlaceScreen(): ReactNode {
  const { t } = useLingui();
  const { id, tripId } = useLocalSearchParams<{ id: string; tripId?: string }>();
  const place = useRecord('gazetteer_entries', id);
  if (tripId !== undefined) return <PlaceFromTrip key={tripId} tripId={tripId} />;
  if (id === 'new') return <KnownPlaceForm draftId={id} initialValues={{ name: '', pin: null }} />;
  if (place === undefined) return <Screen title={t`Known places`} />;
  if (place === null) return <MissingRecordScreen title={t`Known places`} />;
  return <KnownPlaceForm key={id} draftId={id} place={place} initialValues={{ name: place.name, pin: place }} />;
}
