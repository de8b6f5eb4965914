export { registerTreasuryConsoleRoutes } from './console-routes.ts';
export { recordFunding } from './record-funding.ts';
export { registerTreasuryRoutes } from './routes.ts';
