import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { Size } from './projection';

const ESTIMATED_HEIGHT_FRACTION = 0.55;

/** Returns the size of the view that receives `onLayout`, and an estimate until its first layout. */
export function useMapSize(): { mapSize: Size; onLayout: (event: LayoutChangeEvent) => void } {
  const { width, height } = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  return {
    mapSize: measuredSize ?? { width, height: height * ESTIMATED_HEIGHT_FRACTION },
    onLayout: (event) => setMeasuredSize(event.nativeEvent.layout),
  };
}
