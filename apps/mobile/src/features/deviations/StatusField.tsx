import { DEVIATION_STATUSES, type DeviationStatus } from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { statusLabels } from './deviationLabels';

interface StatusFieldProps {
  value: DeviationStatus;
  onChange: (status: DeviationStatus) => void;
  isLabelHidden?: boolean;
}

export function StatusField(props: StatusFieldProps): ReactNode {
  const { t } = useLingui();
  const choices = DEVIATION_STATUSES.map((value) => ({ value, label: t(statusLabels[value].message) }));
  return <ChoiceField {...props} label={t`Status`} choices={choices} />;
}
