export { ConvertAmountScreen } from './ConvertAmountScreen.tsx';
export { ConvertQuoteScreen } from './ConvertQuoteScreen.tsx';
export { ExpiredQuoteFooter } from './ExpiredQuoteFooter.tsx';
export { LockedRateNote } from './LockedRateNote.tsx';
export { QuotedPaymentFooter } from './QuotedPaymentFooter.tsx';
export { useIsQuoteExpired } from './use-quote-expiry.ts';
