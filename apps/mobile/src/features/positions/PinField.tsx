import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { RowGroup } from '../../ui/Card';
import { Field, type FieldProps } from '../../ui/forms/Field';
import { PageSheet } from '../../ui/Sheet';
import { spacing } from '../../ui/theme';
import { MyLocationButton } from './pin/MyLocationButton';
import { createPin, DEFAULT_RADIUS_METERS, type Pin } from './pin/Pin';
import { PinPicker } from './pin/PinPicker';
import { PinPreview } from './pin/PinPreview';
import { RadiusStepper } from './pin/RadiusStepper';

interface PinFieldProps extends FieldProps {
  value: Pin | null | undefined;
  onChange: (pin: Pin | null) => void;
  /** A required pin can be moved, but not removed. */
  isRequired?: boolean;
}

/** Sets a point and its radius, on the map or from the phone's location. */
export function PinField({ value = null, onChange, isRequired, ...field }: PinFieldProps): ReactNode {
  const { t } = useLingui();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handlePick(pin: Pin): void {
    setIsPickerOpen(false);
    onChange(pin);
  }

  return (
    <Field {...field}>
      <View style={styles.controls}>
        {value && (
          <RowGroup>
            <PinPreview pin={value} isAreaVisible />
            <View style={styles.radius}>
              <RadiusStepper value={value.radius_m} onChange={(radius_m) => onChange({ ...value, radius_m })} />
            </View>
          </RowGroup>
        )}
        <ButtonRow>
          <Button icon={MapPin} label={value ? t`Move pin` : t`Choose on map`} onPress={openPicker} />
          {value && !isRequired && <Button icon={MapPinOff} label={t`Remove pin`} onPress={() => onChange(null)} />}
        </ButtonRow>
        <MyLocationButton
          onLocate={(location) => onChange(createPin(location, value?.radius_m ?? DEFAULT_RADIUS_METERS))}
        />
      </View>
      <PageSheet title={field.label} isVisible={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <PinPicker initialPin={value} onPick={handlePick} />
      </PageSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  radius: { padding: spacing.sm },
});
