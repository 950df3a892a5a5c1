import { parseArgs } from 'node:util';
import type { ViewportSize } from 'playwright-core';

const VARIANTS = ['en-light', 'sv-light', 'en-dark', 'sv-dark'];

export interface CaptureOptions {
  /** Empty selects every scenario. */
  namePrefixes: string[];
  sizes: ViewportSize[];
  variants: string[];
  /** A value of `CompanySizeSchema`, which the development server checks. */
  companySize: string;
  /** A preview that is already running. */
  previewUrl: string | undefined;
}

function parseSize(text: string): ViewportSize {
  const match = /^(\d+)x(\d+)$/.exec(text);
  if (!match) throw new Error(`--sizes must hold values such as 390x844, received ${text}`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

function parseVariant(text: string): string {
  if (!VARIANTS.includes(text)) throw new Error(`--variants must hold ${VARIANTS.join(', ')}, received ${text}`);
  return text;
}

export function parseCaptureOptions(): CaptureOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sizes: { type: 'string', default: '390x844' },
      variants: { type: 'string', default: VARIANTS.join(',') },
      company: { type: 'string', default: 'normal' },
      'preview-url': { type: 'string' },
    },
  });
  return {
    namePrefixes: positionals,
    sizes: values.sizes.split(',').map(parseSize),
    variants: values.variants.split(',').map(parseVariant),
    companySize: values.company,
    previewUrl: values['preview-url'],
  };
}
