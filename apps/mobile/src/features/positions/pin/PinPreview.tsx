import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BaseMap } from '../map/BaseMap';
import { projectDistance } from '../map/projection';
import { CenterPin } from './CenterPin';
import { getPinCamera, type Pin } from './Pin';

const PREVIEW_HEIGHT = 112;
const AREA_DIAMETER = 84;

/** A map of the pin's surroundings that lets touches through, so the screen scrolls over it. */
export function PinPreview({ pin, isAreaVisible = false }: { pin: Pin; isAreaVisible?: boolean }): ReactNode {
  const { t } = useLingui();
  const camera = getPinCamera(pin, AREA_DIAMETER);
  return (
    <View accessible role="img" aria-label={t`Map with a pin`} style={styles.preview}>
      <BaseMap camera={camera}>
        <CenterPin areaDiameter={isAreaVisible ? projectDistance(2 * pin.radius_m, camera) : 0} />
      </BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, pointerEvents: 'none' },
});
