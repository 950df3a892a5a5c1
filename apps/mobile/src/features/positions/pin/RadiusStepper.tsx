import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';

const RADIUS_STEPS_METERS = [25, 50, 100, 150, 200, 300, 500, 1000, 2000, 5000, 10_000];

export function RadiusStepper({ value, onChange }: { value: number; onChange: (meters: number) => void }): ReactNode {
  const { t } = useLingui();
  const meters = useFormatters().formatNumber(value);
  const smallerRadius = RADIUS_STEPS_METERS.filter((step) => step < value).at(-1);
  const largerRadius = RADIUS_STEPS_METERS.find((step) => step > value);
  return (
    <Stepper
      previous={{ label: t`Smaller radius`, icon: Minus, value: smallerRadius }}
      next={{ label: t`Larger radius`, icon: Plus, value: largerRadius }}
      onChange={onChange}
    >
      <Text variant="label" style={{ textAlign: 'center' }}>{t`Radius ${meters} m`}</Text>
    </Stepper>
  );
}
