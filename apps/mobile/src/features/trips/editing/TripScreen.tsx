import type { Trip } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../../database/useRecords';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDependencies } from '../../../ports/Dependencies';
import { useSession } from '../../../session/SessionContext';
import { useToday } from '../../../session/useCurrentTime';
import { Card } from '../../../ui/Card';
import { IconText } from '../../../ui/IconText';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { Screen } from '../../../ui/Screen';
import { TripSummary } from '../TripSummary';
import { useDefaultVehicleId } from '../useDefaultVehicleId';
import { usePurposeSuggestion } from '../usePurposeSuggestion';
import { AutomaticTripForm } from './AutomaticTripForm';
import { ForemanActions } from './ForemanActions';
import { ManualTripForm } from './ManualTripForm';
import { TripMapLink } from './TripMapLink';

function NewTrip(): ReactNode {
  const { t } = useLingui();
  const { clock } = useDependencies();
  const today = useToday();
  const assetId = useDefaultVehicleId();
  const getSuggestedPurpose = usePurposeSuggestion([today]);
  if (assetId === undefined || !getSuggestedPurpose) return <Screen title={t`Add trip`} />;

  const purpose = getSuggestedPurpose({ started_at: clock.getCurrentTime().toISOString(), end_place: '' });
  return <ManualTripForm suggestions={{ asset_id: assetId, date: today, purpose }} />;
}

function OwnTrip({ trip }: { trip: Trip }): ReactNode {
  const { t } = useLingui();
  const getSuggestedPurpose = usePurposeSuggestion([trip.date]);
  if (trip.source === 'manual') return <ManualTripForm trip={trip} />;
  if (!getSuggestedPurpose) return <Screen title={t`Trip`} />;
  return <AutomaticTripForm trip={trip} suggestedPurpose={getSuggestedPurpose(trip)} />;
}

function ReviewedTrip({ trip }: { trip: Trip }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  return (
    <Screen title={t`Trip`} subtitle={formatLongDate(trip.date)}>
      <Card>
        <TripSummary trip={trip} />
        {trip.contact_name !== null && <IconText icon={Handshake} text={trip.contact_name} />}
        {trip.source === 'manual' && <IconText icon={PencilLine} text={t`Added by the driver`} />}
      </Card>
      {trip.source === 'auto' && trip.type === 'business' && <TripMapLink trip={trip} />}
      <ForemanActions trip={trip} />
    </Screen>
  );
}

function StoredTrip({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const { userId } = useSession();
  const storedTrip = useRecord('trips', id);
  // The form stays open when late positions merge its trip into another. The server passes the input on to that one.
  const [trip, setTrip] = useState<Trip>();
  if (storedTrip && storedTrip !== trip) setTrip(storedTrip);

  if (!trip) return storedTrip === null ? <MissingRecordScreen title={t`Trip`} /> : <Screen title={t`Trip`} />;
  return trip.user_id === userId ? <OwnTrip trip={trip} /> : <ReviewedTrip trip={trip} />;
}

export function TripScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <NewTrip /> : <StoredTrip key={id} id={id} />;
}
