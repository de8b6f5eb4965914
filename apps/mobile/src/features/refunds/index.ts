export { RefundAmountScreen } from './RefundAmountScreen.tsx';
export { RefundInvoiceScreen } from './RefundInvoiceScreen.tsx';
export { RefundReviewScreen } from './RefundReviewScreen.tsx';
