import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'apps/mobile/assets';
const PRIMARY_COLOR = '#FFC400';
const ON_PRIMARY_COLOR = '#16191D';

// The handle, shaft and blade of an upright shovel. Turned by 45 degrees, it fills a 24-unit square like the sign-in logo.
const SHOVEL_PATH = 'M-3-12h6v2a3 3 0 0 1-6 0z M0-7V4 M-3.5 4h7v6L0 13.5l-3.5-3.5z';

interface Icon {
  fileName: string;
  sizePixels: number;
  /** The side of the canvas in the shovel's units. */
  canvasUnits: number;
  strokeColor: string;
  /** Without it the background is transparent. */
  tileRadius?: number;
}

const icons: Icon[] = [
  { fileName: 'icon.png', sizePixels: 1024, canvasUnits: 38, strokeColor: ON_PRIMARY_COLOR, tileRadius: 0 },
  // Android's masks keep only a central circle of 61% of the side.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, canvasUnits: 58, strokeColor: ON_PRIMARY_COLOR },
  { fileName: 'splash-icon.png', sizePixels: 1024, canvasUnits: 42, strokeColor: ON_PRIMARY_COLOR, tileRadius: 10.5 },
  { fileName: 'notification-icon.png', sizePixels: 96, canvasUnits: 24, strokeColor: '#FFFFFF' },
];

function drawSvg({ sizePixels, canvasUnits, strokeColor, tileRadius }: Icon): string {
  const center = canvasUnits / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
      viewBox="0 0 ${canvasUnits} ${canvasUnits}">
      ${tileRadius === undefined ? '' : `<rect width="100%" height="100%" rx="${tileRadius}" fill="${PRIMARY_COLOR}"/>`}
      <path d="${SHOVEL_PATH}" transform="translate(${center} ${center}) rotate(45)"
        fill="none" stroke="${strokeColor}" stroke-width="2" stroke-linejoin="round"/>
    </svg>`;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const icon of icons) {
  const image = sharp(Buffer.from(drawSvg(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (icon.tileRadius === 0) image.removeAlpha();
  await image.png().toFile(join(OUTPUT_DIRECTORY, icon.fileName));
}
