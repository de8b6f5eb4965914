export { registerRequestMetrics } from './request-metrics.ts';
