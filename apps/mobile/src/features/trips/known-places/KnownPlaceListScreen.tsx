import type { GazetteerEntry } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useRecords } from '../../../database/useRecords';
import { sortByName } from '../../../i18n/sortByName';
import { useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { EmptyState } from '../../../ui/EmptyState';
import { LinkRow } from '../../../ui/LinkRow';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';

function KnownPlaceRow({ place }: { place: GazetteerEntry }): ReactNode {
  const { t } = useLingui();
  const radius = useFormatters().formatNumber(place.radius_m);
  return (
    <LinkRow href={`/known-places/${place.id}`} icon={MapPin} title={place.name} subtitle={t`Within ${radius} m`} />
  );
}

export function KnownPlaceListScreen(): ReactNode {
  const { t } = useLingui();
  const places = useRecords('gazetteer_entries');
  return (
    <Screen
      title={t`Known places`}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={MapPinPlus}
          label={t`Add place`}
          onPress={() => router.navigate('/known-places/new')}
        />
      }
    >
      {places && (
        <CardList
          items={sortByName(places)}
          renderItem={(place) => <KnownPlaceRow place={place} />}
          getSearchText={(place) => place.name}
          header={
            <Text
              variant="detail"
              color="textMuted"
            >{t`A trip that starts or ends at one of these places gets its name. Project sites with a pin are known already.`}</Text>
          }
          emptyState={
            <EmptyState
              icon={MapPin}
              title={t`No known places yet`}
              message={t`Add the yard, gravel pits and suppliers.`}
            />
          }
        />
      )}
    </Screen>
  );
}
