import type { Language } from '@groundworks/domain/common/fields';

const englishLabels = {
  workBook: 'Work book',
  date: 'Date',
  project: 'Project',
  customer: 'Customer',
  person: 'Person',
  asset: 'Machine or vehicle',
  hours: 'Hours',
  material: 'Material',
  quantity: 'Quantity',
  unit: 'Unit',
  total: 'Total',
  hoursByPerson: 'Hours by person',
  hoursByAsset: 'Hours by machine',
  materials: 'Materials',
  unspecifiedMaterial: 'Not specified',
  erasedUser: 'Deleted user',
  units: { t: 't', m3: 'm³', m: 'm', m2: 'm²', pcs: 'pcs', loads: 'loads' },
};

/** The words that the report and the export share. */
export const workBookLabels: Record<Language, typeof englishLabels> = {
  en: englishLabels,
  sv: {
    workBook: 'Arbetsbok',
    date: 'Datum',
    project: 'Projekt',
    customer: 'Beställare',
    person: 'Person',
    asset: 'Maskin eller fordon',
    hours: 'Timmar',
    material: 'Material',
    quantity: 'Mängd',
    unit: 'Enhet',
    total: 'Summa',
    hoursByPerson: 'Timmar per person',
    hoursByAsset: 'Timmar per maskin',
    materials: 'Material',
    unspecifiedMaterial: 'Ej angivet',
    erasedUser: 'Raderad användare',
    units: { t: 'ton', m3: 'm³', m: 'm', m2: 'm²', pcs: 'st', loads: 'lass' },
  },
};
