import { expect, test } from 'vitest';
import { findChecklistTemplate } from '../../src/checks/findChecklistTemplate';

const templates = [
  { id: 'truck', asset_kind: 'vehicle', is_default: false },
  { id: 'default-machine', asset_kind: 'machine', is_default: true },
  { id: 'default-vehicle', asset_kind: 'vehicle', is_default: true },
];

test('gives an asset without checklist_id the default template of its kind', () => {
  expect(findChecklistTemplate({ kind: 'vehicle', checklist_id: null }, templates).id).toBe('default-vehicle');
});
