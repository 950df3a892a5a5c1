import { countDaysBetween, getLocalDate, getLocalTime } from '@groundworks/domain/common/dates';
import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useReferenceData } from '../session/ReferenceData';
import { useToday } from '../session/useCurrentTime';

/** A `date` is `YYYY-MM-DD`. A `timestamp` is shown in the company's time zone. */
export interface Formatters {
  /** Formats with a date-fns pattern. */
  formatDatePattern: (date: string, pattern: string) => string;
  /** "12 May", with the year when it is not this year. */
  formatDate: (date: string) => string;
  /** "Tuesday 12 May", with the year when it is not this year. */
  formatLongDate: (date: string) => string;
  /** "Yesterday", "Today", "Tomorrow", or the long date with a capital initial. */
  formatRelativeDate: (date: string) => string;
  /** "06:35" */
  formatTime: (timestamp: string) => string;
  /** "06:35" today, and "11 May 06:35" on other days. */
  formatTimestamp: (timestamp: string) => string;
  /** "1 250,5" or "1 250.5", which `parseDecimal` reads back. */
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
}

const namesByDayOffset = new Map([
  [-1, msg`Yesterday`],
  [0, msg`Today`],
  [1, msg`Tomorrow`],
]);

function createFormatters(i18n: I18n, language: string, timeZone: string, today: string): Formatters {
  function formatDatePattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale: language === 'sv' ? sv : enGB });
  }
  function formatWithOptionalYear(date: string, pattern: string): string {
    return formatDatePattern(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);
  }
  function formatDate(date: string): string {
    return formatWithOptionalYear(date, 'd MMM');
  }
  function formatLongDate(date: string): string {
    return formatWithOptionalYear(date, 'EEEE d MMMM');
  }

  return {
    formatDatePattern,
    formatDate,
    formatLongDate,
    formatRelativeDate(date): string {
      const name = namesByDayOffset.get(countDaysBetween(today, date));
      // Swedish weekdays are in lower case.
      return name ? i18n._(name) : formatLongDate(date).replace(/^./, (initial) => initial.toUpperCase());
    },
    formatTime: (timestamp) => getLocalTime(timestamp, timeZone),
    formatTimestamp(timestamp): string {
      const date = getLocalDate(timestamp, timeZone);
      const time = getLocalTime(timestamp, timeZone);
      return date === today ? time : `${formatDate(date)} ${time}`;
    },
    formatNumber(value, maximumFractionDigits = 2): string {
      const text = i18n.number(value, { maximumFractionDigits });
      // A comma between thousands would read as a decimal comma to Swedish colleagues.
      return language === 'sv' ? text : text.replaceAll(',', '\u00a0');
    },
  };
}

export function useFormatters(): Formatters {
  const { i18n } = useLingui();
  const { locale: language } = i18n;
  const { time_zone: timeZone } = useReferenceData().company;
  const today = useToday();
  return useMemo(() => createFormatters(i18n, language, timeZone, today), [i18n, language, timeZone, today]);
}
