import type { BackgroundWork } from '../../jobs/background-work.ts';
import { expireInvoices } from './invoices.ts';

export { createCharge } from './create-charge.ts';
export {
  createInvoice,
  insertInvoice,
  INVOICE_LIFETIME_SECONDS,
  MAX_LIGHTNING_INVOICE_SATS,
} from './create-invoice.ts';
export { readInvoice } from './get-invoice.ts';
export {
  buildReceiptRow,
  findInvoiceBy,
  getReceiveCurrency,
  type InvoiceRow,
  lockInvoice,
  updateInvoice,
} from './invoices.ts';
export { registerInvoiceRoutes } from './routes.ts';
export { assertPayableBy, creditInvoice, payInvoiceInLedger, settleInvoiceInLedger } from './settle-in-ledger.ts';

export const INVOICE_WORK: BackgroundWork = { expiryTasks: [expireInvoices] };
