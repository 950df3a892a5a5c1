import type { Language } from '@groundworks/domain/common/fields';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';

const dateLocales = { en: enGB, sv };
const swedishNumberFormat = new Intl.NumberFormat('sv-SE', { maximumFractionDigits: 3 });

/** Formats `YYYY-MM-DD` with a date-fns pattern. */
export function formatDocumentDate(date: string, pattern: string, language: Language): string {
  return format(parseISO(date), pattern, { locale: dateLocales[language] });
}

/** Returns "1 250,5" or "1 250.5". A comma between thousands would read as a decimal comma in Sweden. */
export function formatDocumentNumber(value: number, language: Language): string {
  const text = swedishNumberFormat.format(value);
  return language === 'sv' ? text : text.replace(',', '.');
}
