import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { sanitizePhoto } from './sanitize-photo.ts';

describe.each([
  { name: 'a PNG', format: 'png', options: {} },
  { name: 'a WebP', format: 'webp', options: { effort: 0 } },
  { name: 'a progressive JPEG', format: 'jpeg', options: { progressive: true } },
])('$name', ({ format, options }) => {
  async function sanitizeImage(width, height) {
    const image = sharp({ create: { width, height, channels: 3, background: 'blue' } }).toFormat(format, options);
    return sanitizePhoto((await image.toBuffer()).toString('base64'), 'selfie');
  }

  it('is converted to JPEG at 4 megapixels', async () => {
    expect(await sharp(await sanitizeImage(2000, 2000)).metadata()).toMatchObject({ format: 'jpeg', width: 2000 });
  });

  it('is rejected above 4 megapixels', async () => {
    await expect(sanitizeImage(2001, 2000)).rejects.toMatchObject({ code: 'photo_too_large_for_format' });
  });
});
