import { importColumns } from '@groundworks/domain/imports/importColumns';
import type { ImportKind } from '@groundworks/domain/imports/schemas';
import { useLanguage } from '../../i18n/useLanguage';

interface ColumnTexts {
  getColumnName: (field: string) => string;
  /** The values that the column accepts, or an empty string when it is free text. */
  getChoiceList: (field: string) => string;
}

/** These texts come from the spellings that the server accepts, not from the catalogs, so that the two cannot differ. */
export function useColumnTexts(kind: ImportKind): ColumnTexts {
  const language = useLanguage();
  const columns = importColumns[kind];
  return {
    getColumnName: (field) => columns[field]?.[language][0] ?? field,
    getChoiceList: (field) => (columns[field]?.choices ?? []).map((choice) => choice[language][0]).join(', '),
  };
}
