import type { Content } from 'pdfmake/interfaces';
import type { ServerContext } from '../../ServerContext';
import { createDayContent } from './createDayContent';
import { createSummaryContent } from './createSummaryContent';
import { loadReportPhotos } from './loadReportPhotos';
import type { Report } from './queryReport';
import { formatPeriod } from './reportFormats';
import { reportLabels } from './reportLabels';
import { assertPhotoCount } from './reportSummary';

export async function renderReport(context: ServerContext, report: Report): Promise<Buffer> {
  assertPhotoCount(report);
  const labels = reportLabels[report.language];
  const images = await loadReportPhotos(context, report);
  const days = report.days.filter(({ lines, entries }) => lines.length > 0 || entries.length > 0);
  const hasWeather = days.some(({ entries }) => entries.some((entry) => entry.weather !== ''));

  const content: Content[] = [createSummaryContent(report, days)];
  if (days.length === 0) content.push({ text: labels.emptyPeriod, marginTop: 18 });
  if (hasWeather) content.push({ text: labels.weatherCredit, style: 'caption', marginTop: 4 });
  content.push(...days.map((day) => createDayContent(report, day, images)));

  return context.pdfRenderer.renderPdf({
    title: `${labels.title}: ${report.project.name}`,
    language: report.language,
    footerText: [report.company.name, report.project.name, formatPeriod(report)].join(' · '),
    content,
    images,
  });
}
