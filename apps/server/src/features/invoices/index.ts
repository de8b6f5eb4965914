import type { BackgroundWork } from '../../jobs/background-work.ts';
import { expireInvoices } from './invoices.ts';

export { createInvoice } from './create-invoice.ts';
export { buildReceiptRow, findInvoiceBy, type InvoiceRow, lockInvoice, updateInvoice } from './invoices.ts';
export { registerInvoiceRoutes } from './routes.ts';
export { assertOtherWallet, settleInLedger } from './settle-in-ledger.ts';

export const INVOICE_WORK: BackgroundWork = { expiryTasks: [expireInvoices] };
