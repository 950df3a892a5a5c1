import type { Language } from '@groundworks/domain/common/fields';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { formatDocumentDate, formatDocumentNumber } from '../../documents/documentFormats';
import type { Report } from './queryReport';
import { reportLabels } from './reportLabels';

/** Returns "4–10 May 2026", "27 April – 3 May 2026", or one date for a period of one day. */
export function formatPeriod({ from, to, language }: Report): string {
  const endText = formatDocumentDate(to, 'd MMMM yyyy', language);
  if (from === to) return endText;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatDocumentDate(from, 'd', language)}–${endText}`;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDocumentDate(from, isSameYear ? 'd MMMM' : 'd MMMM yyyy', language)} – ${endText}`;
}

/** Returns "12,5 m³", or an empty string without a quantity. */
export function formatQuantity(
  { quantity, quantity_unit: unit }: Pick<WorkLine, 'quantity' | 'quantity_unit'>,
  language: Language,
): string {
  if (quantity === null) return '';
  const labels = reportLabels[language];
  if (quantity === 1 && unit === 'loads') return labels.oneLoad;
  const numberText = formatDocumentNumber(quantity, language);
  return unit === null ? numberText : `${numberText} ${labels.units[unit]}`;
}
