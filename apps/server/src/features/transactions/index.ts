export { queryHistory } from './query-history.ts';
export { registerTransactionRoutes } from './routes.ts';
