import { createHash } from 'node:crypto';
import type { Role } from '@groundworks/domain/users/schemas';
import { demoEmails } from './demoAccounts';

/** Derives a UUID from `key`, so that every start finds the same demo records. */
export function getDemoId(key: string): string {
  const hex = createHash('sha256').update(key).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export interface DemoUser {
  id: string;
  name: string;
  email: string;
  role: Role;
}

function defineUser(name: string, email: string, role: Role): DemoUser {
  return { id: getDemoId(email), name, email, role };
}

export const demoUsers = {
  karin: defineUser('Karin Sjöberg', demoEmails.foreman, 'foreman'),
  erik: defineUser('Erik Lindqvist', demoEmails.operator, 'operator'),
  omar: defineUser('Omar Haddad', 'omar@bergsmark.example', 'operator'),
  lina: defineUser('Lina Åkesson', 'lina@bergsmark.example', 'operator'),
  jonas: defineUser('Jonas Holm', 'jonas@bergsmark.example', 'operator'),
  lukasz: defineUser('Łukasz Nowak', 'lukasz@bergsmark.example', 'operator'),
  asa: defineUser('Åsa Öberg', 'asa@bergsmark.example', 'operator'),
};

export const demoAssets = {
  excavator: { id: getDemoId('excavator'), kind: 'machine', name: 'Grävmaskin 22 t', tracker_id: 'TRK-4401' },
  miniExcavator: { id: getDemoId('miniExcavator'), kind: 'machine', name: 'Minigrävare 5 t', tracker_id: 'TRK-4402' },
  loader: { id: getDemoId('loader'), kind: 'machine', name: 'Hjullastare 1', tracker_id: 'TRK-4403' },
  truck: { id: getDemoId('truck'), kind: 'vehicle', name: 'Lastbil 2', reg_no: 'MLB 482', tracker_id: 'TRK-4411' },
  secondTruck: {
    id: getDemoId('secondTruck'),
    kind: 'vehicle',
    name: 'Lastbil 3',
    reg_no: 'MLB 19C',
    tracker_id: 'TRK-4412',
  },
  van: {
    id: getDemoId('van'),
    kind: 'vehicle',
    name: 'Bil 4',
    reg_no: 'MLB 735',
    tracker_id: 'TRK-4413',
    default_driver_id: demoUsers.erik.id,
  },
};

export const demoProjects = {
  sewer: {
    id: getDemoId('sewer'),
    name: 'Storängen VA, etapp 2',
    customer_name: 'Storängens Vatten AB',
    customer_email: 'projekt@storangensvatten.example',
    site_address: 'Ängsvägen 14, Huddinge',
    lat: 59.2329,
    lon: 17.9942,
    foreman_id: demoUsers.karin.id,
  },
  schoolYard: {
    id: getDemoId('schoolYard'),
    name: 'Norrby skolgård',
    customer_name: 'Norrby Skolfastigheter',
    customer_email: 'bygg@norrbyskola.example',
    site_address: 'Skolvägen 3, Haninge',
    lat: 59.1936,
    lon: 18.1547,
    foreman_id: demoUsers.karin.id,
  },
  drainage: {
    id: getDemoId('drainage'),
    name: 'Dränering Brf Tallbacken',
    customer_name: 'Brf Tallbacken',
    customer_email: 'styrelsen@tallbacken.example',
    site_address: 'Tallvägen 8, Tullinge',
    lat: 59.2052,
    lon: 17.9031,
    foreman_id: demoUsers.karin.id,
  },
};
