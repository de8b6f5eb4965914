import type { KycRequest } from '@wallet/api';
import { parseNationalId } from '@wallet/domain';
import { generateDigits } from '@wallet/server/crypto/secrets.ts';
import sharp from 'sharp';

const SAMPLE_PHOTO = await sharp({ create: { width: 64, height: 40, channels: 3, background: '#8AA4FF' } })
  .jpeg()
  .toBuffer();

/** Returns a random mobile number outside 7000 0000 to 7999 9999, which people use when they sign up by hand. */
export function generatePhone(): string {
  return `+5036${generateDigits(7)}`;
}

export function generateNationalId(): string {
  // One in ten random numbers has a valid check digit.
  return parseNationalId(generateDigits(9)) ?? generateNationalId();
}

export function buildKycRequest(overrides: Partial<KycRequest> = {}): KycRequest {
  const photo = SAMPLE_PHOTO.toString('base64');
  return {
    fullName: 'Elena Cruz',
    nationalId: generateNationalId(),
    dob: '1991-04-23',
    idPhoto: photo,
    selfie: photo,
    ...overrides,
  };
}
