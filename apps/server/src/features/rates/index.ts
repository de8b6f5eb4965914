export { findFreshCentsPerBtc, findRate, getFreshCentsPerBtc, getLatestRate } from './current-rate.ts';
export { recordRateInput } from './record-rate-input.ts';
export { registerRateRoutes } from './routes.ts';
