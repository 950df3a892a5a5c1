import { type Language, LanguageSchema } from '@groundworks/domain/common/fields';
import { useLingui } from '@lingui/react';
import * as v from 'valibot';

/** Returns the key of a checklist item's `label` that matches the app's language. */
export function useLabelLanguage(): Language {
  return v.parse(LanguageSchema, useLingui().i18n.locale);
}
