import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { SelectField } from '../../ui/forms/SelectField';

interface VehicleFieldProps {
  value: string;
  onChange: (id: string) => void;
  error?: string;
  includesInactive?: boolean;
}

export function VehicleField({ includesInactive = false, ...field }: VehicleFieldProps): ReactNode {
  const { t } = useLingui();
  const options = useReferenceData()
    .assets.filter(
      (asset) => asset.kind === 'vehicle' && (asset.is_active || includesInactive || asset.id === field.value),
    )
    .map(({ id, name, reg_no }) => ({ id, name, subtitle: reg_no ?? undefined }));
  return <SelectField {...field} label={t`Vehicle`} options={options} />;
}
