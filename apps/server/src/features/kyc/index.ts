export { getKycCase, listKycCases, selectLatestKycCaseId } from './cases.ts';
export { decideKyc } from './decide-kyc.ts';
export { deleteAbandonedKycDrafts, hasKycDraft, startKycReview } from './drafts.ts';
export { getKycPhoto, getPersonalDetails } from './queries.ts';
export { registerKycRoutes } from './routes.ts';
export { encryptPhoto, PHOTO_BODY_LIMIT_BYTES, readPhoto } from './stored-photos.ts';
export { computeNationalIdHash, submitKyc } from './submit-kyc.ts';
