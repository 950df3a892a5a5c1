import sharp from 'sharp';
import { expect, test } from 'vitest';
import { shrinkPhoto } from '../../src/features/reports/loadReportPhotos';
import { createTransparentWebp } from '../support/uploadAttachment';

test('fits a full-size photo of pure noise into its share of a 120-photo report', async () => {
  const maxBytes = 54_000;
  const noise = { type: 'gaussian', mean: 128, sigma: 100 };
  const photo = await sharp({ create: { width: 512, height: 384, channels: 3, noise } })
    .resize(2048)
    .jpeg()
    .toBuffer();

  const jpeg = await shrinkPhoto(photo, maxBytes);

  expect(jpeg.length).toBeLessThanOrEqual(maxBytes);
});

test('makes transparent pixels white', async () => {
  const jpeg = await shrinkPhoto(createTransparentWebp(), 1_000_000);

  expect(new Set(await sharp(jpeg).raw().toBuffer())).toEqual(new Set([255]));
});
