import {
  MAX_BUFFERED_PHOTO_MEGAPIXELS,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  STORED_PHOTO_SIDE_PIXELS,
} from '@wallet/domain';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error.ts';

export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const MAX_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;
const MAX_BUFFERED_PIXEL_COUNT = MAX_BUFFERED_PHOTO_MEGAPIXELS * 1_000_000;

// Uploads are untrusted, so every decoder except these three is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// No photo is decoded twice, and the cache would keep each decoder's buffers.
sharp.cache(false);

/** Decodes the Base64 image in request field `field` and returns an upright, size-limited JPEG with no metadata. */
export async function sanitizePhoto(base64: string, field: string): Promise<Buffer> {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new ApiError('photo_too_large', `field=${field} has byteCount=${bytes.length}`, { field });
  }
  try {
    const image = sharp(bytes, { limitInputPixels: false });
    const { width, height, format, isProgressive } = await image.metadata();
    if (width * height > MAX_PIXEL_COUNT) {
      throw new ApiError('photo_too_large', `field=${field} has pixelCount=${width * height}`, { field });
    }
    if ((format !== 'jpeg' || isProgressive) && width * height > MAX_BUFFERED_PIXEL_COUNT) {
      const message = `field=${field} has format=${format} and pixelCount=${width * height}`;
      throw new ApiError('photo_too_large_for_format', message, { field });
    }
    // sharp omits EXIF, XMP and ICC data from its output unless it is told to keep them.
    return await image
      .autoOrient()
      .resize(STORED_PHOTO_SIDE_PIXELS, STORED_PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('invalid_photo', `field=${field}: ${String(error)}`, { field });
  }
}
