export { createRefund } from './create-refund.ts';
export { registerRefundRoutes } from './routes.ts';
