import { buildKycRequest, generateNationalId } from '@wallet/dev/sample-data/identity.ts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { countConcurrentOutcomes, signInWithCode } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { decideKyc, getKycPhoto, listKycCases } from './index.ts';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

async function submitCase(overrides) {
  const { api, phone } = await signInWithCode();
  await api.submitKyc(buildKycRequest(overrides));
  await api.setPin({ pin: '802461' });
  const { id } = (await listKycCases(testContext)).items.find((kycCase) => kycCase.phone === phone);
  return { api, id };
}

function approveCase({ id }) {
  return decideKyc(testContext, id, { status: 'approved' });
}

describe('a submission', () => {
  it('loses the metadata of its photos', async () => {
    const photo = await createImage(40, 20)
      .withExif({ IFD0: { Make: 'Phone' } })
      .jpeg()
      .toBuffer();
    const { id } = await submitCase({ selfie: photo.toString('base64') });

    const metadata = await sharp(await getKycPhoto(testContext, id, 'selfie')).metadata();

    expect(metadata.exif).toBeUndefined();
  });

  it('stores a large sideways photo upright within 2,000 pixels', async () => {
    const photo = await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { id } = await submitCase({ idPhoto: photo.toString('base64') });

    const metadata = await sharp(await getKycPhoto(testContext, id, 'idPhoto')).metadata();

    expect(metadata).toMatchObject({ width: 1500, height: 2000 });
  });

  it('stores no readable photo or national ID', async () => {
    const { id } = await submitCase({ nationalId: '12345678-4' });
    const photo = await getKycPhoto(testContext, id, 'idPhoto');

    const row = await testContext.database
      .selectFrom('kycSubmissions')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();

    const storedBytes = Buffer.concat(
      Object.values(row).map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(String(value)))),
    );
    expect(storedBytes.includes('12345678')).toBe(false);
    expect(storedBytes.includes(photo.subarray(0, 16))).toBe(false);
  });

  it.each([
    { name: 'a wrong check digit', overrides: { nationalId: '12345678-5' }, code: 'invalid_national_id' },
    { name: 'a minor', overrides: { dob: '2015-01-01' }, code: 'below_minimum_age' },
    { name: 'a nonexistent date', overrides: { dob: '1990-02-30' }, code: 'invalid_birth_date' },
    { name: 'a single name', overrides: { fullName: 'Ana' }, code: 'invalid_full_name' },
    { name: 'an empty photo', overrides: { selfie: '' }, code: 'invalid_photo' },
    {
      name: 'an SVG image',
      overrides: { selfie: btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') },
      code: 'invalid_photo',
    },
    { name: 'a 6 MB photo', overrides: { selfie: 'A'.repeat(8 * 1024 * 1024) }, code: 'photo_too_large' },
  ])('is rejected for $name', async ({ overrides, code }) => {
    const { api } = await signInWithCode();

    await expect(api.submitKyc(buildKycRequest(overrides))).rejects.toMatchObject({ code });
  });

  it('is rejected for a small file with too many pixels', async () => {
    const { api } = await signInWithCode();
    const photo = await createImage(5001, 5000).jpeg({ optimiseCoding: false }).toBuffer();

    await expect(api.submitKyc(buildKycRequest({ idPhoto: photo.toString('base64') }))).rejects.toMatchObject({
      status: 413,
      code: 'photo_too_large',
    });
  });

  it('cannot replace an approved identity', async () => {
    const user = await createTestUser();

    await expect(user.api.submitKyc(buildKycRequest())).rejects.toMatchObject({ code: 'kyc_already_submitted' });
  });

  it('enters review again after a rejection', async () => {
    const user = await createTestUser({ kycStatus: 'rejected' });

    await user.api.submitKyc(buildKycRequest());

    expect(await user.api.getUser()).toMatchObject({ kycStatus: 'pending', kycRejectionReason: null });
  });
});

describe('a review', () => {
  it('shows the user the reason for a rejection', async () => {
    const { api, id } = await submitCase();

    await decideKyc(testContext, id, { status: 'rejected', reason: 'selfieMismatch' });

    expect(await api.getUser()).toMatchObject({ kycStatus: 'rejected', kycRejectionReason: 'selfieMismatch' });
  });

  it('approves the real holder despite an earlier pending claim to the national ID', async () => {
    const nationalId = generateNationalId();
    await submitCase({ nationalId });
    const holderCase = await submitCase({ nationalId });

    await approveCase(holderCase);

    expect(await holderCase.api.getUser()).toMatchObject({ kycStatus: 'approved' });
  });

  it('cannot approve a second account for one national ID', async () => {
    const { nationalId } = await createTestUser();
    const duplicateCase = await submitCase({ nationalId: nationalId.replace('-', '') });

    await expect(approveCase(duplicateCase)).rejects.toMatchObject({ code: 'national_id_in_use' });
  });

  it('accepts one of two concurrent decisions', async () => {
    const kycCase = await submitCase();

    expect(await countConcurrentOutcomes(2, () => approveCase(kycCase))).toEqual({ ok: 1, kyc_already_decided: 1 });
  });
});
