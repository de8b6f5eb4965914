export {
  type BusinessRow,
  findBusiness,
  getDisplayName,
  lockBusiness,
  publishDisplayName,
  readTaxId,
  requireBusiness,
} from './businesses.ts';
export { createBusiness } from './create-business.ts';
export { deleteVerification, requestVerification } from './request-verification.ts';
export { requireActiveTerminal, requireSeller, selectAssignedTerminals, type Seller } from './require-seller.ts';
export { decideBusiness, getBusinessCase, getBusinessPhoto, listBusinessCases } from './review-verification.ts';
export { registerBusinessRoutes } from './routes.ts';
export { findVerifiedTaxId, verifyBusiness } from './verify-business.ts';
