import type { QuantityUnit, WorkLine } from '@groundworks/domain/work-book/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '../../i18n/useFormatters';

export const unitLabels: Record<QuantityUnit, MessageDescriptor> = {
  t: msg({ message: 't', context: 'unit' }),
  m3: msg`m³`,
  m: msg({ message: 'm', context: 'unit' }),
  m2: msg`m²`,
  pcs: msg`pcs`,
  loads: msg`loads`,
};

interface WorkFormatters {
  /** "7.5 h" */
  formatHours: (hours: number) => string;
  /** "12.5 m³", or an empty string without a quantity. */
  formatQuantity: (amount: Pick<WorkLine, 'quantity' | 'quantity_unit'>) => string;
}

export function useWorkFormatters(): WorkFormatters {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  return {
    formatHours: (hours) => `${formatNumber(hours)}\u00a0h`,
    formatQuantity({ quantity, quantity_unit: unit }): string {
      if (quantity === null) return '';
      if (quantity === 1 && unit === 'loads') return t`1 load`;
      return unit === null ? formatNumber(quantity, 3) : `${formatNumber(quantity, 3)}\u00a0${t(unitLabels[unit])}`;
    },
  };
}
