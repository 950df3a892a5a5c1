import { HOUR_MS } from '@groundworks/domain/common/dates';
import { MapSettingsSchema } from '@groundworks/domain/positions/schemas';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../../ports/Dependencies';
import type { MapViewProps } from '../../../ports/MapView';
import { useSession } from '../../../session/SessionContext';
import { useCachedResponse } from '../../../sync/useCachedResponse';
import { useSyncStatus } from '../../../sync/useSyncStatus';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { mapColors } from './mapColors';
import { PANEL_OVERLAP } from './MapPanel';

const MAP_CREDIT = '© OpenMapTiles © OpenStreetMap';

interface BaseMapProps extends Omit<MapViewProps, 'styleUrl' | 'onStyleError'> {
  /** A `MapPanel` follows, and covers the map's bottom edge. */
  hasPanel?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  /** Absolutely positioned views above the map. */
  children?: ReactNode;
}

/** A style that failed to load is tried again after the next sync, which shows that there is coverage. */
function useMapStyle(): Pick<MapViewProps, 'styleUrl' | 'onStyleError'> | null {
  const { sync } = useSession();
  const { body, isCacheLoaded } = useCachedResponse('/map-settings', MapSettingsSchema, { staleTimeMs: HOUR_MS });
  const [failure, setFailure] = useState<{ lastSyncedAt: string | null }>();
  const hasFailed = useSyncStatus((status) => status.lastSyncedAt === failure?.lastSyncedAt);
  if (!isCacheLoaded) return null;
  return {
    styleUrl: body && !hasFailed ? body.style_url : null,
    onStyleError: () => setFailure(sync.status.getState()),
  };
}

/** The map port with the server's style and the data's credit. */
export function BaseMap({ hasPanel = false, onLayout, children, ...mapProps }: BaseMapProps): ReactNode {
  const { MapView } = useDependencies();
  const mapStyle = useMapStyle();
  return (
    <View style={styles.map} onLayout={onLayout}>
      {mapStyle && <MapView {...mapProps} {...mapStyle} />}
      <Text aria-hidden allowFontScaling={false} style={[styles.credit, { bottom: hasPanel ? PANEL_OVERLAP : 0 }]}>
        {MAP_CREDIT}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: spacing.xs,
    fontSize: 10,
    lineHeight: 14,
    color: mapColors.foreground,
    backgroundColor: mapColors.creditSurface,
  },
});
