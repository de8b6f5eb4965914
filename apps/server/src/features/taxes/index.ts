export { createTaxPayment } from './create-tax-payment.ts';
export { inspectTaxPayment } from './inspect-tax-payment.ts';
export { TAX_PAYMENT_PROCESSOR } from './process-tax-payment.ts';
export { registerTaxRoutes } from './routes.ts';
