import type { QuantityUnit } from '@groundworks/domain/work-book/schemas';
import { demoProjects, demoUsers } from './demoRecords';

interface DemoSite {
  projectId: string;
  author: typeof demoUsers.erik;
  driverId: string;
  /** Repeated in order over the past work days. */
  days: { text: string; photoCount: number; material: string; quantity: number; quantity_unit: QuantityUnit }[];
}

export const demoWeatherTexts = [
  'Mulet, 4 °C, 3 m/s',
  'Regn, 6 °C, 7 m/s',
  'Klart, 2 °C, 2 m/s',
  'Halvklart, 5 °C, 4 m/s',
];

export const demoSites: DemoSite[] = [
  {
    projectId: demoProjects.sewer.id,
    author: demoUsers.erik,
    driverId: demoUsers.omar.id,
    days: [
      {
        text: 'Schakt från brunn 2 mot brunn 3, djup 2,4 m. Handschakt vid elkabeln i sektion 0/085.',
        photoCount: 2,
        material: 'Makadam 8/16',
        quantity: 28.5,
        quantity_unit: 't',
      },
      {
        text: 'Lagt 24 m spillvattenledning. Länshållning hela dagen på grund av regnet.',
        photoCount: 0,
        material: 'PP-rör 200 mm',
        quantity: 24,
        quantity_unit: 'm',
      },
      {
        text: 'Berg påträffat vid sektion 0/120, cirka 6 m³. Beställaren var på plats kl. 13 och godkände spräckning som ÄTA-arbete.',
        photoCount: 3,
        material: 'Makadam 8/16',
        quantity: 14.2,
        quantity_unit: 't',
      },
      {
        text: 'Brunn 3 och 4 satta och inmätta. Kringfyllning och packning klar fram till brunn 4.',
        photoCount: 1,
        material: 'Tillsynsbrunn 400 mm',
        quantity: 2,
        quantity_unit: 'pcs',
      },
    ],
  },
  {
    projectId: demoProjects.schoolYard.id,
    author: demoUsers.jonas,
    driverId: demoUsers.lina.id,
    days: [
      {
        text: 'Rivit asfalt på norra gården. Inga transporter under rasterna.',
        photoCount: 1,
        material: 'Geotextil N2',
        quantity: 180,
        quantity_unit: 'm2',
      },
      {
        text: 'Lagt ut och packat bärlager vid bollplanen.',
        photoCount: 0,
        material: 'Bärlager 0/32',
        quantity: 62.4,
        quantity_unit: 't',
      },
    ],
  },
];
