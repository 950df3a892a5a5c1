import type { Asset } from '../assets/schemas';

export function isCheckRequired(asset: Asset): boolean {
  return asset.kind === 'machine' || asset.checklist_id !== null;
}
