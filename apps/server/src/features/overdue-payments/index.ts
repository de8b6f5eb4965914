export { registerOverduePaymentRoutes, registerRefusedReportRoutes } from './console-routes.ts';
