import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SyncBanner } from '../../../ui/SyncBanner';
import { useColors } from '../../../ui/theme';
import { FleetMap } from './FleetMap';

/** Unlike a `Screen`, it has no title, so the map gets the whole height. */
export function MapScreen(): ReactNode {
  const colors = useColors();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: colors.background }}>
      <FleetMap />
      <SyncBanner />
    </SafeAreaView>
  );
}
