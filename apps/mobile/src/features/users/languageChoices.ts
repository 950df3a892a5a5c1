import type { Language } from '@groundworks/domain/common/fields';
import type { Choice } from '../../ui/forms/ChoiceField';

/** Each language is named in itself, so that a user finds theirs whatever is active. */
export const languageChoices: Choice<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'sv', label: 'Svenska' },
];
