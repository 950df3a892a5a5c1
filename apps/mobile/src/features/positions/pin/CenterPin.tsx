import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors } from '../map/mapColors';
import { MarkerSymbol } from '../map/MarkerContent';

// Covers any screen. A larger view could exceed the GPU's texture size.
const MAX_AREA_DIAMETER = 1600;

/** A pin that stays at the centre of its map, inside a circle of `areaDiameter` dp. */
export function CenterPin({ areaDiameter }: { areaDiameter: number }): ReactNode {
  const diameter = Math.min(areaDiameter, MAX_AREA_DIAMETER);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {diameter > 0 && (
        <View style={[styles.area, { width: diameter, height: diameter, borderRadius: diameter / 2 }]} />
      )}
      <MarkerSymbol color={mapColors.foreground} icon={MapPin} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  area: { position: 'absolute', borderWidth: 1.5, borderColor: mapColors.foreground, backgroundColor: mapColors.area },
});
