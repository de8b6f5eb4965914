export { deleteAbandonedRecoveries } from './recoveries.ts';
export { decideRecovery, getRecoveryCase, getRecoveryPhoto, listRecoveryCases } from './review-recovery.ts';
export { registerRecoveryRoutes } from './routes.ts';
export { submitRecovery } from './submit-recovery.ts';
