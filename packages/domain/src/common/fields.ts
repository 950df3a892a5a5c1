import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_PHOTO_COUNT = 10;

// With the u flag, the range matches only a surrogate that is not part of a pair.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** PostgreSQL stores neither NUL nor, in jsonb, the lone surrogate that a truncated emoji leaves. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength),
    v.check((text) => !text.includes('\0'), 'text must not contain a NUL character'),
    v.transform((text) => text.replace(LONE_SURROGATE_PATTERN, '\uFFFD')),
    v.trim(),
  );
}

function isSupportedDate(isoText: string): boolean {
  return isValid(parseISO(isoText)) && isoText >= '1970' && isoText < '3000';
}

/** A UTC offset can move a timestamp into another year. */
function isSupportedTimestamp(timestamp: string): boolean {
  const instant = parseISO(timestamp);
  return isValid(instant) && isSupportedDate(instant.toISOString());
}

export const IdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const OptionalIdSchema = v.nullish(IdSchema, null);
export const IdParamsSchema = v.object({ id: IdSchema });

export const NameSchema = v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty());
export const OptionalNameSchema = v.nullish(createTextSchema(MAX_NAME_LENGTH), '');
export const RequiredTextSchema = v.pipe(createTextSchema(MAX_TEXT_LENGTH), v.nonEmpty());
export const OptionalTextSchema = v.nullish(createTextSchema(MAX_TEXT_LENGTH), '');

/** A short text that is stored as null when it is empty. */
export const NullableNameSchema = v.pipe(
  OptionalNameSchema,
  v.transform((text) => (text === '' ? null : text)),
);

export const EmailSchema = v.pipe(createTextSchema(254), v.toLowerCase(), v.nonEmpty(), v.rfcEmail());
export const OptionalEmailSchema = v.pipe(
  v.nullish(createTextSchema(254), ''),
  v.toLowerCase(),
  v.check((email) => email === '' || v.is(EmailSchema, email), 'value must be empty or an e-mail address'),
);

/** `YYYY-MM-DD` in the company's time zone. */
export const DateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isSupportedDate, (issue) => `date must exist and be in the years 1970 to 2999, received ${issue.received}`),
);

/** `HH:mm` in the company's time zone. */
export const TimeSchema = v.pipe(v.string(), v.isoTime());

/** Normalized to UTC with milliseconds, so that timestamps compare as strings. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(
    isSupportedTimestamp,
    (issue) => `timestamp must exist and be in the years 1970 to 2999, received ${issue.received}`,
  ),
  v.transform((timestamp) => parseISO(timestamp).toISOString()),
);

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const RadiusSchema = v.optional(v.pipe(v.number(), v.integer(), v.minValue(10), v.maxValue(10_000)), 200);

export const PhotoIdsSchema = v.optional(v.pipe(v.array(IdSchema), v.maxLength(MAX_PHOTO_COUNT)), []);

export const LanguageSchema = v.picklist(['en', 'sv']);
export type Language = v.InferOutput<typeof LanguageSchema>;

/**
 * The fields of every stored record. A record schema checks types only: the input schema enforces the limits, so
 * tightening a limit never makes a stored record unreadable.
 */
export const recordEntries = { id: v.string(), company_id: v.string() };
