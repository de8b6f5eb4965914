export { registerPartialInvoiceRoutes } from './console-routes.ts';
