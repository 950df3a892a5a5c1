import type { Language } from '@groundworks/domain/common/fields';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';

const dateLocales = { en: enGB, sv };
const numberFormat = new Intl.NumberFormat('sv-SE', { maximumFractionDigits: 3 });
const hoursFormat = new Intl.NumberFormat('sv-SE', { minimumFractionDigits: 2 });

/** Formats `YYYY-MM-DD` with a date-fns pattern. */
export function formatDocumentDate(date: string, pattern: string, language: Language): string {
  return format(parseISO(date), pattern, { locale: dateLocales[language] });
}

/** English keeps the space between thousands, because a comma would read as a decimal comma in Sweden. */
function localizeDecimalSeparator(swedishText: string, language: Language): string {
  return language === 'sv' ? swedishText : swedishText.replace(',', '.');
}

/** Returns "1 250,5" or "1 250.5". */
export function formatDocumentNumber(value: number, language: Language): string {
  return localizeDecimalSeparator(numberFormat.format(value), language);
}

/** Always has two decimals, so that a column's digits line up. */
export function formatDocumentHours(hours: number, language: Language): string {
  return localizeDecimalSeparator(hoursFormat.format(hours), language);
}
