export { CodeLayout } from './CodeLayout.tsx';
export { InvoiceCountdown } from './OpenInvoice.tsx';
export { ReceiveAmountScreen } from './ReceiveAmountScreen.tsx';
export { ReceiveScreen } from './ReceiveScreen.tsx';
