import type { Language } from '../common/fields';
import type { ImportKind } from './schemas';

/** The spellings that a file may use. The first of each language is the one that the app shows. */
export type Spellings = Record<Language, [string, ...string[]]>;

export interface ImportChoice<Value> extends Spellings {
  value: Value;
}

export interface ImportColumn extends Spellings {
  /** A new record needs a value in this column. */
  isRequired?: boolean;
  choices?: ImportChoice<unknown>[];
}

export const roleChoices: ImportChoice<'operator' | 'foreman' | 'admin'>[] = [
  {
    value: 'operator',
    en: ['Operator', 'Driver', 'Worker'],
    sv: ['Maskinförare', 'Förare', 'Chaufför', 'Maskinist', 'Anläggare', 'Yrkesarbetare'],
  },
  {
    value: 'foreman',
    en: ['Foreman', 'Planner', 'Supervisor'],
    sv: ['Arbetsledare', 'Förman', 'Planerare', 'Platschef'],
  },
  { value: 'admin', en: ['Admin', 'Administrator'], sv: ['Administratör'] },
];

export const languageChoices: ImportChoice<Language>[] = [
  { value: 'en', en: ['English', 'en'], sv: ['Engelska'] },
  { value: 'sv', en: ['Swedish', 'sv'], sv: ['Svenska'] },
];

export const activeChoices: ImportChoice<boolean>[] = [
  { value: true, en: ['Yes', 'Y', 'True', 'Active', '1'], sv: ['Ja', 'J', 'Sant', 'Aktiv'] },
  { value: false, en: ['No', 'N', 'False', 'Inactive', '0'], sv: ['Nej', 'Falskt', 'Inaktiv'] },
];

export const assetKindChoices: ImportChoice<'machine' | 'vehicle'>[] = [
  {
    value: 'machine',
    en: ['Machine', 'Excavator', 'Wheel loader', 'Loader', 'Dumper', 'Roller'],
    sv: ['Maskin', 'Grävmaskin', 'Grävare', 'Hjullastare', 'Vält'],
  },
  {
    value: 'vehicle',
    en: ['Vehicle', 'Truck', 'Van', 'Car', 'Pickup'],
    sv: ['Fordon', 'Lastbil', 'Skåpbil', 'Bil', 'Personbil', 'Servicebil'],
  },
];

export const projectStatusChoices: ImportChoice<'active' | 'closed'>[] = [
  { value: 'active', en: ['Active', 'Open', 'Ongoing'], sv: ['Aktivt', 'Aktiv', 'Pågående', 'Pågår', 'Öppet'] },
  {
    value: 'closed',
    en: ['Closed', 'Finished', 'Completed'],
    sv: ['Avslutat', 'Avslutad', 'Stängt', 'Stängd', 'Klart'],
  },
];

const activeColumn: ImportColumn = { en: ['Active'], sv: ['Aktiv'], choices: activeChoices };

/** By field. A file may also use the field's own name as the header. */
export const importColumns: Record<ImportKind, Record<string, ImportColumn>> = {
  users: {
    name: { en: ['Name', 'Full name'], sv: ['Namn', 'Fullständigt namn'], isRequired: true },
    email: {
      en: ['E-mail', 'E-mail address', 'Mail'],
      sv: ['E-post', 'E-postadress', 'Mejl', 'Mejladress', 'Mailadress'],
      isRequired: true,
    },
    role: { en: ['Role'], sv: ['Roll', 'Behörighet'], choices: roleChoices },
    language: { en: ['Language'], sv: ['Språk'], choices: languageChoices },
    is_active: activeColumn,
    first_name: { en: ['First name'], sv: ['Förnamn'] },
    last_name: { en: ['Last name', 'Surname'], sv: ['Efternamn'] },
  },
  assets: {
    name: { en: ['Name'], sv: ['Namn', 'Benämning', 'Beteckning'], isRequired: true },
    kind: { en: ['Type'], sv: ['Typ', 'Slag'], isRequired: true, choices: assetKindChoices },
    reg_no: {
      en: ['Registration', 'Registration number', 'Reg number', 'Licence plate', 'License plate'],
      sv: ['Regnr', 'Regnummer', 'Registreringsnummer', 'Registreringsnr'],
    },
    tracker_id: {
      en: ['Tracker ID', 'Tracker', 'IMEI'],
      sv: ['Spårar-ID', 'Spårare', 'Spårsändare', 'Sändar-ID', 'GPS-ID'],
    },
    inspection_due_date: {
      en: ['Inspection due', 'Inspection', 'Next inspection'],
      sv: ['Besiktigas senast', 'Besiktning', 'Besiktning senast', 'Nästa besiktning', 'Besiktningsdatum'],
    },
    default_driver_id: {
      en: ['Driver', 'Default driver', 'Usual driver'],
      sv: ['Förare', 'Ordinarie förare', 'Standardförare'],
    },
    checklist_id: { en: ['Checklist'], sv: ['Checklista'] },
    is_active: activeColumn,
  },
  projects: {
    name: { en: ['Name', 'Project', 'Project name'], sv: ['Namn', 'Projekt', 'Projektnamn'], isRequired: true },
    customer_name: { en: ['Customer', 'Client'], sv: ['Beställare', 'Kund', 'Kundnamn'] },
    customer_email: {
      en: ['Customer e-mail', "Customer's e-mail", 'Client e-mail', 'E-mail'],
      sv: ['Beställarens e-post', 'Beställare e-post', 'E-post beställare', 'Kundens e-post', 'Kund e-post', 'E-post'],
    },
    site_address: {
      en: ['Address', 'Site'],
      sv: ['Adress', 'Arbetsplats', 'Arbetsplatsadress', 'Arbetsplatsens adress'],
    },
    foreman_id: { en: ['Foreman'], sv: ['Arbetsledare'] },
    status: { en: ['Status'], sv: ['Status'], choices: projectStatusChoices },
    lat: { en: ['Latitude'], sv: ['Latitud'] },
    lon: { en: ['Longitude', 'Long', 'Lng'], sv: ['Longitud'] },
    radius_m: { en: ['Radius'], sv: ['Radie', 'Radie m'] },
    utility_locate_reference: {
      en: ['Utility marking', 'Utility marking reference'],
      sv: ['Ledningsanvisning', 'Ledningskollen', 'Ledningskollen ärende'],
    },
    utility_locate_expiry_date: {
      en: ['Marking valid until', 'Utility marking valid until', 'Utility marking expiry'],
      sv: ['Anvisning giltig till', 'Ledningsanvisning giltig till', 'Giltig till', 'Giltig t.o.m.'],
    },
  },
};
