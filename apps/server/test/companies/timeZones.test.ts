import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CompanyInputSchema } from '../../src/features/companies/createCompany';

test.each(['Europe/Oslo', 'Europe/Kyiv', 'Asia/Kolkata', 'UTC'])('accepts the time zone %s', (timeZone) => {
  expect(v.is(CompanyInputSchema.entries.time_zone, timeZone)).toBe(true);
});

test.each(['Europe/Huddinge', '+01:00', 'PST', ''])('refuses the time zone %j', (timeZone) => {
  expect(v.is(CompanyInputSchema.entries.time_zone, timeZone)).toBe(false);
});
