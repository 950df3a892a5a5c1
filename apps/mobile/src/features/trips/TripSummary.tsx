import { isStartHidden } from '@groundworks/domain/trips/redactTrip';
import type { Trip } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { Badge } from '../../ui/Badge';
import { IconText } from '../../ui/IconText';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { tripTypeLabels } from './tripTypeLabels';
import { useKmFormatter } from './useKmFormatter';

const badgeStyles = {
  unconfirmed: { tone: 'warning' },
  business: { tone: 'success', icon: Check },
  private: { tone: 'neutral', icon: Lock },
} as const;

type TripTexts = Record<'title' | 'distance' | 'driver' | 'start' | 'end' | 'status' | 'purpose', string>;

/** In reading order. A text that doesn't apply is empty. */
function useTripTexts(trip: Trip): TripTexts {
  const { t } = useLingui();
  const { formatTime } = useFormatters();
  const formatKm = useKmFormatter();
  const { assetsById, usersById, currentUser } = useReferenceData();
  const { purpose } = trip;
  return {
    title: `${formatTime(trip.started_at)}–${formatTime(trip.ended_at)} · ${assetsById.get(trip.asset_id)?.name ?? ''}`,
    distance: formatKm(trip.km),
    driver: trip.user_id === currentUser.id ? '' : (usersById.get(trip.user_id)?.name ?? t`No driver`),
    start: isStartHidden(trip) ? t`Private place` : trip.start_place,
    end: trip.end_place,
    status: trip.state === 'confirmed' ? t(tripTypeLabels[trip.type]) : t`Unconfirmed`,
    purpose: trip.state === 'unconfirmed' && purpose !== '' ? t`Purpose: ${purpose}` : purpose,
  };
}

export function TripSummary({ trip, onPress }: { trip: Trip; onPress?: () => void }): ReactNode {
  const { t } = useLingui();
  const texts = useTripTexts(trip);
  const status = trip.state === 'confirmed' ? trip.type : trip.state;
  const maxLineCount = onPress ? 2 : undefined;

  const content = (
    <>
      <View style={styles.header}>
        <Text variant="label" numberOfLines={maxLineCount}>
          {texts.title}
        </Text>
        <Text variant="heading" style={styles.distance}>
          {texts.distance}
        </Text>
      </View>
      {texts.driver !== '' && <IconText icon={User} text={texts.driver} />}
      {texts.start !== '' && <IconText icon={CircleDot} text={texts.start} />}
      {texts.end !== '' && <IconText icon={MapPin} text={texts.end} />}
      <View style={styles.statusRow}>
        <Badge {...badgeStyles[status]} label={texts.status} />
        {status === 'business' && texts.purpose === '' && <Badge tone="warning" label={t`Purpose missing`} />}
        {texts.purpose !== '' && (
          <Text variant="detail" color="textMuted" numberOfLines={maxLineCount}>
            {texts.purpose}
          </Text>
        )}
        <OutboxBadge recordId={trip.id} />
      </View>
    </>
  );

  if (!onPress) return <View style={styles.summary}>{content}</View>;
  return (
    <Touchable aria-label={Object.values(texts).filter(Boolean).join(', ')} onPress={onPress} style={styles.summary}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  distance: { flexShrink: 0 },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
