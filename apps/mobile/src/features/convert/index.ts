export { ConvertAmountScreen } from './ConvertAmountScreen.tsx';
export { ConvertQuoteScreen } from './ConvertQuoteScreen.tsx';
export { QuoteCountdown } from './QuoteCountdown.tsx';
export { QuotedPaymentFooter } from './QuotedPaymentFooter.tsx';
