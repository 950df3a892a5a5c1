import { getWorkTotals, sumHours } from '@groundworks/domain/work-book/getWorkTotals';
import type { HoursTotal, WorkTotals } from '@groundworks/domain/work-book/schemas';
import type { Content } from 'pdfmake/interfaces';
import { formatDocumentDate, formatDocumentHours, formatDocumentNumber } from '../../documents/documentFormats';
import { createPdfFields, createPdfLetterhead, createPdfTable } from '../../documents/pdfContent';
import { pdfColors } from '../../documents/pdfStyles';
import type { Report, ReportDay } from './queryReport';
import { formatPeriod, formatQuantity } from './reportFormats';
import { reportLabels } from './reportLabels';

function createHeading(report: Report): Content {
  const { company, project, language } = report;
  const labels = reportLabels[language];
  return [
    createPdfLetterhead(company.name, labels.title),
    { text: project.name, style: 'title' },
    { text: formatPeriod(report), style: 'muted', fontSize: 13, marginBottom: 6 },
    createPdfFields([
      { label: labels.customer, value: project.customer_name },
      { label: labels.site, value: project.site_address },
      { label: labels.issuer, value: report.getUserName(report.sender.id) },
      { label: labels.issueDate, value: formatDocumentDate(report.issueDate, 'd MMMM yyyy', language) },
    ]),
  ];
}

function createKeyFigures({ language }: Report, days: ReportDay[], totals: WorkTotals): Content {
  const labels = reportLabels[language];
  const figures = [
    { label: labels.reportedDays, value: days.length },
    { label: labels.workHours, value: totals.hours },
    { label: labels.assetHours, value: sumHours(totals.assets) },
    { label: labels.diaryEntries, value: days.flatMap((day) => day.entries).length },
  ];
  const cells = figures.map(({ label, value }) => ({
    fillColor: pdfColors.surface,
    margin: 8,
    stack: [
      { text: formatDocumentNumber(value, language), fontSize: 18, bold: true },
      { text: label, style: 'caption' },
    ],
  }));
  return { marginTop: 18, layout: 'noBorders', table: { widths: cells.map(() => '*'), body: [cells] } };
}

function createTotalTables({ language, getUserName, getAssetName }: Report, totals: WorkTotals): Content {
  const labels = reportLabels[language];

  function createHoursTable(header: string, rows: HoursTotal[], getName: (id: string) => string): Content {
    return createPdfTable(
      [
        { header, weight: 4 },
        { header: labels.hours, weight: 1, isNumeric: true },
      ],
      rows.map(({ id, hours }) => [getName(id), formatDocumentHours(hours, language)]),
      [labels.total, formatDocumentHours(sumHours(rows), language)],
    );
  }

  const materialTable = createPdfTable(
    [
      { header: labels.material, weight: 4 },
      { header: labels.quantity, weight: 1, isNumeric: true },
    ],
    totals.materials.map((total) => [total.material ?? labels.unspecifiedMaterial, formatQuantity(total, language)]),
  );

  const tables: Content[] = [];
  if (totals.users.length > 0) tables.push(createHoursTable(labels.person, totals.users, getUserName));
  if (totals.assets.length > 0) tables.push(createHoursTable(labels.asset, totals.assets, getAssetName));
  if (totals.materials.length > 0) tables.push(materialTable);
  if (tables.length === 0) return [];
  return [
    { text: labels.periodTotals, style: 'heading' },
    ...tables.map((table) => ({ stack: [table], marginBottom: 12 })),
  ];
}

/** Returns the start of the report: who, where and when, then the totals of `days`. */
export function createSummaryContent(report: Report, days: ReportDay[]): Content {
  const totals = getWorkTotals(days.flatMap((day) => day.lines));
  return [createHeading(report), createKeyFigures(report, days, totals), createTotalTables(report, totals)];
}
