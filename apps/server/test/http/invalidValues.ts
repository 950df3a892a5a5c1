import fc from 'fast-check';
import { RawText } from '../access/encodeRequest';

const NESTING_DEPTH = 100_000;

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD83D',
  '\uDC00 a',
  '\u0001\u001F\u007F\uFFFE\uFFFF',
  'a\r\nbcc: b@example.com',
  `'"\\%_;--`,
  '=1+1',
  '../../a',
  '__proto__',
  '\u202Eمرحبا 你好 👷🏽‍♀️',
  'İ'.repeat(200),
  '€'.repeat(200),
  '👍'.repeat(5000),
];

const NUMBERS = [
  0,
  -1,
  0.5,
  0.1 + 0.2,
  1e-7,
  1e-50,
  Number.MIN_VALUE,
  99.995,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MIN_SAFE_INTEGER,
  2 ** 63,
  Number.MAX_VALUE,
  new RawText('-0'),
  new RawText('1e999'),
  new RawText('-1e999'),
  new RawText('9'.repeat(400)),
  'NaN',
];

const DATES = ['2026-02-30', '2025-02-29', '2026-13-01', '0000-01-01', '1970-01-01', '2999-12-31', '9999-12-31'];

const TIMESTAMPS = [
  ...DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59.999999999-23:59`]),
  '2026-05-12T24:00:00Z',
  '2026-05-12T23:59:60Z',
  '2026-05-12 07:41:09 +02',
  '2026-05-12T07:41:09',
  '+275760-09-13T00:00:00.000Z',
];

const valuesByFormat: [RegExp, unknown[]][] = [
  [/^\d{4}-\d\d-\d\dT/, TIMESTAMPS],
  [/^\d{4}-\d\d-\d\d$/, [...DATES, 'infinity', 'today']],
  [/^\d{4}-\d\d$/, ['0000', '2000', '2999', '2999-12', '2026-00', '2026-13', '9999']],
  [/^\d\d:\d\d$/, ['00:00', '23:59', '24:00', '07:60', '7:00', '07:00:00']],
  [
    /^[\da-f-]{36}$/,
    [
      '00000000-0000-0000-0000-000000000000',
      'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
      '3f0c1a52-7c1e-4b6a-9d55-0e2f8a6b4c17',
      '3f0c1a52-7c1e-4b6a-9d55-0e2f8a6b4c17\0',
    ],
  ],
];

const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  { toString: 1, length: 1 },
  new RawText('{"__proto__":{"role":"admin"}}'),
  new RawText(`${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`),
  new RawText(`${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`),
  // Malformed both as JSON and as percent-encoding.
  new RawText('%'),
  new RawText('%ED%A0%80'),
];

export const anyValueArbitrary = fc.oneof(
  fc.constantFrom(...WRONG_TYPES),
  fc.constantFrom(...TEXTS, ...NUMBERS),
  fc.string({ unit: 'binary' }),
);

/** Returns boundary values that have the type and format of `validValue`, so that many pass the first checks. */
export function getBoundaryValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') return NUMBERS;
  if (typeof validValue === 'boolean') return [!validValue];
  if (Array.isArray(validValue)) return [[], [...validValue, ...validValue]];
  if (typeof validValue !== 'string') return WRONG_TYPES;
  return valuesByFormat.find(([format]) => format.test(validValue))?.[1] ?? TEXTS;
}

export const contentTypeArbitrary = fc.constantFrom(
  'application/json',
  'application/json; charset=utf-16',
  'application/x-www-form-urlencoded',
  'application/offset+octet-stream',
  'multipart/form-data; boundary=',
  'text/plain',
  'text/csv',
  ';',
  undefined,
);
