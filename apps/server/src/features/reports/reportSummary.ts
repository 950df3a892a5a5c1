import type { ReportSummary } from '@groundworks/domain/reports/schemas';
import { HttpError } from '../../http/HttpError';
import type { Report } from './queryReport';

// More photos than this would be too small to read within the size of an e-mail.
const MAX_REPORT_PHOTO_COUNT = 620;

export function getPhotoIds(report: Report): string[] {
  return [...new Set(report.days.flatMap((day) => day.entries).flatMap((entry) => entry.photo_ids))];
}

export function summarizeReport(report: Report): ReportSummary {
  const { days, issueDate } = report;
  return {
    diary_entry_count: days.flatMap((day) => day.entries).length,
    work_line_count: days.flatMap((day) => day.lines).length,
    photo_count: getPhotoIds(report).length,
    dates_without_diary: days
      .filter(({ date, jobs, entries }) => date <= issueDate && jobs.length > 0 && entries.length === 0)
      .map((day) => day.date),
  };
}

export function assertPhotoCount(report: Report): void {
  const photoCount = getPhotoIds(report).length;
  if (photoCount > MAX_REPORT_PHOTO_COUNT) {
    const message = `report must have at most ${MAX_REPORT_PHOTO_COUNT} photos, the period has ${photoCount}`;
    throw new HttpError(422, 'report_too_large', message);
  }
}
