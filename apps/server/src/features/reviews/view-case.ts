import type { BusinessCaseDetails, KycCaseDetails, Photo, PhotoKind } from '@wallet/api/console';
import type { Context } from '../../context.ts';
import { type Actor, recordRead } from '../audit/index.ts';
import { getBusinessCase, getBusinessPhoto } from '../businesses/index.ts';
import { getKycCase, getKycPhoto } from '../kyc/index.ts';
import { getRecoveryCase, getRecoveryPhoto } from '../recovery/index.ts';

// The reads that show an operator a photo, a national ID or a tax ID. None returns before its audit event is stored.

interface PhotoView {
  queue: 'kyc' | 'recovery' | 'business';
  caseId: string;
  kind: PhotoKind | 'documentPhoto';
  userId: string | null;
}

async function disclosePhoto(
  context: Context,
  actor: Actor,
  { userId, ...details }: PhotoView,
  jpeg: Buffer,
): Promise<Photo> {
  await recordRead(context, actor, { action: 'photo.view', targetId: userId, details });
  return { dataUrl: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}

export async function viewKycCase(context: Context, actor: Actor, caseId: string): Promise<KycCaseDetails> {
  const kycCase = await getKycCase(context, caseId);
  await recordRead(context, actor, { action: 'kyc.view', targetId: kycCase.userId, details: { caseId } });
  return kycCase;
}

export async function viewKycPhoto(context: Context, actor: Actor, caseId: string, kind: PhotoKind): Promise<Photo> {
  const { userId } = await getKycCase(context, caseId);
  const jpeg = await getKycPhoto(context, caseId, kind);
  return disclosePhoto(context, actor, { queue: 'kyc', caseId, kind, userId }, jpeg);
}

export async function viewRecoveryPhoto(
  context: Context,
  actor: Actor,
  caseId: string,
  kind: PhotoKind,
): Promise<Photo> {
  const { userId } = await getRecoveryCase(context, caseId);
  const jpeg = await getRecoveryPhoto(context, caseId, kind);
  return disclosePhoto(context, actor, { queue: 'recovery', caseId, kind, userId }, jpeg);
}

export async function viewBusinessCase(context: Context, actor: Actor, caseId: string): Promise<BusinessCaseDetails> {
  const businessCase = await getBusinessCase(context, caseId);
  await recordRead(context, actor, { action: 'business.view', targetId: businessCase.userId, details: { caseId } });
  return businessCase;
}

export async function viewBusinessPhoto(context: Context, actor: Actor, caseId: string): Promise<Photo> {
  const { userId } = await getBusinessCase(context, caseId);
  const jpeg = await getBusinessPhoto(context, caseId);
  return disclosePhoto(context, actor, { queue: 'business', caseId, kind: 'documentPhoto', userId }, jpeg);
}
