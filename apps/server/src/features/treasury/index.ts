export { recordFunding } from './record-funding.ts';
export { registerTreasuryRoutes } from './routes.ts';
