import type { Language } from '@groundworks/domain/common/fields';
import { getLocales } from 'expo-localization';

export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'sv' || code === 'en') ?? 'en';
}
