import { expect, test } from 'vitest';
import { assertPhotoCount } from '../../src/features/reports/reportSummary';

function createReport(photoCount: number) {
  return { days: [{ entries: [{ photo_ids: Array.from({ length: photoCount }, (_, index) => `photo-${index}`) }] }] };
}

test('accepts a report of 620 photos', () => {
  expect(() => assertPhotoCount(createReport(620))).not.toThrow();
});

test('refuses a report of 621 photos', () => {
  expect(() => assertPhotoCount(createReport(621))).toThrow(expect.objectContaining({ code: 'report_too_large' }));
});
