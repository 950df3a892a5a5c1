import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../../session/ReferenceData';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { IconButton } from '../../../ui/IconButton';
import { IconText } from '../../../ui/IconText';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { DirectMessageButton } from '../../chat/DirectMessageButton';
import { MapPanel } from '../map/MapPanel';
import { useCurrentDriver } from '../queries';
import { statusTones, usePositionFormatters } from '../usePositionFormatters';
import type { FleetItem } from './FleetItem';

function useAndroidBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}

export function AssetPanel({ item, now, onClose }: { item: FleetItem; now: Date; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { asset, position, status } = item;
  const { currentUser } = useReferenceData();
  const { formatLastUpdate, formatStatus } = usePositionFormatters();
  const driver = useCurrentDriver(asset, now);
  useAndroidBackButton(onClose);

  return (
    <MapPanel>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="title">
            {asset.name}
          </Text>
          <Badge label={formatStatus(status, position)} tone={statusTones[status]} />
        </View>
        <IconButton label={t`Close`} icon={X} onPress={onClose} />
      </View>
      <View style={styles.details}>
        <IconText icon={User} text={driver === null ? t`No driver today` : (driver?.name ?? '')} />
        <IconText icon={Clock} text={position || asset.tracker_id ? formatLastUpdate(position, now) : t`No tracker`} />
      </View>
      <ButtonRow>
        <Button
          icon={Route}
          label={t`History`}
          onPress={() => router.navigate(`/position-history?assetId=${asset.id}`)}
        />
        {driver && driver.id !== currentUser.id && <DirectMessageButton userId={driver.id} />}
      </ButtonRow>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.lg, marginBottom: -spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  details: { gap: spacing.sm, marginBottom: spacing.xs },
});
