import Big from 'big.js';
import type { HoursTotal, MaterialTotal, WorkLine, WorkTotals } from './schemas';

type WorkAmounts = Pick<WorkLine, 'user_id' | 'asset_id' | 'hours' | 'material' | 'quantity' | 'quantity_unit'>;

export function addDecimals(first: number, second: number): number {
  return new Big(first).plus(second).toNumber();
}

export function sumHours(lines: readonly { hours: number }[]): number {
  return lines.reduce((sum, line) => addDecimals(sum, line.hours), 0);
}

export function sumLoads(lines: readonly WorkAmounts[]): number {
  const loadLines = lines.filter((line) => line.quantity_unit === 'loads');
  return loadLines.reduce((sum, line) => addDecimals(sum, line.quantity ?? 0), 0);
}

function sumHoursBy(lines: WorkAmounts[], field: 'user_id' | 'asset_id'): HoursTotal[] {
  const hoursById = new Map<string, number>();
  for (const line of lines) {
    const id = line[field];
    if (id !== null && line.hours > 0) hoursById.set(id, addDecimals(hoursById.get(id) ?? 0, line.hours));
  }
  return [...hoursById].map(([id, hours]) => ({ id, hours })).sort((first, second) => second.hours - first.hours);
}

/** Spellings that differ only in case or spacing are one material. */
export function getMaterialKey(material: string | null): string {
  return (material ?? '').trim().toLowerCase().replace(/\s+/g, ' ');
}

function sumMaterials(lines: WorkAmounts[]): MaterialTotal[] {
  const totalsByKey = new Map<string, MaterialTotal>();
  for (const { material, quantity, quantity_unit } of lines) {
    if (quantity === null) continue;
    const key = `${getMaterialKey(material)}\n${quantity_unit ?? ''}`;
    const total = totalsByKey.get(key) ?? { material, quantity: 0, quantity_unit };
    totalsByKey.set(key, { ...total, quantity: addDecimals(total.quantity, quantity) });
  }
  return [...totalsByKey].sort(([first], [second]) => first.localeCompare(second, 'sv')).map(([, total]) => total);
}

/** Sums in exact decimals. People and machines are in descending order of hours, and materials by name. */
export function getWorkTotals(lines: WorkAmounts[]): WorkTotals {
  return {
    hours: sumHours(lines),
    users: sumHoursBy(lines, 'user_id'),
    assets: sumHoursBy(lines, 'asset_id'),
    materials: sumMaterials(lines),
  };
}
