import { getLocales } from 'expo-localization';
import { getDeviceLanguage } from '../../src/adapters/getDeviceLanguage';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['pl', 'sv', 'en'], 'sv'],
  [['en', 'sv'], 'en'],
  [['pl', null], 'en'],
])('the preferred languages %j give %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});
