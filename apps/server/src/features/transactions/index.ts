export { queryHistory, selectHistory } from './query-history.ts';
export { registerTransactionRoutes } from './routes.ts';
