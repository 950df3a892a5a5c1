import { isValid } from 'date-fns/isValid';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parse } from 'date-fns/parse';
import * as v from 'valibot';
import { formatIsoDate } from '../common/dates';
import { DateSchema } from '../common/fields';

const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d\d.*$/;
const COMPACT_DATE_PATTERN = /^(\d{4}|\d\d)(\d\d)(\d\d)$/;
// With dots, the day always comes first.
const DOTTED_DATE_PATTERN = /^(\d\d?)\.(\d\d?)\.(\d{4})$/;

const NUMERIC_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'yy M d', 'd M yy', 'M d yy'].map((pattern) => ({
  pattern,
  locale: enGB,
}));
const MONTH_NAME_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy'].flatMap((pattern) => [
  { pattern, locale: enGB },
  { pattern, locale: sv },
]);

// Puts two-digit years in 2000 to 2099.
const REFERENCE_DATE = new Date(2050, 0, 1);

/** Returns every date that `text` can mean, as `YYYY-MM-DD`: one for `13/05/2027`, and two for `06/05/2027`. */
export function parseDateCandidates(text: string): string[] {
  if (v.safeParse(DateSchema, text).success) return [text];

  const parts = text
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1 $2 $3')
    .replace(DOTTED_DATE_PATTERN, '$3 $2 $1')
    .replace(/[-–/., ]+/g, ' ');
  const formats = /[a-z]/i.test(parts) ? MONTH_NAME_FORMATS : NUMERIC_FORMATS;
  const dates = formats
    .map(({ pattern, locale }) => parse(parts, pattern, REFERENCE_DATE, { locale }))
    .filter((date) => isValid(date))
    .map(formatIsoDate)
    .filter((date) => v.is(DateSchema, date));
  return [...new Set(dates)];
}
