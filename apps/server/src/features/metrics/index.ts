export { registerRequestMetrics } from './request-metrics.ts';
export { registerMetricsRoutes } from './routes.ts';
