import { getMaterialKey } from './getWorkTotals';
import type { QuantityUnit, WorkLine } from './schemas';

const MAX_SUGGESTION_COUNT = 8;

export interface MaterialSuggestion {
  material: string;
  quantity_unit: QuantityUnit | null;
}

/**
 * Takes lines newest first, and returns the materials that contain `typedText`, each with its latest unit.
 * When `typedText` already names a material, it returns the others, so that changing material takes one tap.
 */
export function getMaterialSuggestions(lines: WorkLine[], typedText: string): MaterialSuggestion[] {
  const suggestionsByKey = new Map<string, MaterialSuggestion>();
  for (const { material, quantity_unit } of lines) {
    const key = getMaterialKey(material);
    if (material !== null && !suggestionsByKey.has(key)) suggestionsByKey.set(key, { material, quantity_unit });
  }

  const typedKey = getMaterialKey(typedText);
  return [...suggestionsByKey]
    .filter(([key]) => (suggestionsByKey.has(typedKey) ? key !== typedKey : key.includes(typedKey)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, suggestion]) => suggestion);
}
