import { useLingui } from '@lingui/react/macro';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TripList } from '../log/TripList';
import { useUnassignedTrips } from '../queries';

export function UnassignedTripsScreen(): ReactNode {
  const { t } = useLingui();
  const trips = useUnassignedTrips();
  const explanation = t`A trip gets its driver from the day's plan, or else from the vehicle's usual driver.`;
  return (
    <Screen title={t`Trips without a driver`} isScrollable={false}>
      {trips && (
        <TripList
          trips={trips}
          emptyState={<EmptyState icon={UserCheck} title={t`Every trip has a driver`} message={explanation} />}
          footer={
            trips.length > 0 && (
              <Text variant="detail" color="textMuted">
                {explanation}
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}
