export { createAddressInvoice } from './pay-requests.ts';
export { registerLightningAddressRoutes } from './routes.ts';
