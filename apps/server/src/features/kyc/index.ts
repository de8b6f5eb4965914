export { decideKyc } from './decide-kyc.ts';
export { deleteAbandonedKycDrafts, hasKycDraft, startKycReview } from './drafts.ts';
export { getKycPhoto, listPendingKycCases } from './queries.ts';
export { registerKycRoutes } from './routes.ts';
export { submitKyc } from './submit-kyc.ts';
