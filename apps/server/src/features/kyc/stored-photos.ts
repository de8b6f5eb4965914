import type { PhotoKind } from '@wallet/api/console';
import type { Context } from '../../context.ts';
import { decryptData, encryptData } from '../../crypto/encryption.ts';
import { ApiError } from '../../http/api-error.ts';
import { MAX_PHOTO_BYTES, sanitizePhoto } from './sanitize-photo.ts';

/** Two photos in Base64, which adds a third, and the other fields. */
export const PHOTO_BODY_LIMIT_BYTES = 3 * MAX_PHOTO_BYTES;

/** Validates the photo in request field `field` and returns it in the form that the database stores. */
export async function encryptPhoto({ config }: Context, base64: string, field: string): Promise<Buffer> {
  return encryptData(config.encryptionKey, await sanitizePhoto(base64, field));
}

/** Returns one photo of a KYC submission or a recovery request as a JPEG. */
export async function readPhoto(
  { config, database }: Context,
  tableName: 'kycSubmissions' | 'recoveries',
  id: string,
  kind: PhotoKind,
): Promise<Buffer> {
  const column = kind === 'idPhoto' ? 'encryptedIdPhoto' : 'encryptedSelfie';
  const row = await database.selectFrom(tableName).select(column).where('id', '=', id).executeTakeFirst();
  const encryptedPhoto = row?.[column];
  if (!encryptedPhoto) {
    throw new ApiError('not_found', `table=${tableName} has no ${kind} for id=${id}`);
  }
  return decryptData(config.encryptionKey, encryptedPhoto);
}
