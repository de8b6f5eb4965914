export { registerReconciliationRoutes } from './console-routes.ts';
export { findLatestReconciliation } from './reconciliations.ts';
export { runReconciliation } from './run-reconciliation.ts';
export { getNextPosition } from './sources.ts';
