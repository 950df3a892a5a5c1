import type { Asset } from '../assets/schemas';
import type { Language } from '../common/fields';
import { createFileName } from '../documents/files';

const titles: Record<Language, string> = { en: 'Drivers log', sv: 'Körjournal' };

export function getLogFileName(
  { vehicle, period, language }: { vehicle: Asset | undefined; period: string; language: Language },
  extension: 'pdf' | 'xlsx',
): string {
  return createFileName([titles[language], vehicle?.reg_no ?? vehicle?.name ?? '', period], extension);
}
