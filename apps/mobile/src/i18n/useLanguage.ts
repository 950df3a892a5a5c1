import { type Language, LanguageSchema } from '@groundworks/domain/common/fields';
import { useLingui } from '@lingui/react';
import * as v from 'valibot';

export function useLanguage(): Language {
  return v.parse(LanguageSchema, useLingui().i18n.locale);
}
