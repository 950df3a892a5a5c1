import type { Language } from '@groundworks/domain/common/fields';
import { i18n } from '@lingui/core';
import { messages as en } from './locales/en';
import { messages as sv } from './locales/sv';

const catalogs = { en, sv };

export function activateLanguage(language: Language): void {
  if (i18n.locale !== language) i18n.loadAndActivate({ locale: language, messages: catalogs[language] });
}
