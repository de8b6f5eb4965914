export { decideKyc, type KycDecision } from './decide-kyc.ts';
export { deleteAbandonedKycDrafts, hasKycDraft, startKycReview } from './drafts.ts';
export { getKycPhoto, getPersonalDetails, listPendingKycCases } from './queries.ts';
export { registerKycRoutes } from './routes.ts';
export { encryptPhoto, PHOTO_BODY_LIMIT_BYTES, type PhotoKind, readPhoto } from './stored-photos.ts';
export { computeNationalIdHash, submitKyc } from './submit-kyc.ts';
