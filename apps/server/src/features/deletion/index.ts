export { registerDeletionCaseRoutes } from './console-routes.ts';
export { eraseUser } from './erase-user.ts';
export { purgeExpiredRecords } from './purge-expired-records.ts';
export { requestDeletion } from './request-deletion.ts';
export { returnErasedBalance } from './return-erased-balance.ts';
export { cancelDeletion, listDeletionCases } from './review-deletions.ts';
export { registerDeletionRoutes } from './routes.ts';
