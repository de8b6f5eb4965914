export { createAtm, listAtmFleet, listAtms, recordHeartbeat } from './atms.ts';
export { claimCashCode } from './claim-cash-code.ts';
export { CASH_CODE_WORK } from './close-cash-code.ts';
export { createCashCode } from './create-cash-code.ts';
export { registerAtmMachineRoutes } from './machine-routes.ts';
export { listRefusedReports, listUnreportedClaims, reportClaim } from './report-claim.ts';
export { registerAtmRoutes } from './routes.ts';
