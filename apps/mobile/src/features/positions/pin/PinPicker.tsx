import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../../session/ReferenceData';
import { Button } from '../../../ui/Button';
import { sideFooterStyles, useHasSideFooter } from '../../../ui/sideFooter';
import { Text } from '../../../ui/Text';
import { contentWidth, spacing } from '../../../ui/theme';
import { BaseMap } from '../map/BaseMap';
import { fitCamera, projectDistance } from '../map/projection';
import { useMapSize } from '../map/useMapSize';
import { CenterPin } from './CenterPin';
import { MyLocationButton } from './MyLocationButton';
import { createPin, DEFAULT_RADIUS_METERS, getActiveSitePins, getPinCamera, type Pin } from './Pin';
import { RadiusStepper } from './RadiusStepper';

const AREA_DIAMETER = 200;

interface PinPickerProps {
  initialPin: Pin | null;
  onPick: (pin: Pin) => void;
}

/** The user moves the map under a fixed pin, which needs no precise tap. */
export function PinPicker({ initialPin, onPick }: PinPickerProps): ReactNode {
  const { t } = useLingui();
  const { projects } = useReferenceData();
  const { mapSize } = useMapSize();
  const hasSideFooter = useHasSideFooter();
  const [radiusMeters, setRadiusMeters] = useState(initialPin?.radius_m ?? DEFAULT_RADIUS_METERS);
  const [camera, setCamera] = useState(() =>
    initialPin ? getPinCamera(initialPin, AREA_DIAMETER) : fitCamera(getActiveSitePins(projects), mapSize),
  );

  return (
    <>
      <Text variant="detail" color="textMuted" style={styles.hint}>{t`Move the map until the pin is in place.`}</Text>
      <View style={[styles.fill, hasSideFooter && sideFooterStyles.container]}>
        {/* The pin can be placed while the map is still decelerating. */}
        <BaseMap camera={camera} onCameraChange={setCamera} reportsEveryFrame>
          <CenterPin areaDiameter={projectDistance(2 * radiusMeters, camera)} />
        </BaseMap>
        <View style={[styles.controls, hasSideFooter && sideFooterStyles.footer]}>
          <RadiusStepper value={radiusMeters} onChange={setRadiusMeters} />
          <MyLocationButton
            onLocate={(location) => setCamera(getPinCamera(createPin(location, radiusMeters), AREA_DIAMETER))}
          />
          <Button
            variant="primary"
            label={t`Place pin here`}
            onPress={() => onPick(createPin(camera.center, radiusMeters))}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { ...contentWidth, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  controls: { ...contentWidth, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
