export { findFreshCentsPerBtc, findRate, getFreshCentsPerBtc, getLatestRate, toRateSnapshot } from './current-rate.ts';
export { getRateHistory } from './get-rate-history.ts';
export { confirmRateInput, listRateInputs, recordRateInput } from './rate-inputs.ts';
export { registerRateRoutes } from './routes.ts';
