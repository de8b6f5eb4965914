import type { BackgroundWork } from '../../jobs/background-work.ts';
import { OUTGOING_PAYMENT_PROCESSOR } from './process-outgoing-payment.ts';
import { OWN_INVOICE_PROCESSOR } from './process-own-invoice-payment.ts';
import { reconcileInvoices, startInvoiceSubscription } from './receive-payments.ts';

export { recoverDispatches } from './dispatch-payment.ts';
export { getFeeLimitSats, probeFeeLimitSats } from './fee-limit.ts';
export { assertInvoiceOpen, assertInvoiceUnpaid, inspectInvoice, type PayableInvoice } from './inspect-invoice.ts';
export { inspectLightningPayment } from './inspect-lightning-payment.ts';
export { findActivePayment } from './lightning-payments.ts';
export { previewLightningPayment } from './preview-lightning-payment.ts';
export { processOutgoingPayment } from './process-outgoing-payment.ts';
export { creditSettlement, reconcileInvoice, reconcileInvoices } from './receive-payments.ts';
export { executeLightningPayment, sendLightningPayment } from './send-lightning-payment.ts';

const RECONCILIATION_INTERVAL_MS = 15_000;

export const LIGHTNING_WORK: BackgroundWork = {
  paymentProcessors: [OUTGOING_PAYMENT_PROCESSOR, OWN_INVOICE_PROCESSOR],
  scans: [{ intervalMs: RECONCILIATION_INTERVAL_MS, runScan: reconcileInvoices }],
  subscriptions: [startInvoiceSubscription],
};
