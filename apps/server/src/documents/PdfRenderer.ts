import type { Language } from '@groundworks/domain/common/fields';
import type { Content, PageOrientation, TDocumentDefinitions } from 'pdfmake/interfaces';
import { Piscina } from 'piscina';
import type { TextContext } from './layOutText';
import { PAGE_MARGIN, pdfColors, pdfStyles } from './pdfStyles';

const MAX_THREAD_COUNT = 2;
const THREAD_IDLE_TIMEOUT_MS = 60_000;
const FONT_SIZE = 9.5;
// A4, in points.
const pageWidths = { portrait: 595.28, landscape: 841.89 };

const labels = {
  en: { page: 'Page', of: 'of', unprintableText: '[characters that cannot be shown]' },
  sv: { page: 'Sida', of: 'av', unprintableText: '[tecken som inte kan visas]' },
};

export interface PdfDefinition {
  /** The title in the file's metadata. */
  title: string;
  language: Language;
  /** Shown on every page, beside the page number. */
  footerText: string;
  /** JSON values only, because it is passed to another thread. It may name the styles of `pdfStyles`. */
  content: Content;
  /** Data URLs, by the name that an `image` node uses. */
  images?: Record<string, string>;
  pageOrientation?: PageOrientation;
}

export interface PdfTask {
  definition: TDocumentDefinitions;
  footerText: string;
  labels: typeof labels.en;
  ruleColor: string;
  sideMargin: number;
  textContext: TextContext;
}

/** Renders A4 documents in worker threads, because pdfmake blocks the event loop for seconds on a large one. */
export class PdfRenderer {
  private readonly pool = new Piscina<PdfTask, Uint8Array>({
    filename: new URL('./pdfWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });

  async renderPdf({ title, footerText, ...definition }: PdfDefinition): Promise<Buffer> {
    const bytes = await this.pool.run({
      definition: {
        ...definition,
        info: { title, creator: 'Groundworks' },
        pageSize: 'A4',
        pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 12],
        defaultStyle: { fontSize: FONT_SIZE, lineHeight: 1.15, color: pdfColors.text },
        styles: pdfStyles,
      },
      footerText,
      labels: labels[definition.language],
      ruleColor: pdfColors.border,
      sideMargin: PAGE_MARGIN,
      textContext: {
        width: pageWidths[definition.pageOrientation ?? 'portrait'] - 2 * PAGE_MARGIN,
        fontSize: FONT_SIZE,
        styles: pdfStyles,
        placeholder: labels[definition.language].unprintableText,
      },
    });
    return Buffer.from(bytes);
  }

  stopThreads(): Promise<void> {
    return this.pool.destroy();
  }
}
