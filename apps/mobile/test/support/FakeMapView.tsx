import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/ports/MapView';

/** Shows each marker as a button. The element with the test id `map` has the other props. */
export function FakeMapView({ markers = [], ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, accessibilityLabel, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
