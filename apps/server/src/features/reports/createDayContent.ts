import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import { sumHours } from '@groundworks/domain/work-book/getWorkTotals';
import type { Column, Content } from 'pdfmake/interfaces';
import { formatDocumentDate, formatDocumentHours } from '../../documents/documentFormats';
import { createPdfTable } from '../../documents/pdfContent';
import { pdfColors } from '../../documents/pdfStyles';
import type { Report, ReportDay } from './queryReport';
import { formatQuantity } from './reportFormats';
import { reportLabels } from './reportLabels';

const LABEL_WIDTH = 96;
const TEXT_WIDTH = 399;
const PHOTOS_PER_ROW = 3;
const PHOTO_SIZE = 165;
const PHOTO_GAP = 6;
// A longer table starts where it is, instead of leaving much of a page empty.
const MAX_UNBROKEN_LINE_COUNT = 14;

function compareNames(first: string, second: string): number {
  return first.localeCompare(second, 'sv');
}

function createLabelledText(label: string, text: Content): Content {
  return {
    margin: [6, 5, 0, 0],
    columns: [
      { text: label, style: 'muted', width: LABEL_WIDTH },
      { stack: [text], width: TEXT_WIDTH },
    ],
  };
}

function createDateBar({ language }: Report, date: string): Content {
  const dateText = formatDocumentDate(date, 'EEEE d MMMM yyyy', language);
  const weekText = `${reportLabels[language].week} ${formatDocumentDate(date, 'I', language)}`;
  const heading = dateText.charAt(0).toUpperCase() + dateText.slice(1);
  return {
    layout: 'rows',
    color: 'white',
    fillColor: pdfColors.text,
    table: {
      widths: ['*'],
      body: [
        [
          {
            columns: [
              { text: heading, bold: true, fontSize: 11 },
              { text: weekText, alignment: 'right', marginTop: 1 },
            ],
          },
        ],
      ],
    },
  };
}

function createWeatherRow({ language }: Report, { entries }: ReportDay): Content {
  const texts = [...new Set(entries.map((entry) => entry.weather))].filter((text) => text !== '');
  return texts.length > 0 ? createLabelledText(reportLabels[language].weather, texts.join('; ')) : [];
}

/** Counts those who reported work, whom the table names. A day without work lines names the planned crew. */
function createWorkforceRow({ language, getUserName }: Report, { jobs, lines }: ReportDay): Content {
  const labels = reportLabels[language];
  const userCount = new Set(lines.map((line) => line.user_id)).size;
  if (userCount > 0) {
    return createLabelledText(labels.workforce, userCount === 1 ? labels.onePerson : `${userCount} ${labels.people}`);
  }

  const names = [...new Set(jobs.map((job) => job.user_id))].map(getUserName).sort(compareNames);
  return names.length > 0 ? createLabelledText(labels.plannedWorkforce, names.join(', ')) : [];
}

function createLineTable({ language, getUserName, getAssetName }: Report, { lines }: ReportDay): Content {
  if (lines.length === 0) return [];
  const labels = reportLabels[language];
  const columns = [
    { header: labels.person, weight: 27 },
    { header: labels.asset, weight: 26 },
    { header: labels.material, weight: 24 },
    { header: labels.quantity, weight: 13, isNumeric: true },
    { header: labels.hours, weight: 10, isNumeric: true },
  ];
  const rows = lines
    .toSorted((first, second) => compareNames(getUserName(first.user_id), getUserName(second.user_id)))
    .map((line) => [
      getUserName(line.user_id),
      getAssetName(line.asset_id),
      line.material ?? '',
      formatQuantity(line, language),
      line.hours > 0 ? formatDocumentHours(line.hours, language) : '',
    ]);
  const totalRow = [labels.total, '', '', '', formatDocumentHours(sumHours(lines), language)];
  return { ...createPdfTable(columns, rows, totalRow), marginTop: 7 };
}

function createEntryContent(report: Report, entry: DiaryEntry, images: Record<string, string>): Content {
  const labels = reportLabels[report.language];
  const signature = `${report.getUserName(entry.author_id)}, ${formatDocumentDate(entry.date, 'd MMMM', report.language)}`;
  const photos = entry.photo_ids.map((id): Column => ({
    width: PHOTO_SIZE,
    stack: [
      id in images ? { image: id, fit: [PHOTO_SIZE, PHOTO_SIZE] } : { text: labels.unreadablePhoto, style: 'caption' },
    ],
  }));

  const content = [createLabelledText(labels.diary, [entry.text, { text: signature, style: 'caption', marginTop: 1 }])];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    const columns = photos.slice(index, index + PHOTOS_PER_ROW);
    content.push({ columns, columnGap: PHOTO_GAP, marginTop: PHOTO_GAP, unbreakable: true });
  }
  return { stack: content, marginTop: 5 };
}

export function createDayContent(report: Report, day: ReportDay, images: Record<string, string>): Content {
  const heading = {
    unbreakable: true,
    stack: [createDateBar(report, day.date), createWeatherRow(report, day), createWorkforceRow(report, day)],
  };
  return [
    {
      marginTop: 18,
      unbreakable: day.lines.length <= MAX_UNBROKEN_LINE_COUNT,
      stack: [heading, createLineTable(report, day)],
    },
    ...day.entries.map((entry) => createEntryContent(report, entry, images)),
  ];
}
