export { ConvertAmountScreen } from './ConvertAmountScreen.tsx';
export { ConvertQuoteScreen } from './ConvertQuoteScreen.tsx';
export { QuotedPaymentFooter } from './QuotedPaymentFooter.tsx';
