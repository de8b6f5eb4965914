export { findFreshCentsPerBtc, findRate, getFreshCentsPerBtc, getLatestRate, toRateSnapshot } from './current-rate.ts';
export { confirmRateInput, listRateInputs, recordRateInput } from './rate-inputs.ts';
export { registerRateRoutes } from './routes.ts';
