import { getMaterialKey } from './getWorkTotals';
import type { QuantityUnit, WorkLine } from './schemas';

const MAX_SUGGESTION_COUNT = 6;

export interface MaterialSuggestion {
  material: string;
  quantity_unit: QuantityUnit | null;
}

/** Takes lines newest first, and returns each material that completes `typedText` once, with its latest unit. */
export function getMaterialSuggestions(lines: WorkLine[], typedText: string): MaterialSuggestion[] {
  const typedKey = getMaterialKey(typedText);
  const suggestionsByKey = new Map<string, MaterialSuggestion>();
  for (const { material, quantity_unit } of lines) {
    const key = getMaterialKey(material);
    const isCompletion = material !== null && key !== typedKey && key.includes(typedKey);
    if (isCompletion && !suggestionsByKey.has(key)) suggestionsByKey.set(key, { material, quantity_unit });
  }
  return [...suggestionsByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
