import type { Asset } from '../assets/schemas';
import type { ChecklistTemplate } from './schemas';

export function findChecklistTemplate(asset: Asset, templates: ChecklistTemplate[]): ChecklistTemplate | undefined {
  if (asset.checklist_id !== null) return templates.find((template) => template.id === asset.checklist_id);
  return templates.find((template) => template.is_default && template.asset_kind === asset.kind);
}
