export { deleteAbandonedRecoveries } from './recoveries.ts';
export { decideRecovery, getRecoveryPhoto, listPendingRecoveryCases } from './review-recovery.ts';
export { registerRecoveryRoutes } from './routes.ts';
