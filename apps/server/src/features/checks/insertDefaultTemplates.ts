import { randomUUID } from 'node:crypto';
import type { AssetKind } from '@groundworks/domain/assets/schemas';
import type { Language } from '@groundworks/domain/common/fields';
import type { TenantScope } from '../../database/transactions';

const labelsByItemId = {
  fluids: { en: 'Engine oil and coolant', sv: 'Motorolja och kylvätska' },
  hydraulics: { en: 'Hydraulic hoses and leaks', sv: 'Hydraulslangar och läckage' },
  quick_coupler: { en: 'Quick coupler locks', sv: 'Redskapsfästet låser' },
  bucket: { en: 'Bucket, teeth and pins', sv: 'Skopa, tänder och bultar' },
  undercarriage: { en: 'Tracks or tyres, and undercarriage', sv: 'Band eller däck samt undervagn' },
  greasing: { en: 'Greasing done', sv: 'Smörjning utförd' },
  tyres: { en: 'Tyres and wheel nuts', sv: 'Däck och hjulmuttrar' },
  brakes: { en: 'Service brake and parking brake', sv: 'Färdbroms och parkeringsbroms' },
  articulation: { en: 'Steering and centre joint', sv: 'Styrning och midjeled' },
  lights: { en: 'Lights and reversing alarm', sv: 'Belysning och backlarm' },
  visibility: { en: 'Windows, mirrors and camera', sv: 'Rutor, speglar och kamera' },
  tipper: { en: 'Tipper body, tailgate and locks', sv: 'Tippflak, bakläm och låsningar' },
  load_securing: { en: 'Load securing and trailer coupling', sv: 'Lastsäkring och släpvagnskoppling' },
  safety_equipment: { en: 'Seat belt, extinguisher and first aid kit', sv: 'Bälte, brandsläckare och förbandslåda' },
};

interface DefaultTemplate {
  names: Record<Language, string>;
  asset_kind: AssetKind;
  is_default: boolean;
  itemIds: (keyof typeof labelsByItemId)[];
}

const defaultTemplates: DefaultTemplate[] = [
  {
    names: { en: 'Excavator', sv: 'Grävmaskin' },
    asset_kind: 'machine',
    is_default: true,
    itemIds: [
      'fluids',
      'hydraulics',
      'quick_coupler',
      'lights',
      'bucket',
      'undercarriage',
      'greasing',
      'visibility',
      'safety_equipment',
    ],
  },
  {
    names: { en: 'Wheel loader', sv: 'Hjullastare' },
    asset_kind: 'machine',
    is_default: false,
    itemIds: [
      'fluids',
      'hydraulics',
      'quick_coupler',
      'tyres',
      'brakes',
      'articulation',
      'greasing',
      'lights',
      'visibility',
      'safety_equipment',
    ],
  },
  {
    names: { en: 'Truck', sv: 'Lastbil' },
    asset_kind: 'vehicle',
    is_default: true,
    itemIds: ['fluids', 'tyres', 'brakes', 'lights', 'visibility', 'tipper', 'load_securing', 'safety_equipment'],
  },
];

export async function insertDefaultTemplates(scope: TenantScope, language: Language): Promise<void> {
  const rows = defaultTemplates.map(({ names, asset_kind, is_default, itemIds }) => ({
    id: randomUUID(),
    company_id: scope.companyId,
    name: names[language],
    asset_kind,
    is_default,
    items: JSON.stringify(itemIds.map((id) => ({ id, label: labelsByItemId[id] }))),
    updated_at: scope.now.toISOString(),
  }));
  await scope.transaction.insertInto('checklist_templates').values(rows).execute();
}
