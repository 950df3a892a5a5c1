import { LanguageSchema } from '@groundworks/domain/common/fields';
import { messages } from '../../src/i18n/locales/en';
import { PluralRules } from '../../src/i18n/PluralRules';

const COUNTS = [-1, 0, 0.5, 1, 1.5, 2, 3, 5, 11, 21, 101, 1_000_000];

test.each(LanguageSchema.options)("selects the categories that Node's Intl selects for %s", (language) => {
  const expectedCategories = COUNTS.map((count) => new Intl.PluralRules(language).select(count));

  expect(COUNTS.map((count) => new PluralRules().select(count))).toEqual(expectedCategories);
});

test('no message needs ordinal rules', () => {
  expect(JSON.stringify(messages)).not.toContain('selectordinal');
});
