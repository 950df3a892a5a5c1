import type { Language } from '@groundworks/domain/common/fields';
import type { Deviation } from '@groundworks/domain/deviations/schemas';

interface PushTexts {
  photo: string;
  todayPlanChanged: string;
  noJobs: string;
  formatPlanSet(day: string): string;
  formatPlanChanged(day: string): string;
  formatOtherDays(days: string): string;
  formatNewDeviation(category: string, severity: string): string;
  categories: Record<Deviation['category'], string>;
  severities: Record<Deviation['severity'], string>;
  statusHeadings: Record<Deviation['status'], string>;
}

export const pushTexts: Record<Language, PushTexts> = {
  en: {
    photo: 'Photo',
    todayPlanChanged: "Today's plan has changed",
    noJobs: 'You have no work planned.',
    formatPlanSet: (day) => `Plan set for ${day}`,
    formatPlanChanged: (day) => `Plan changed for ${day}`,
    formatOtherDays: (days) => `Also changed: ${days}`,
    formatNewDeviation: (category, severity) => `New deviation: ${category}, ${severity} severity`,
    categories: { damage: 'damage', safety: 'safety', environment: 'environment', delay: 'delay', other: 'other' },
    severities: { low: 'low', medium: 'medium', high: 'high' },
    statusHeadings: {
      open: 'Your deviation was reopened',
      in_progress: 'Your deviation is in progress',
      closed: 'Your deviation was closed',
    },
  },
  sv: {
    photo: 'Foto',
    todayPlanChanged: 'Dagens planering har ändrats',
    noJobs: 'Du har inget jobb inplanerat.',
    formatPlanSet: (day) => `Planeringen för ${day} är klar`,
    formatPlanChanged: (day) => `Planeringen för ${day} har ändrats`,
    formatOtherDays: (days) => `Även ändrat: ${days}`,
    formatNewDeviation: (category, severity) => `Ny avvikelse: ${category}, ${severity} allvarlighetsgrad`,
    categories: { damage: 'skada', safety: 'säkerhet', environment: 'miljö', delay: 'försening', other: 'övrigt' },
    severities: { low: 'låg', medium: 'medelhög', high: 'hög' },
    statusHeadings: {
      open: 'Din avvikelse har öppnats igen',
      in_progress: 'Arbetet med din avvikelse pågår',
      closed: 'Din avvikelse är avslutad',
    },
  },
};
