import { createFileName } from '../documents/files';
import type { Period } from './periods';

export function getReportFileName(projectName: string, { from, to }: Period): string {
  return createFileName([projectName, from, to], 'pdf');
}
