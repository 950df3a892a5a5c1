import type { Asset } from './schemas';

/** An inspection is valid through its due date. */
export function isInspectionOverdue(asset: Pick<Asset, 'inspection_due_date'>, date: string): boolean {
  return asset.inspection_due_date !== null && asset.inspection_due_date < date;
}
