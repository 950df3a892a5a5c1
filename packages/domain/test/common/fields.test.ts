import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  DateSchema,
  EmailSchema,
  NullableNameSchema,
  RequiredTextSchema,
  TimestampSchema,
} from '../../src/common/fields';

test.each(['2026-02-30', '2026-13-01', '0000-01-01', '12/05/2026'])('refuses the date %s', (date) => {
  expect(v.is(DateSchema, date)).toBe(false);
});

test('normalizes a timestamp to UTC', () => {
  expect(v.parse(TimestampSchema, '2026-05-12T09:41:09+02:00')).toBe('2026-05-12T07:41:09.000Z');
});

test.each(['1970-01-01T00:00:00+01:00', '2999-12-31T23:59:59-01:00'])(
  'refuses %s, whose UTC year is out of range',
  (timestamp) => {
    expect(v.is(TimestampSchema, timestamp)).toBe(false);
  },
);

test('ignores the case and outer spaces of an e-mail address', () => {
  expect(v.parse(EmailSchema, ' Erik@Example.COM ')).toBe('erik@example.com');
});

test('refuses a NUL character in text', () => {
  expect(v.is(RequiredTextSchema, 'a\0b')).toBe(false);
});

test('replaces a truncated emoji and keeps a complete one', () => {
  expect(v.parse(RequiredTextSchema, '👍 \uD83D')).toBe('👍 \uFFFD');
});

test.each([undefined, null, '', '  '])('stores the optional name %j as null', (name) => {
  expect(v.parse(v.object({ name: NullableNameSchema }), { name })).toEqual({ name: null });
});
