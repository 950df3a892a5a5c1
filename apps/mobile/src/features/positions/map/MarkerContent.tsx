import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_ANCHOR_OFFSET } from '../../../ports/MapView';
import { Text } from '../../../ui/Text';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { MAX_MARKER_WIDTH } from './getMarkerWidths';
import { mapColors } from './mapColors';

const SYMBOL_SIZE = 42;
const DOT_SIZE = 20;

interface MarkerSymbolProps {
  color: string;
  /** Without an icon or a count, the symbol is a small dot. */
  icon?: LucideIcon;
  count?: number;
  isSelected?: boolean;
}

function getSymbolSize({ icon, count }: MarkerSymbolProps): number {
  return icon === undefined && count === undefined ? DOT_SIZE : SYMBOL_SIZE;
}

export function MarkerSymbol(props: MarkerSymbolProps): ReactNode {
  const { color, icon: Icon, count, isSelected } = props;
  const size = getSymbolSize(props);
  const borderColor = isSelected ? mapColors.selected : mapColors.surface;
  return (
    <View
      testID="marker-symbol"
      style={[styles.symbol, { width: size, height: size, backgroundColor: color, borderColor }]}
    >
      {Icon && <Icon size={20} color={mapColors.surface} />}
      {count !== undefined && (
        <Text variant="detailLabel" allowFontScaling={false} style={{ color: mapColors.surface }}>
          {count}
        </Text>
      )}
    </View>
  );
}

export const MarkerContent = memo(function MarkerContent({
  label,
  maxWidth = MAX_MARKER_WIDTH,
  ...symbol
}: MarkerSymbolProps & { label: string; maxWidth?: number }): ReactNode {
  return (
    <View style={[styles.marker, { maxWidth, paddingTop: MARKER_ANCHOR_OFFSET - getSymbolSize(symbol) / 2 }]}>
      <MarkerSymbol {...symbol} />
      <View style={[styles.label, { backgroundColor: symbol.isSelected ? mapColors.selected : mapColors.surface }]}>
        <Text
          variant="caption"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.3}
          style={{ color: mapColors.foreground }}
        >
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { minWidth: TOUCH_TARGET_SIZE, alignItems: 'center', gap: 2 },
  symbol: { alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderRadius: radius.pill },
  label: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: spacing.sm },
});
